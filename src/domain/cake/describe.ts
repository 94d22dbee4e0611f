import { cakeBatches } from '@/domain/food/quantities';
import { countOf } from '@/domain/lists';
import type { Cake } from '@/domain/packs/schema';
import { capitalised, listed, spelled } from '@/domain/words';

import { ringRadius, type Shape, type Size, type Slice, SLICE_SIZES, type Tin } from './tins';

const CM_AN_INCH = 2.54;

function centimetres(inches: number): number {
  return Math.round(inches * CM_AN_INCH);
}

function sidesOf({ length, width }: Size): number[] {
  return length === width ? [width] : [width, length];
}

/** "25 cm" or "23 × 33 cm". */
export function metricSize(tin: Size): string {
  return `${sidesOf(tin).map(centimetres).join(' × ')}\u00a0cm`;
}

/** "5 × 2.5 cm (2 × 1 in)". */
export function sliceSize(slice: Slice): string {
  const { length, width } = SLICE_SIZES[slice];
  const toHalves = (inches: number): number => centimetres(inches * 2) / 2;
  return `${toHalves(length)} × ${toHalves(width)} cm (${length} × ${width} in)`;
}

function oneOfEachSize(cakes: readonly Tin[]): Tin[] {
  return [...new Map(cakes.map((tin) => [tin.width, tin])).values()];
}

/** "One 25 cm round cake", or "Two 30 cm round cakes". */
export function cakesTitle(cakes: readonly Tin[], shape: Shape): string {
  const sizes = oneOfEachSize(cakes).map(
    (tin) => `${spelled(countOf(cakes, ({ width }) => width === tin.width))} ${metricSize(tin)}`,
  );
  const endsOnOne = countOf(cakes, ({ width }) => width === cakes.at(-1)?.width) === 1;
  return capitalised(`${listed(sizes)} ${shape} ${endsOnOne ? 'cake' : 'cakes'}`);
}

function howToCut(tin: Tin): string {
  if (!('rings' in tin)) return `Cut ${tin.rows} long strips, then cut each into ${tin.columns}.`;
  const rings = tin.rings.slice(0, -1).map((pieces, ring) => {
    const depth = centimetres(ringRadius(tin, ring) - ringRadius(tin, ring + 1));
    const circle =
      ring === 0 ? `a circle ${depth} cm from the edge` : `another ${depth} cm further in`;
    return `Cut ${circle}, and slice that ring into ${pieces}.`;
  });
  const middle = `Cut ${rings.length > 0 ? 'the middle' : 'it'} into ${tin.rings.at(-1)} wedges.`;
  return [...rings, middle].join(' ');
}

/** How to cut each size of cake among these. */
export function cuttingGuide(cakes: readonly Tin[]): { size: string; method: string }[] {
  return oneOfEachSize(cakes).map((tin) => ({
    size: `${metricSize(tin)} (${sidesOf(tin).join(' × ')} in)`,
    method: howToCut(tin),
  }));
}

/** Whether the chosen cake goes round. */
export function choiceNote([cake, ...others]: readonly Cake[], portions: number): string {
  if (!cake) return 'Open one for its flavours and steps. Tick to choose.';
  if (others.length > 0) return `Each chosen cake is priced for all ${portions} portions.`;
  const batches = cakeBatches(cake, portions);
  const amount = `${String(batches).replace('.5', '½')} ${cake.level === 'shop' ? 'of them' : 'times the recipe'}`;
  return `Your cake serves ${cake.serves}, so ${batches === 1 ? 'one is enough' : `its price is for ${amount}`}.`;
}
