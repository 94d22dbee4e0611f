import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { CURRENCIES } from '@/domain/money/currencies';
import { THEMES } from '@/domain/packs/catalogue';
import { VENUES } from '@/domain/packs/vocabulary';

import { between, count, day, id, money, note, time, timestamp } from './fields';

export const partySchema = v.object({
  id,
  childName: v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.nameLength)),
  childAge: between(1, LIMITS.age),
  themeId: v.picklist(THEMES.map((theme) => theme.id)),
  subStyleId: v.optional(id),
  date: day,
  startTime: time,
  durationMin: between(LIMITS.minDurationMin, LIMITS.maxDurationMin),
  guestCount: between(1, LIMITS.guestCount),
  venueType: v.picklist(VENUES),
  budgetTotal: money,
  currency: v.picklist(CURRENCIES),
  status: v.picklist(['planning', 'archived']),
  createdAt: timestamp,
  updatedAt: timestamp,

  adults: v.optional(between(0, LIMITS.adults), 0),
  /** Unset until the parent gives it: read it through `youngestAge`. */
  youngestAge: v.optional(between(1, LIMITS.age)),
  venueName: note,
  spareBags: v.optional(between(0, LIMITS.spareBags), 0),
  /** Sources of the generated records that the parent deleted. */
  dismissed: v.optional(v.array(id), []),

  rsvpBy: v.optional(day),
  inviteNote: note,
  /** An index into the pack's openings. */
  inviteOpening: v.optional(count, 0),
  backupVenue: note,
  /** "Change next time", from the party that this one was reused from. */
  lastTimeNote: v.optional(v.pipe(v.string(), v.maxLength(LIMITS.reflectionLength)), ''),
});

export type Party = v.InferOutput<typeof partySchema>;
