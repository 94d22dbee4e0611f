import { box, paths, placed, ring, type Spot, times } from './pen';
import { PROPS } from './props';

function scattered(figure: string, ...spots: Spot[]): string {
  return spots.map((spot) => placed(figure, ...spot)).join('');
}

const TUFT = paths('M14 50L8 28L26 42L36 18L46 42L64 28L58 50');
const GRASS = scattered(TUFT, [10, 152, 8], [68, 155, 8], [122, 154, 8], [191, 153, 8]);
const HILLS = paths('M0 92Q40 70 92 94Q150 68 200 88', 'M0 112Q50 98 104 108T200 104') + GRASS;
const STARS = scattered(
  PROPS.star,
  [12, 14, 13, 10],
  [66, 11, 12, -10],
  [104, 16, 16, 15],
  [138, 10, 11],
  [190, 50, 11, 20],
);
const FLAGS = times(2, (swag) =>
  times(6, (flag) => {
    const [from, to] = [(flag + 0.1) / 6, (flag + 0.9) / 6];
    const point = (along: number, drop = 0): string =>
      `${((swag + along) * 100).toFixed(1)} ${(4 + 40 * along * (1 - along) + drop).toFixed(1)}`;
    return paths(
      `M${point(flag / 6)}L${point(from)}L${point(to)}L${point((flag + 1) / 6)}`,
      `M${point(from)}L${point((from + to) / 2, 15)}L${point(to)}z`,
    );
  }),
);
const FLOOR = paths('M0 112H200M0 118H200');

function waves(y: number): string {
  return paths(`M0 ${y}${'q10 8 20 0'.repeat(10)}`);
}

function tower(x: number, top: number): string {
  const windows = 2 * Math.floor((128 - top) / 15);
  return (
    box(x, top, 28, 136 - top) +
    times(windows, (pane) =>
      box(x + 5 + (pane % 2) * 11, top + 6 + Math.floor(pane / 2) * 15, 7, 9),
    )
  );
}

function bricks(x: number, y: number, count: number): string {
  return times(count, (brick) => box(x + brick * 12.5, y, 12.5, 12));
}

export const BACKDROPS = {
  hills: HILLS,
  night: HILLS + STARS,
  fair: paths('M0 112Q100 98 200 112') + GRASS + FLAGS,
  room: FLOOR + FLAGS,
  moon:
    paths('M0 132Q100 100 200 132') +
    ring(28, 144, 15, 5) +
    ring(88, 148, 11, 4) +
    ring(104, 128, 8, 3) +
    ring(184, 148, 9, 3.5) +
    STARS,
  pitch: paths('M0 84H200M40 84L14 124H186L160 84M70 124Q100 144 130 124') + GRASS + FLAGS,
  shore: waves(84) + waves(98) + paths('M0 122Q50 104 110 114T200 108'),
  seabed:
    waves(10) +
    paths('M0 142Q40 130 90 142T200 138') +
    ring(62, 30, 3) +
    ring(55, 23, 2) +
    ring(186, 74, 3) +
    ring(191, 64, 2) +
    ring(12, 76, 3) +
    ring(17, 67, 2),
  city:
    [62, 84, 100, 104, 96, 78, 58].map((top, index) => tower(2 + index * 28, top)).join('') +
    paths('M0 136H200M0 143H200'),
  platforms: bricks(0, 148, 16) + bricks(12, 62, 4) + bricks(137, 84, 4) + bricks(175, 136, 2),
  bedroom:
    FLOOR +
    box(104, 12, 76, 62) +
    paths('M96 8H116Q116 40 104 54L108 82H96z', 'M188 8H168Q168 40 180 54L176 82H188z') +
    box(92, 5, 100, 4, 2),
  jungle:
    HILLS +
    paths('M0 6Q50 26 100 6Q150 26 200 6') +
    times(10, (leaf) => {
      const along = ((leaf % 5) + 0.5) / 5;
      return paths(
        `M${10 + leaf * 20} ${(6 + 40 * along * (1 - along)).toFixed(1)}q-9 8 0 16q9-8 0-16z`,
      );
    }),
};
