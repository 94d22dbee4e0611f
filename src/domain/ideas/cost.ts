import {
  cakeBatches,
  cakePortions,
  childrenQuantity,
  lineQuantity,
} from '@/domain/food/quantities';
import { sumOf } from '@/domain/lists';
import { type Currency, fromPence } from '@/domain/money/currencies';
import type { Need, Pack, Supply } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { counted } from '@/domain/words';

import type { Idea } from './idea';
import { needsOf } from './supplies';

/** So many of a supply's units. */
export type Amount = { supply: Supply; qty: number };

/** How many times over this party needs a listed quantity, as a fraction. */
function scaleOf(plan: Plan, idea: Idea, per: Need['per']): [times: number, over: number] {
  if ('serves' in idea) return [cakeBatches(idea, cakePortions(plan.party)), 1];
  if (!('course' in idea)) return [per === 'child' ? plan.party.guestCount : 1, 1];

  const line = plan.foodLines.find(({ ideaId }) => ideaId === idea.id);
  const made = line ? lineQuantity(plan.party, line) : childrenQuantity(plan.party, idea.perChild);
  return per === 'child' ? [made, idea.perChild] : [Math.min(made, 1), 1];
}

/** What an idea takes for this party, in whole units. */
export function amountsFor(plan: Plan, pack: Pack, idea: Idea): Amount[] {
  return needsOf(pack, idea).map(({ need, supply }) => {
    const [times, over] = scaleOf(plan, idea, need.per);
    return { supply, qty: Math.ceil((Math.round(need.qty * 1000) * times) / (1000 * over)) };
  });
}

export function packsFor(qty: number, packSize: number): number {
  return Math.ceil(qty / packSize);
}

/** Each supply once, with how much of it all these amounts come to. */
export function mergeAmounts(amounts: readonly Amount[]): Amount[] {
  const totals = new Map<Supply, number>();
  for (const { supply, qty } of amounts) {
    const soFar = totals.get(supply) ?? 0;
    totals.set(supply, supply.reusable ? Math.max(soFar, qty) : soFar + qty);
  }
  return [...totals].map(([supply, qty]) => ({ supply, qty }));
}

/** The cost in whole packs, with the same supply merged and what most homes have left out. */
export function costOfAmounts(amounts: readonly Amount[], currency: Currency): number {
  return sumOf(mergeAmounts(amounts), ({ supply, qty }) =>
    supply.atHome ? 0 : packsFor(qty, supply.packSize) * fromPence(supply.packCostMinor, currency),
  );
}

export function costOfIdeas(plan: Plan, pack: Pack, ideas: readonly Idea[]): number {
  return costOfAmounts(
    ideas.flatMap((idea) => amountsFor(plan, pack, idea)),
    plan.party.currency,
  );
}

const LARGER_UNITS: Partial<Record<string, string>> = { g: 'kg', ml: 'l' };

/** "250 g", "1.5 kg", "1 sheet" or "12 sheets". Pieces are just counted. */
export function formatQuantity(qty: number, unit: string): string {
  if (unit === 'piece') return String(qty);
  const larger = LARGER_UNITS[unit];
  if (larger && qty >= 1000) return `${Math.ceil(qty / 10) / 100} ${larger}`;
  return larger || unit === 'm'
    ? `${qty} ${unit}`
    : counted(qty, unit, /(ch|sh|ss|x)$/.test(unit) ? `${unit}es` : `${unit}s`);
}
