import * as v from 'valibot';

import { isDay } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';

export const id = v.pipe(v.string(), v.nonEmpty());
export const wholeNumber = v.pipe(v.number(), v.safeInteger());
export const count = v.pipe(wholeNumber, v.minValue(0));
export const money = v.pipe(count, v.description("Minor units of the party's currency"));
export const flag = v.optional(v.boolean(), false);

export const title = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.titleLength));
export const note = v.optional(v.pipe(v.string(), v.maxLength(LIMITS.noteLength)), '');

export const day = v.pipe(v.string(), v.check(isDay));
export const time = v.pipe(v.string(), v.isoTime());
export const timestamp = v.pipe(v.string(), v.isoTimestamp());

export function between(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(wholeNumber, v.minValue(min), v.maxValue(max));
}

/** Every record of a party. An id is unique within its party and record type. */
export const owned = { id, partyId: id };

/** A record that the app can make by itself: see `regenerate`. */
export const generatable = { ...owned, generated: flag, userEdited: flag, source: v.optional(id) };
