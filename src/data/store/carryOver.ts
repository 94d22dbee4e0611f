import type { Contents } from '@/data/saving/slots';
import { changedFields } from '@/domain/lists';
import { LIST_NAMES, type Plan } from '@/domain/plan';

// A three-way merge: each function repeats on `onto` the change that turned `from` into `to`.
// Undo carries an edit backwards over later ones, and unsaved edits are carried over another tab's.

function carryFields<Item extends object>(from: Item, to: Item, onto: Item): Item {
  if (from === to) return onto;
  const changes = changedFields(from, to).map((field) => [field, to[field]]);
  return { ...onto, ...Object.fromEntries(changes) };
}

type List = readonly { id: string }[];

function carryList(from: List, to: List, onto: List): List {
  if (from === to) return onto;
  if (from === onto) return to;
  const before = new Map(from.map((item) => [item.id, item]));
  const after = new Map(to.map((item) => [item.id, item]));

  const merged = onto.flatMap((item) => {
    const [was, is] = [before.get(item.id), after.get(item.id)];
    if (!was) return [item];
    return is ? [carryFields(was, is, item)] : [];
  });
  to.forEach((item, index) => {
    if (!before.has(item.id) && !onto.some(({ id }) => id === item.id))
      merged.splice(index, 0, item);
  });
  return merged;
}

export function carryPlan(from: Plan, to: Plan, onto: Plan): Plan {
  if (from === to) return onto;
  const lists = LIST_NAMES.map((name) => [name, carryList(from[name], to[name], onto[name])]);
  return { ...Object.fromEntries(lists), party: carryFields(from.party, to.party, onto.party) };
}

export function carryContents(from: Contents, to: Contents, onto: Contents): Contents {
  const plans = new Map(onto.plans);
  for (const id of from.plans.keys()) if (!to.plans.has(id)) plans.delete(id);
  for (const [id, plan] of to.plans) {
    const [was, theirs] = [from.plans.get(id), onto.plans.get(id)];
    if (!was) plans.set(id, plan);
    else if (theirs) plans.set(id, carryPlan(was, plan, theirs));
  }
  return {
    plans,
    preferences: (from.preferences === to.preferences ? onto : to).preferences,
    entitlement: (from.entitlement === to.entitlement ? onto : to).entitlement,
  };
}
