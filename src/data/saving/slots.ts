import { LIST_NAMES, LIST_SCHEMAS, type Plan } from '@/domain/plan';
import {
  type Entitlement,
  entitlementSchema,
  type Preferences,
  preferencesSchema,
} from '@/domain/records/device';
import { partySchema } from '@/domain/records/party';
import { remembered } from '@/domain/remembered';

/** Everything that is stored. */
export type Contents = {
  plans: ReadonlyMap<string, Plan>;
  preferences: Preferences | undefined;
  entitlement: Entitlement | undefined;
};

export const NO_CONTENTS: Contents = {
  plans: new Map(),
  preferences: undefined,
  entitlement: undefined,
};

/** Each record type has one storage key. */
export const RECORD_SCHEMAS = {
  parties: partySchema,
  ...LIST_SCHEMAS,
  preferences: preferencesSchema,
  entitlement: entitlementSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** One party's records of one type: the unit in which changes are found, measured and journalled. */
export type Slot = { type: RecordType; partyId: string };

/** The `partyId` of the slots that belong to no party. */
export const NO_PARTY = '';

export function valueIn(contents: Contents, { type, partyId }: Slot): object | undefined {
  if (type === 'preferences' || type === 'entitlement') {
    return partyId === NO_PARTY ? contents[type] : undefined;
  }
  return contents.plans.get(partyId)?.[type === 'parties' ? 'party' : type];
}

const jsonOf = remembered((value: object) => JSON.stringify([value].flat()).slice(1, -1));

/** A slot's records as JSON, separated by commas. Unchanged slots are never serialised again. */
export function jsonIn(contents: Contents, slot: Slot): string {
  const value = valueIn(contents, slot);
  return value ? jsonOf(value) : '';
}

export function changedSlots(before: Contents, after: Contents): Slot[] {
  const partyIds = [...new Set([...before.plans.keys(), ...after.plans.keys()])].filter(
    (id) => before.plans.get(id) !== after.plans.get(id),
  );
  const candidates: Slot[] = [
    ...partyIds.flatMap((partyId) =>
      ['parties' as const, ...LIST_NAMES].map((type) => ({ type, partyId })),
    ),
    { type: 'preferences', partyId: NO_PARTY },
    { type: 'entitlement', partyId: NO_PARTY },
  ];
  return candidates.filter(
    (slot) =>
      valueIn(before, slot) !== valueIn(after, slot) &&
      jsonIn(before, slot) !== jsonIn(after, slot),
  );
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
