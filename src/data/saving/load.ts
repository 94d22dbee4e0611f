import * as v from 'valibot';

import { emptyPlan, LIST_NAMES, type Plan } from '@/domain/plan';
import type { Entitlement, Preferences } from '@/domain/records/device';
import type { Party } from '@/domain/records/party';

import { migrate, type StoredValue } from './format';
import { readKey, type Trouble } from './readKey';
import {
  type Contents,
  NO_PARTY,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordType,
  type Slot,
} from './slots';
import type { KeyValueStorage } from './storage';

export const JOURNAL = 'pending';

type StoredRecord = v.InferOutput<(typeof RECORD_SCHEMAS)[RecordType]>;
type JournalEntry = Slot & { records: StoredRecord[] };
type ByType<Value> = Partial<Record<RecordType, Value>>;

export type Loaded = {
  contents: Contents;
  bytes: ByType<number>;
  troubles: Partial<Record<RecordType | typeof JOURNAL, Trouble>>;
  /** Records whose party could not be read, as JSON. Every write carries them along. */
  strays: ByType<string[]>;
  /** Slots whose key may not yet hold what `contents` does. */
  unsettled: Slot[];
};

const journalEntrySchema = v.object({
  type: v.picklist(RECORD_TYPES),
  partyId: v.string(),
  records: v.array(v.unknown()),
});

function parseRecords(type: RecordType, value: StoredValue): (StoredRecord | undefined)[] {
  return migrate(type, value).map((record) => {
    const result = v.safeParse(RECORD_SCHEMAS[type], record);
    return result.success ? result.output : undefined;
  });
}

function parseJournal({ version, records: entries }: StoredValue): (JournalEntry | undefined)[] {
  return entries.map((entry) => {
    if (!v.is(journalEntrySchema, entry)) return undefined;
    const records = parseRecords(entry.type, { version, records: entry.records });
    return records.every((record) => record !== undefined) ? { ...entry, records } : undefined;
  });
}

function groupByParty(records: StoredRecord[]): Map<string, StoredRecord[]> {
  const groups = new Map<string, StoredRecord[]>();
  for (const record of records) {
    const { partyId, id } = record as { partyId?: string; id?: string };
    const owner = partyId ?? id ?? NO_PARTY;
    const group = groups.get(owner);
    if (group) group.push(record);
    else groups.set(owner, [record]);
  }
  return groups;
}

function assemble(
  groups: ByType<Map<string, StoredRecord[]>>,
): Pick<Loaded, 'contents' | 'strays'> {
  const plans = new Map<string, Plan>();
  groups.parties?.forEach(([party], id) => party && plans.set(id, emptyPlan(party as Party)));

  const strays: Loaded['strays'] = {};
  for (const name of LIST_NAMES) {
    groups[name]?.forEach((records, partyId) => {
      const plan = plans.get(partyId);
      if (plan) Object.assign(plan, { [name]: records });
      else (strays[name] ??= []).push(...records.map((record) => JSON.stringify(record)));
    });
  }

  const preferences = groups.preferences?.get(NO_PARTY)?.[0] as Preferences | undefined;
  const entitlement = groups.entitlement?.get(NO_PARTY)?.[0] as Entitlement | undefined;
  return { contents: { plans, preferences, entitlement }, strays };
}

/** Reads every key, and replays the journal of an edit that was cut short. */
export async function load(storage: KeyValueStorage): Promise<Loaded> {
  const [journal, ...keys] = await Promise.all([
    readKey(storage, JOURNAL, parseJournal),
    ...RECORD_TYPES.map(async (type) => ({
      type,
      ...(await readKey(storage, type, (value) => parseRecords(type, value))),
    })),
  ]);

  const groups = Object.fromEntries(keys.map(({ type, items }) => [type, groupByParty(items)]));
  for (const { type, partyId, records } of journal.items) groups[type]?.set(partyId, records);

  // A journal that cannot be finished now is replayed at a later launch, over any newer edit.
  const journalled = keys.filter(({ type }) => journal.items.some((entry) => entry.type === type));
  const standstill = [journal, ...journalled].find(
    ({ trouble }) => trouble && trouble !== 'set-aside',
  )?.trouble;
  const damaged = keys.filter(({ trouble }) => trouble === 'set-aside');

  return {
    ...assemble(groups),
    bytes: Object.fromEntries(keys.map(({ type, bytes }) => [type, bytes])),
    troubles: Object.fromEntries(
      [...keys, { ...journal, type: JOURNAL }]
        .map(({ type, trouble }) => [type, standstill ?? trouble])
        .filter(([, trouble]) => trouble),
    ),
    unsettled: standstill
      ? []
      : [
          ...journal.items.map(({ type, partyId }) => ({ type, partyId })),
          ...damaged.map(({ type }) => ({ type, partyId: NO_PARTY })),
        ],
  };
}
