import { dietaryWarnings } from '@/domain/dietary/match';
import { LIMITS } from '@/domain/limits';
import type { Filler, Pack } from '@/domain/packs/schema';
import { youngestAge } from '@/domain/party/ages';
import type { Plan } from '@/domain/plan';

import type { Idea } from './idea';
import { MOMENT_LABELS } from './shelves';
import { hazardWarnings, suitsVenue } from './suitability';
import { contentsOf, type ItemContents } from './supplies';

const MESS = { low: 'little mess', medium: 'some mess', high: 'messy' };
const CAKE_LEVELS = { shop: 'Dressed-up shop cake', easy: 'Easy bake', showstopper: 'Showstopper' };

function agesOf({ ageMin, ageMax }: Idea): string {
  if (ageMax < LIMITS.age) return `Ages ${ageMin}–${ageMax}`;
  return ageMin === 1 ? 'All ages' : `Ages ${ageMin}+`;
}

/** The few words that tell ideas of one kind apart in a list. */
export function factsOf(idea: Idea): string[] {
  if ('energy' in idea) return [agesOf(idea), `${idea.minutes} min`, idea.energy];
  if ('mess' in idea) return [agesOf(idea), MESS[idea.mess]];
  if ('level' in idea) return [CAKE_LEVELS[idea.level]];
  if ('setupMinutes' in idea) return [`${idea.setupMinutes} min to set up`];
  if ('moment' in idea) return [MOMENT_LABELS[idea.moment]];
  return 'supplies' in idea ? [agesOf(idea)] : [];
}

/** What these contents mean for this party's guests and its youngest child. */
export function contentWarnings(plan: Plan, contents: Partial<ItemContents>): string[] {
  return [
    ...dietaryWarnings(plan.guests, contents),
    ...hazardWarnings(contents.hazards, youngestAge(plan.party)),
  ];
}

export function ideaWarnings(plan: Plan, pack: Pack, idea: Idea | Filler): string[] {
  const warnings = contentWarnings(plan, contentsOf(pack, idea));
  if (!('space' in idea) || suitsVenue(idea, plan.party.venueType)) return warnings;
  return [...warnings, idea.space === 'outdoor' ? 'Needs to be outside' : 'Needs a big space'];
}
