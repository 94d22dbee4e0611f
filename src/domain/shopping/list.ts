import { folded } from '@/domain/folded';
import { formatQuantity, packsFor } from '@/domain/ideas/cost';
import { contentWarnings } from '@/domain/ideas/describe';
import { countOf, sortedBy, sumOf } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import { SHOP_SECTIONS, type ShopSection } from '@/domain/packs/vocabulary';
import type { Plan } from '@/domain/plan';
import { counted, dotted, listed } from '@/domain/words';

import { markOf } from './marks';
import { SECTION_SIGNS } from './sections';
import { bagWants, ownWants, supplyWants, type Want } from './wants';

export type ShoppingLine = {
  id: string;
  name: string;
  section: ShopSection;
  art: string | undefined;
  /** The parent wrote it, so it has no `amount` or `purpose`. */
  own: boolean;
  /** "3 packs of 12 · 26 needed". */
  amount: string;
  /** "For Sandwiches and the table". */
  purpose: string;
  /** "2 more needed: 1 pack", when the quantity has outgrown what was bought. */
  more: string;
  warnings: string[];
  bought: boolean;
  atHome: boolean;
  /** The units in its whole packs, which a tick records as bought. */
  qtyInPacks: number;
  /** In whole packs. Nothing when it is at home. */
  costMinor: number;
  /** The part of that cost that is not yet bought. */
  toBuyMinor: number;
};

type ShoppingSection = { title: string; art: string; lines: ShoppingLine[] };

/** The figures for some lines, leaving out what is at home. */
export type Tally = { count: number; bought: number; totalMinor: number; toBuyMinor: number };

export type ShoppingList = Tally & { sections: ShoppingSection[] };

function packsOf({ packSize, unit }: Want, packs: number): string | undefined {
  return packSize > 1
    ? `${counted(packs, 'pack')} of ${formatQuantity(packSize, unit)}`
    : undefined;
}

function moreLine(want: Want, missing: number): string {
  const packs = want.packSize > 1 ? `: ${counted(packsFor(missing, want.packSize), 'pack')}` : '';
  return `${formatQuantity(missing, want.unit)} more needed${packs}`;
}

function lineFor(plan: Plan, want: Want): ShoppingLine {
  const { id, name, section, art, qty, packSize, purposes } = want;
  const { boughtQty = 0, atHome = want.atHome ?? false } = markOf(plan, id) ?? {};
  const packs = packsFor(qty, packSize);
  const packCost = atHome ? 0 : want.packCostMinor;
  const missing = Math.max(0, qty - boughtQty);
  const own = purposes.length === 0;

  return {
    ...{ id, name, section, art, own, atHome },
    amount: own
      ? ''
      : dotted(!atHome && packsOf(want, packs), `${formatQuantity(qty, want.unit)} needed`),
    purpose: own ? '' : `For ${listed(purposes)}`,
    more: !atHome && boughtQty > 0 && missing > 0 ? moreLine(want, missing) : '',
    warnings: contentWarnings(plan, want),
    bought: !atHome && missing === 0,
    qtyInPacks: packs * packSize,
    costMinor: packs * packCost,
    toBuyMinor: packsFor(missing, packSize) * packCost,
  };
}

export function tallyOf(lines: readonly ShoppingLine[]): Tally {
  return {
    count: countOf(lines, ({ atHome }) => !atHome),
    bought: countOf(lines, ({ bought }) => bought),
    totalMinor: sumOf(lines, ({ costMinor }) => costMinor),
    toBuyMinor: sumOf(lines, ({ toBuyMinor }) => toBuyMinor),
  };
}

/** The bags' part of the list, in the bag's own order. */
export function bagLines(plan: Plan): ShoppingLine[] {
  return bagWants(plan).map((want) => lineFor(plan, want));
}

/** Everything that the party needs, by shop section, and then what is already at home. */
export function shoppingList(plan: Plan, pack: Pack): ShoppingList {
  const wants = [...supplyWants(plan, pack), ...bagWants(plan), ...ownWants(plan)];
  const lines = sortedBy(wants, ({ name }) => folded(name)).map((want) => lineFor(plan, want));
  const sections = [
    ...SHOP_SECTIONS.map((section) => ({
      ...SECTION_SIGNS[section],
      lines: lines.filter((line) => !line.atHome && line.section === section),
    })),
    { title: 'Already at home', art: '1f3e0', lines: lines.filter(({ atHome }) => atHome) },
  ];
  return { ...tallyOf(lines), sections: sections.filter((section) => section.lines.length > 0) };
}
