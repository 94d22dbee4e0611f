import { setMark } from '@/domain/ideas/choices';
import { LIMITS } from '@/domain/limits';
import { type MoneyStyle, numberMarks } from '@/domain/money/format';
import type { Pack } from '@/domain/packs/schema';
import { deleteRecord, patchParty, type Plan, putRecord } from '@/domain/plan';
import { accept, type Readings, readText } from '@/domain/reading';
import type { FoodLine } from '@/domain/records/foodLine';
import type { Party } from '@/domain/records/party';
import { replan } from '@/domain/setup/replan';

import { formatHelping, inParts, readHelping, readTotal } from './helping';
import { dishOf } from './menu';
import { isFoodSource, planFood } from './plan';

/** The units for a line that the parent writes. */
export const UNIT_LABELS: Record<string, string> = {
  piece: 'Pieces',
  slice: 'Slices',
  portion: 'Portions',
  pack: 'Packs',
  pot: 'Pots',
  cup: 'Cups',
  bottle: 'Bottles',
  g: 'Grams',
  ml: 'Millilitres',
};

type LineValues = Pick<FoodLine, 'name' | 'perChild' | 'unit' | 'forAdults'> & {
  overrideQty: number | undefined;
};
type LineDraft = Omit<LineValues, 'perChild' | 'overrideQty'> & {
  perChild: string;
  overrideQty: string;
};

export function blankLine(party: Party, id: string): FoodLine {
  return {
    id,
    partyId: party.id,
    generated: false,
    userEdited: true,
    name: '',
    perChild: 1,
    unit: 'piece',
    forAdults: false,
  };
}

export function lineDraft({ name, perChild, overrideQty, unit, forAdults }: FoodLine): LineDraft {
  return {
    name,
    perChild: formatHelping(perChild),
    overrideQty: String(overrideQty ?? ''),
    unit,
    forAdults,
  };
}

/** With a total, the amount for each person may be left empty. */
export function readLineDraft(draft: LineDraft, style: MoneyStyle): Readings<LineValues> {
  const notation = { unit: draft.unit, grouping: numberMarks(style).grouping };
  const hasTotal = draft.overrideQty.trim() !== '';
  return {
    name: readText(draft.name, LIMITS.titleLength, 'Say what the food or drink is.'),
    perChild:
      hasTotal && !draft.perChild.trim() ? accept(0) : readHelping(draft.perChild, notation),
    overrideQty: hasTotal ? readTotal(draft.overrideQty, notation) : accept(undefined),
    unit: accept(draft.unit),
    forAdults: accept(draft.forAdults),
  };
}

/** The line with the amounts typed so far, while they can be read. */
export function draftedLine(
  line: FoodLine,
  draft: LineDraft,
  style: MoneyStyle,
): FoodLine | undefined {
  const { perChild, overrideQty } = readLineDraft(draft, style);
  if (!perChild.ok || !overrideQty.ok) return undefined;
  return { ...line, ...draft, perChild: perChild.value, overrideQty: overrideQty.value };
}

/** The line as the app suggests it. The parent's own line loses only its fixed total. */
export function resetLine(pack: Pack, line: FoodLine): FoodLine {
  const dish = dishOf(pack, line);
  return { ...line, ...(dish && { name: dish.name, perChild: dish.each }), overrideQty: undefined };
}

export function canResetLine(pack: Pack, line: FoodLine): boolean {
  const { name, perChild } = resetLine(pack, line);
  return (
    line.overrideQty !== undefined ||
    line.name !== name ||
    inParts(line.perChild) !== inParts(perChild)
  );
}

/** Adds the line if its id is new. One that matches its suggestion follows the party again. */
export function saveLine(plan: Plan, pack: Pack, line: FoodLine): Plan {
  const userEdited = !dishOf(pack, line) || canResetLine(pack, line);
  return planFood(putRecord(plan, 'foodLines', { ...line, userEdited }), pack);
}

/** An idea's line goes by unticking the idea, so that choosing it again brings the line back. */
export function deleteLine(plan: Plan, pack: Pack, line: FoodLine): Plan {
  if (!line.ideaId) return deleteRecord(plan, 'foodLines', line.id);
  const foodLines = plan.foodLines.filter(({ id }) => id !== line.id);
  return replan(setMark({ ...plan, foodLines }, 'food-ideas', line.ideaId, false), pack);
}

export function canResetMenu({ party, foodLines }: Plan): boolean {
  return (
    party.dismissed.some(isFoodSource) ||
    foodLines.some(({ generated, userEdited }) => generated && userEdited)
  );
}

/** Brings back the suggested lines and amounts. Chosen ideas and the parent's own lines stay. */
export function resetMenu(plan: Plan, pack: Pack): Plan {
  const dismissed = plan.party.dismissed.filter((source) => !isFoodSource(source));
  const foodLines = plan.foodLines.filter(({ generated }) => !generated);
  return planFood(patchParty({ ...plan, foodLines }, { dismissed }), pack);
}
