import { folded } from '@/domain/folded';
import { readFigure } from '@/domain/money/figure';
import { accept, type Reading, refuse } from '@/domain/reading';

/** Helpings are worked in 600ths, in which hundredths, thirds and eighths are all whole numbers. */
export const PARTS = 600;

const MAX_HELPING = 1000;
const MAX_TOTAL = 200_000;
const MAX_TYPED_LENGTH = 40;

const FRACTION = /^(?:(\d+) +)?(\d+) *[/⁄] *(\d+)$/;
const FIGURE = /^[.,]?\d[\d., ]*$/;

/** What a typed number is read against: the line's unit, and the device's thousands mark. */
type Notation = { unit: string; grouping: string };

type Ratio = [top: number, bottom: number];

export function inParts(helping: number): number {
  return Math.round(helping * PARTS);
}

function commonFactor(a: number, b: number): number {
  return b === 0 ? a : commonFactor(b, a % b);
}

/** "2" or "0.5", and "1 1/3" where two decimal places would not be exact. */
export function formatHelping(helping: number): string {
  const parts = inParts(helping);
  if ((parts * 100) % PARTS === 0) return String(parts / PARTS);
  const rest = parts % PARTS;
  const factor = commonFactor(PARTS, rest);
  return `${Math.floor(parts / PARTS) || ''} ${rest / factor}/${PARTS / factor}`.trim();
}

/** Spells "1½ cups" as "1 1⁄2". Any other unit stays, and so is refused. */
function bareNumber(typed: string, unit: string): string {
  const text = folded(typed.replace(/[¼-¾⅐-⅞]/g, ' $&')).trim();
  const ending = [`${unit}es`, `${unit}s`, unit].find((word) => text.endsWith(word)) ?? '';
  return text
    .slice(0, text.length - ending.length)
    .trim()
    .replace(/^(a )?half( an?)?$/, '1/2');
}

function readRatio(typed: string, { unit, grouping }: Notation, example: string): Reading<Ratio> {
  const text = typed.trim().length > MAX_TYPED_LENGTH ? '' : bareNumber(typed, unit);
  const [, whole = '0', top, bottom] = FRACTION.exec(text) ?? [];
  if (Number(bottom) > 0) {
    return accept([Number(whole) * Number(bottom) + Number(top), Number(bottom)]);
  }
  if (/^[-−–] ?[.,]?\d/.test(text)) return refuse('An amount cannot be below 0.');
  if (!FIGURE.test(text)) return refuse(`Enter just a number, such as ${example}.`);

  const figure = readFigure(text, grouping);
  if (!figure.ok) return figure;
  const { whole: units, fraction } = figure.value;
  return accept([Number(units + fraction), 10 ** fraction.length]);
}

/** Reads one person's amount: 2, 0.5, 0,5, 1/2, ½ or 1½. */
export function readHelping(typed: string, notation: Notation): Reading<number> {
  const ratio = readRatio(typed, notation, '2 or 0.5');
  if (!ratio.ok) return ratio;
  const [top, bottom] = ratio.value;
  if (top > MAX_HELPING * bottom) return refuse(`Keep this to ${MAX_HELPING} or less.`);
  return (top * PARTS) % bottom === 0
    ? accept(top / bottom)
    : refuse('Use at most 2 decimal places, or a simple fraction such as 1/3.');
}

export function readTotal(typed: string, notation: Notation): Reading<number> {
  const ratio = readRatio(typed, notation, '24');
  if (!ratio.ok) return ratio;
  const [top, bottom] = ratio.value;
  if (top > MAX_TOTAL * bottom) return refuse(`Keep this to ${MAX_TOTAL} or less.`);
  return top % bottom === 0 ? accept(top / bottom) : refuse('Round the total to a whole number.');
}
