import { describe, expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { sumOf } from '@/domain/lists';

import { cakesTitle, choiceNote, cuttingGuide, sliceSize } from './describe';
import { piecesOf } from './pieces';
import { cakesFor, portionsIn, tinsOf } from './tins';

describe.each([
  ['round', 'party', [8, 14, 21, 28, 41]],
  ['round', 'finger', [10, 28, 42, 56, 82]],
  ['square', 'party', [9, 16, 25, 36, 49]],
  ['square', 'finger', [18, 32, 50, 72, 98]],
  ['tray', 'party', [24, 35, 54]],
  ['tray', 'finger', [54, 77, 108]],
] as const)('%s cakes in %s slices', (shape, slice, portions) => {
  test('give these portions, and are drawn in that many different pieces', () => {
    expect(tinsOf(shape, slice).map(portionsIn)).toEqual(portions);
    expect(
      tinsOf(shape, slice).map((tin) => new Set(piecesOf(tin).map(({ outline }) => outline)).size),
    ).toEqual(portions);
  });

  test('serve any party with the fewest cakes, the largest first and none to spare', () => {
    for (let needed = 2; needed <= 198; needed++) {
      const served = cakesFor(needed, shape, slice).map(portionsIn);
      const spare = sumOf(served, Number) - needed;
      expect(served).toHaveLength(Math.ceil(needed / Math.max(...portions)));
      expect(served).toEqual([...served].sort((a, b) => b - a));
      expect(spare).toBeGreaterThanOrEqual(0);
      expect(spare).toBeLessThan(Math.min(...served));
    }
  });
});

test.each([
  [20, 'round', 'One 25 cm round cake'],
  [20, 'tray', 'One 23 × 33 cm tray cake'],
  [55, 'round', 'Two 30 cm round cakes'],
  [55, 'square', 'One 30 cm and one 25 cm square cake'],
  [198, 'round', 'Five 36 cm round cakes'],
] as const)('%d portions, %s: %s', (portions, shape, title) => {
  expect(cakesTitle(cakesFor(portions, shape, 'party'), shape).replace(/\s/g, ' ')).toBe(title);
});

test('the guide says how to cut each size once', () => {
  expect(cuttingGuide(cakesFor(55, 'round', 'party'))).toEqual([
    {
      size: '30\u00a0cm (12 in)',
      method:
        'Cut a circle 5 cm from the edge, and slice that ring into 16. Cut the middle into 12 wedges.',
    },
  ]);
  expect(cuttingGuide(cakesFor(20, 'tray', 'party'))).toEqual([
    { size: '23 × 33\u00a0cm (9 × 13 in)', method: 'Cut 4 long strips, then cut each into 6.' },
  ]);
  expect(sliceSize('finger')).toBe('5 × 2.5 cm (2 × 1 in)');
});

test.each([
  ['easy', 5, 'Your cake serves 24, so one is enough.'],
  ['easy', 25, 'Your cake serves 24, so its price is for 1½ times the recipe.'],
  ['easy', 37, 'Your cake serves 24, so its price is for 2 times the recipe.'],
  ['shop', 17, 'Your cake serves 16, so its price is for 2 of them.'],
])('the %s cake for %i: %s', (level, portions, note) => {
  expect(
    choiceNote(
      packOf().cakes.filter((cake) => cake.level === level),
      portions,
    ),
  ).toBe(note);
});
