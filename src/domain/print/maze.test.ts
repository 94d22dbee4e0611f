import fc from 'fast-check';
import { expect, test } from 'vitest';

import { diceFor } from './chance';
import { digMaze } from './maze';

test('a maze joins all its cells, with no loop and no gap in its outer wall', () => {
  const side = fc.integer({ min: 2, max: 18 });
  fc.assert(
    fc.property(side, side, fc.string(), (columns, rows, seed) => {
      const { cells } = digMaze(columns, rows, diceFor(seed));
      const reached = new Set([0]);
      for (const at of reached) {
        if (cells[at].right) reached.add(at + 1);
        if (cells[at].down) reached.add(at + columns);
        if (cells[at - 1]?.right) reached.add(at - 1);
        if (cells[at - columns]?.down) reached.add(at - columns);
      }

      expect(reached.size).toBe(columns * rows);
      expect(cells.flatMap(Object.values).filter(Boolean)).toHaveLength(columns * rows - 1);
      expect(cells.some(({ right }, at) => right && at % columns === columns - 1)).toBe(false);
    }),
  );
});
