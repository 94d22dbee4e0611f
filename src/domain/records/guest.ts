import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { DIETARY_NEEDS } from '@/domain/packs/vocabulary';

import { between, flag, note, owned, title } from './fields';

export const RSVPS = ['pending', 'yes', 'no', 'maybe'] as const;
export type Rsvp = (typeof RSVPS)[number];

/** Left out until ticked, because guests are the longest list stored. */
const tick = v.optional(v.boolean());

export const guestSchema = v.object({
  ...owned,
  childName: title,
  contactNote: note,
  rsvp: v.picklist(RSVPS),
  /** As the parent typed it. */
  dietary: note,
  giftNote: note,
  thankYouSent: flag,
  /** The dietary chips that are on. */
  needs: v.optional(v.array(v.picklist(DIETARY_NEEDS)), []),
  siblings: v.optional(between(0, LIMITS.siblings), 0),
  bagPacked: tick,
  arrived: tick,
  collected: tick,
});

export type Guest = v.InferOutput<typeof guestSchema>;
