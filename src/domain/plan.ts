import type * as v from 'valibot';

import { bagItemSchema } from './records/bagItem';
import { categorySchema, expenseSchema } from './records/budget';
import { foodLineSchema } from './records/foodLine';
import { guestSchema } from './records/guest';
import { photoSchema, reflectionSchema } from './records/keepsakes';
import { liveDaySchema } from './records/liveDay';
import type { Party } from './records/party';
import { runStepSchema } from './records/runStep';
import { scoreboardSchema } from './records/scoreboard';
import { selectionSchema } from './records/selection';
import { shoppingMarkSchema } from './records/shoppingMark';
import { supplierSchema } from './records/supplier';
import { taskSchema } from './records/task';

/** Every record type that belongs to a party. */
export const LIST_SCHEMAS = {
  tasks: taskSchema,
  runSteps: runStepSchema,
  guests: guestSchema,
  categories: categorySchema,
  expenses: expenseSchema,
  bagItems: bagItemSchema,
  foodLines: foodLineSchema,
  shoppingMarks: shoppingMarkSchema,
  suppliers: supplierSchema,
  selections: selectionSchema,
  photos: photoSchema,
  reflections: reflectionSchema,
  liveDays: liveDaySchema,
  scoreboards: scoreboardSchema,
};

export type ListName = keyof typeof LIST_SCHEMAS;
export const LIST_NAMES = Object.keys(LIST_SCHEMAS) as ListName[];

type Records = { [Name in ListName]: v.InferOutput<(typeof LIST_SCHEMAS)[Name]> };
type Lists = { [Name in ListName]: readonly Records[Name][] };

/** A party with all its records. An edit is a pure function from one plan to the next. */
export type Plan = Lists & { party: Party };

export function emptyPlan(party: Party): Plan {
  return {
    ...(Object.fromEntries(LIST_NAMES.map((name) => [name, []])) as unknown as Lists),
    party,
  };
}

function listOf<Name extends ListName>(lists: Lists, name: Name): readonly Records[Name][] {
  return lists[name];
}

export function patchParty(plan: Plan, changes: Partial<Party>): Plan {
  return { ...plan, party: { ...plan.party, ...changes } };
}

/** Replaces the record with this id, or adds it at the end. */
export function putRecord<Name extends ListName>(
  plan: Plan,
  name: Name,
  record: Records[Name],
): Plan {
  const list = listOf(plan, name);
  return {
    ...plan,
    [name]: list.some(({ id }) => id === record.id)
      ? list.map((other) => (other.id === record.id ? record : other))
      : [...list, record],
  };
}

export function patchRecord<Name extends ListName>(
  plan: Plan,
  name: Name,
  id: string,
  changes: Partial<Records[Name]>,
): Plan {
  const record = listOf(plan, name).find((other) => other.id === id);
  return record ? putRecord(plan, name, { ...record, ...changes }) : plan;
}

/** Deletes a record for the parent. A generated one is remembered, so that it never comes back. */
export function deleteRecord(plan: Plan, name: ListName, id: string): Plan {
  const list: readonly { id: string; source?: string }[] = plan[name];
  const source = list.find((record) => record.id === id)?.source;
  const next = { ...plan, [name]: list.filter((record) => record.id !== id) };
  return source && !plan.party.dismissed.includes(source)
    ? patchParty(next, { dismissed: [...plan.party.dismissed, source] })
    : next;
}
