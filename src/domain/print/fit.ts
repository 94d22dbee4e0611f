import { sumOf } from '@/domain/lists';

import { type Markup, markup } from './markup';
import type { Size } from './paper';

/** `size` is the largest that the letters may be, in millimetres. */
type Room = Size & { size: number };

const LEADING = 1.25;
const SPACE_EMS = 0.3;
const SHRINK = 0.95;
/** Letters shrink as far as this to keep a word whole. Below it, the word is broken. */
const WHOLE_WORD_MM = 3;

/** No less than the letter's width in the title face, which is the widest of ours. */
function emsOf(letter: string): number {
  if (/[ijl.,:;!']/.test(letter)) return 0.36;
  if (/[frtI-]/.test(letter)) return 0.5;
  if (/[mw]/.test(letter)) return 0.96;
  if (/[a-z0-9à-åç-ÿ]/.test(letter)) return 0.65;
  if (/[A-LN-VX-Z]/.test(letter)) return 0.86;
  return letter.length > 1 ? 1.4 : 1.15;
}

function linesOf(words: number[], lineEms: number): number {
  let lines = 0;
  let left = 0;
  for (const word of words) {
    if (word + SPACE_EMS <= left) {
      left -= word + SPACE_EMS;
    } else {
      const spanned = word <= lineEms ? 1 : Math.ceil(word / (lineEms - 1));
      lines += spanned;
      left = spanned === 1 ? lineEms - word : 0;
    }
  }
  return lines;
}

/** A printout runs no script to measure its text, so the size is worked out from the letters. */
function sizeToFit(paragraphs: string[], { width, height, size: largest }: Room): number {
  const words = paragraphs.map((text) => text.split(' ').map((word) => sumOf([...word], emsOf)));
  const longest = Math.max(...words.flat());
  const heightAt = (size: number): number =>
    sumOf(words, (paragraph) => linesOf(paragraph, width / size)) * size * LEADING;

  let size = Math.min(largest, Math.max(WHOLE_WORD_MM, width / (longest + 0.1)));
  while (heightAt(size) > height) size *= SHRINK;
  return size;
}

/** A paragraph, or several, as large as its room allows. */
export function fitted(text: string | string[], room: Room, classes = ''): Markup {
  const paragraphs = [text].flat().map((paragraph) => paragraph.replace(/\s+/g, ' '));
  const size = sizeToFit(paragraphs, room).toFixed(2);
  return markup`<div class="${classes}" style="width:${room.width}mm;font-size:${size}mm">${paragraphs.map((paragraph) => markup`<p>${paragraph}</p>`)}</div>`;
}
