import { bagCount, packCostOf } from '@/domain/bags/cost';
import { allergensNamedIn } from '@/domain/dietary/named';
import { mergeAmounts } from '@/domain/ideas/cost';
import type { ItemContents } from '@/domain/ideas/supplies';
import { plannedUses, type Use } from '@/domain/ideas/uses';
import { sumOf } from '@/domain/lists';
import { fromPence } from '@/domain/money/currencies';
import type { Pack, Supply } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';

/** Something that the party needs, priced in the party's currency. */
export type Want = Pick<
  Supply,
  'id' | 'name' | 'unit' | 'packSize' | 'packCostMinor' | 'section' | 'atHome'
> &
  Partial<ItemContents> & { qty: number; purposes: string[]; art?: string };

/** A place at the table for everyone, the birthday child too, and a candle for each year. */
function partyware(party: Party, pack: Pack, planned: readonly Use[]): Use[] {
  const people = party.guestCount + party.adults + 1;
  const plannedCandles = sumOf(planned, ({ supply, qty }) => (supply.id === 'candles' ? qty : 0));
  return [
    { id: 'paper-plates', qty: people, purpose: 'the table' },
    { id: 'paper-cups', qty: people, purpose: 'the table' },
    { id: 'napkins', qty: people, purpose: 'the table' },
    { id: 'napkins', qty: people, purpose: 'the cake' },
    { id: 'candles', qty: party.childAge - plannedCandles, purpose: 'the cake' },
  ].flatMap(({ id, ...use }) => {
    const supply = pack.supplies.get(id);
    return supply && use.qty > 0 ? [{ ...use, supply }] : [];
  });
}

/** The supplies of the menu, the chosen ideas and the table. */
export function supplyUses(plan: Plan, pack: Pack): Use[] {
  const planned = plannedUses(plan, pack);
  return [...planned, ...partyware(plan.party, pack, planned)];
}

/** Each of those supplies once. */
export function supplyWants(plan: Plan, pack: Pack): Want[] {
  const uses = supplyUses(plan, pack);
  return mergeAmounts(uses).map(({ supply, qty }) => ({
    ...supply,
    id: `supply:${supply.id}`,
    packCostMinor: fromPence(supply.packCostMinor, plan.party.currency),
    qty: Math.ceil(qty),
    purposes: [
      ...new Set(uses.filter((use) => use.supply === supply).map(({ purpose }) => purpose)),
    ],
  }));
}

export function bagWants(plan: Plan): Want[] {
  return plan.bagItems.map((item) => ({
    ...item,
    unit: 'piece',
    packCostMinor: packCostOf(item),
    qty: item.qtyPerBag * bagCount(plan.party),
    purposes: ['the party bags'],
  }));
}

/** The lines that the parent wrote. Only these have no purpose. */
export function ownWants(plan: Plan): Want[] {
  return plan.shoppingMarks.flatMap(({ id, name, costMinor = 0, section = 'other' }) =>
    name
      ? [
          {
            id,
            name,
            section,
            unit: 'piece',
            qty: 1,
            packSize: 1,
            packCostMinor: costMinor,
            purposes: [],
            allergens: allergensNamedIn(name),
          },
        ]
      : [],
  );
}
