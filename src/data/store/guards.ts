import * as v from 'valibot';

import type { Loaded } from '@/data/saving/load';
import {
  byteLength,
  changedSlots,
  type Contents,
  jsonIn,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type Slot,
  valueIn,
} from '@/data/saving/slots';
import { LIMITS } from '@/domain/limits';
import { sumOf } from '@/domain/lists';
import { accept, type Reading, refuse } from '@/domain/reading';

import { LOCK_MESSAGES, RECORD_NOUNS } from './messages';

/** Android writes a value above about 2 MB and then cannot read it back. */
const MAX_KEY_BYTES = 1_800_000;
/** Browsers allow about 5 MB, and the journal needs room too. */
const MAX_TOTAL_BYTES = 4_000_000;

type Guarded = Contents & Pick<Loaded, 'bytes' | 'troubles'>;

function recordsIn(contents: Contents, slot: Slot): unknown[] {
  return [valueIn(contents, slot) ?? []].flat();
}

function slotRefusal(before: Guarded, after: Contents, slot: Slot): string | undefined {
  const trouble = before.troubles[slot.type];
  if (trouble && trouble !== 'set-aside') return LOCK_MESSAGES[trouble];

  const archived = before.plans.get(slot.partyId)?.party.status === 'archived';
  if (archived && slot.type !== 'photos' && after.plans.has(slot.partyId)) {
    return 'This party is in the archive, so only its photos can change.';
  }

  const known = new Set(recordsIn(before, slot));
  const records = recordsIn(after, slot);
  const limit = slot.type === 'photos' ? LIMITS.photos : LIMITS.records;
  if (records.length > Math.max(limit, known.size)) {
    return `A party can have up to ${limit} ${RECORD_NOUNS[slot.type]}. Delete some to make room.`;
  }

  // Whatever is stored must open again.
  const valid = records.every(
    (record) => known.has(record) || v.is(RECORD_SCHEMAS[slot.type], record),
  );
  return valid ? undefined : 'That change could not be made. Check what you typed and try again.';
}

/** Decides whether an edit may go ahead. If so, gives each key's size after it. */
export function admit(before: Guarded, after: Contents): Reading<Loaded['bytes']> {
  if (after.plans.size > Math.max(LIMITS.parties, before.plans.size)) {
    return refuse(`Bunting holds up to ${LIMITS.parties} parties. Delete an old one to make room.`);
  }

  const bytes = { ...before.bytes };
  for (const slot of changedSlots(before, after)) {
    const refusal = slotRefusal(before, after, slot);
    if (refusal) return refuse(refusal);
    const growth = byteLength(jsonIn(after, slot)) - byteLength(jsonIn(before, slot));
    bytes[slot.type] = (bytes[slot.type] ?? 0) + growth;
  }

  const total = sumOf(Object.values(bytes), Number);
  const grew = total > sumOf(Object.values(before.bytes), Number);
  const keyFull = RECORD_TYPES.some(
    (type) => (bytes[type] ?? 0) > Math.max(MAX_KEY_BYTES, before.bytes[type] ?? 0),
  );
  return grew && (keyFull || total > MAX_TOTAL_BYTES)
    ? refuse('There is no room left to save this. Delete an old party or shorten some notes.')
    : accept(bytes);
}
