import { sumOf } from '@/domain/lists';

export const SHAPE_LABELS = { round: 'Round', square: 'Square', tray: 'Tray' };
export type Shape = keyof typeof SHAPE_LABELS;

export const SLICE_LABELS = { party: 'Party slices', finger: 'Finger slices' };
export type Slice = keyof typeof SLICE_LABELS;

/** In inches, as tins are sold. A round tin's length and width are both its diameter. */
export type Size = { length: number; width: number };

export const SLICE_SIZES: Record<Slice, Size> = {
  party: { length: 2, width: 2 },
  finger: { length: 2, width: 1 },
};

/** `rings` holds the pieces in each ring, from the edge to the middle. */
export type RoundTin = Size & { rings: number[] };
export type GridTin = Size & { columns: number; rows: number };
export type Tin = RoundTin | GridTin;

const ROUND_TINS: ({ across: number } & Record<Slice, number[]>)[] = [
  { across: 6, party: [8], finger: [10] },
  { across: 8, party: [14], finger: [20, 8] },
  { across: 10, party: [13, 8], finger: [26, 16] },
  { across: 12, party: [16, 12], finger: [32, 18, 6] },
  { across: 14, party: [20, 13, 8], finger: [40, 26, 16] },
];

const GRID_TINS: Record<Exclude<Shape, 'round'>, Size[]> = {
  square: [6, 8, 10, 12, 14].map((side) => ({ length: side, width: side })),
  tray: [
    { length: 13, width: 9 },
    { length: 15, width: 11 },
    { length: 18, width: 12 },
  ],
};

function cutTins(shape: Shape, slice: Slice): Tin[] {
  if (shape === 'round') {
    return ROUND_TINS.map((tin) => ({ length: tin.across, width: tin.across, rings: tin[slice] }));
  }
  return GRID_TINS[shape].map((size) => ({
    ...size,
    columns: Math.floor(size.length / SLICE_SIZES[slice].length),
    rows: Math.floor(size.width / SLICE_SIZES[slice].width),
  }));
}

const cut: Record<string, Tin[]> = {};

/** The usual tins of a shape, smallest first, each cut into slices of this size. Always the same objects. */
export function tinsOf(shape: Shape, slice: Slice): readonly Tin[] {
  return (cut[`${shape} ${slice}`] ??= cutTins(shape, slice));
}

export function portionsIn(tin: Tin): number {
  return 'rings' in tin ? sumOf(tin.rings, Number) : tin.columns * tin.rows;
}

/** A ring's outer radius, placed so that every piece of the cake is the same size. */
export function ringRadius(tin: RoundTin, ring: number): number {
  return (tin.width / 2) * Math.sqrt(sumOf(tin.rings.slice(ring), Number) / portionsIn(tin));
}

/** The fewest cakes that give the portions, close to each other in size, the largest first. */
export function cakesFor(portions: number, shape: Shape, slice: Slice): Tin[] {
  if (portions <= 0) return [];
  const tins = tinsOf(shape, slice);
  const cakes = Math.ceil(portions / Math.max(...tins.map(portionsIn)));
  const first = tins.find((tin) => portionsIn(tin) * cakes >= portions);
  return first ? [first, ...cakesFor(portions - portionsIn(first), shape, slice)] : [];
}
