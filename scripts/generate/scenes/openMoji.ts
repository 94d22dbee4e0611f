import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { box, dot, face, paths, ring } from './pen';

const PACKAGE = dirname(require.resolve('openmoji/package.json'));
const catalogue: { annotation: string; hexcode: string }[] = JSON.parse(
  readFileSync(`${PACKAGE}/data/openmoji.json`, 'utf8'),
);

/** OpenMoji's animals have no faces or markings, which shows once they are drawn large. */
const TOUCHES: Record<string, string> = {
  'T-Rex':
    dot(52, 23) +
    paths('M50 28q4 3 9.5 1M46 19l-4-2 1 5-4.5 0 2.7 4-4.5 1.5 3.5 3-4.5 2 3.5 3-4.5 1.5 3.3 3.5'),
  sauropod:
    dot(61, 13.5, 0.7) +
    paths('M62 16q2 1.2 4.5 0') +
    ring(30, 39, 2.5) +
    ring(38, 38, 2) +
    ring(44, 42, 2.6) +
    ring(35, 44, 1.8) +
    ring(24, 44, 1.5),
  dog: dot(14, 20),
  cat: dot(9, 26.5),
  rabbit: dot(16, 30, 1.2),
  turtle: dot(10, 20, 1.2),
  hedgehog: dot(13, 43, 1.3),
  parrot: dot(32, 15, 1.1),
  dolphin: dot(22, 31),
  octopus: face(36, 22),
  'tropical fish': dot(56, 37, 1.4),
  cow: dot(13, 29),
  pig: dot(13, 42, 1.1),
  ewe: dot(12, 21, 1.1),
  rooster: dot(23, 23, 1.1),
  flamingo: dot(19, 16, 0.7) + paths('M33 35q8 9 19 4'),
  tiger: dot(9.5, 33, 0.7),
  monkey: dot(25.5, 32.5, 0.7) + dot(29.5, 32.5, 0.7),
  elephant: dot(15, 28),
  snake: dot(46, 18, 1.1),
  giraffe:
    dot(18, 14.5, 0.6) +
    ring(27, 25, 1.3) +
    ring(32, 30, 1.7) +
    ring(38, 33, 2) +
    ring(45, 35, 2) +
    ring(37, 39, 1.6) +
    ring(51, 36, 1.4),
  chipmunk: dot(19, 27, 1.3),
  deer: dot(14, 23.5, 0.7),
  'clown face':
    paths('M36 70L18 62V80z', 'M36 70L54 62V80z', 'M24 15L36-12L48 15Q36 19 24 15z') +
    ring(36, 70, 4) +
    ring(36, -12, 4),
  robot:
    box(2, 64, 10, 30, 5) +
    box(60, 64, 10, 30, 5) +
    box(19, 98, 13, 20, 3) +
    box(40, 98, 13, 20, 3) +
    box(29, 56, 14, 5) +
    box(12, 60, 48, 42, 6) +
    box(21, 67, 30, 15, 2) +
    paths('M24 75h6l3-5 5 9 3-4h7') +
    ring(25, 91, 3.5) +
    ring(36, 91, 3.5) +
    ring(47, 91, 3.5),
};

function shapesOf(style: 'black' | 'color', hexcode: string): string {
  return readFileSync(`${PACKAGE}/${style}/svg/${hexcode}.svg`, 'utf8')
    .replace(/<\/?svg[^>]*>| (id|stroke-(width|linecap|linejoin|miterlimit))="[^"]*"/g, '')
    .replace(/>\s+</g, '><')
    .trim();
}

/** The outline of this name, over its coloured version turned white to hide the scenery behind. */
export function openMoji(name: string): string {
  const hexcode = catalogue.find(({ annotation }) => annotation === name)?.hexcode;
  if (!hexcode) throw new Error(`OpenMoji has no outline called ${name}.`);
  const silhouette = shapesOf('color', hexcode).replace(/ (fill|stroke)="(?!none)[^"]*"/g, '');
  return `<g stroke="none"><g fill="#fff">${silhouette}</g>${shapesOf('black', hexcode)}</g>${TOUCHES[name] ?? ''}`;
}
