import { type Dice, shuffled } from './chance';
import { timesOver } from './counting';

/** Cells run row by row. Each says whether it opens to the cell on its right and to the one below. */
export type Maze = { columns: number; rows: number; cells: { right: boolean; down: boolean }[] };

/** A maze with exactly one way between any two cells. */
export function digMaze(columns: number, rows: number, dice: Dice): Maze {
  const cells = timesOver(columns * rows, () => ({ right: false, down: false }));
  const reached = new Set<number>();

  function digFrom(here: number): void {
    reached.add(here);
    const sideways = [here - 1, here + 1].filter(
      (next) => Math.floor(next / columns) === Math.floor(here / columns),
    );
    for (const next of shuffled([...sideways, here - columns, here + columns], dice)) {
      const earlier = cells[Math.min(here, next)];
      if (!earlier || !cells[next] || reached.has(next)) continue;
      earlier[sideways.includes(next) ? 'right' : 'down'] = true;
      digFrom(next);
    }
  }

  // Dug from the middle, because a maze dug from its entrance offers no choice for a long way.
  digFrom(Math.floor(rows / 2) * columns + Math.floor(columns / 2));
  return { columns, rows, cells };
}
