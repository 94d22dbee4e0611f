import { sortedBy } from '@/domain/lists';
import type { ContentItem, Filler, Game, Pack } from '@/domain/packs/schema';
import type { Hazard, Venue } from '@/domain/packs/vocabulary';
import { suitsAge, youngestAge } from '@/domain/party/ages';
import type { Party } from '@/domain/records/party';

import type { Idea } from './idea';
import { contentsOf } from './supplies';

type Ages = Pick<Party, 'childAge' | 'youngestAge'>;

/** The items of the whole theme and of this style, the style's first. */
export function forStyle<Item extends ContentItem>(
  { subStyleId }: Pick<Party, 'subStyleId'>,
  items: readonly Item[],
): Item[] {
  return sortedBy(
    items.filter((item) => !item.subStyleId || item.subStyleId === subStyleId),
    (item) => (item.subStyleId ? 0 : 1),
  );
}

/** The items for the child's age and style, the style's first. */
export function forParty<Item extends ContentItem>(
  party: Pick<Party, 'childAge' | 'subStyleId'>,
  items: readonly Item[],
): Item[] {
  return forStyle(party, items).filter((item) => suitsAge(item, party.childAge));
}

const SPACES_AT: Record<Venue, Game['space'][]> = {
  home: ['small'],
  hall: ['small', 'large'],
  outdoor: ['small', 'large', 'outdoor'],
};

export function suitsVenue(game: Game, venue: Venue): boolean {
  return SPACES_AT[venue].includes(game.space);
}

const AGE_HAZARDS: { hazard: Hazard; under: number; warning: string }[] = [
  { hazard: 'small-parts', under: 4, warning: 'Small parts: not for 3 and under' },
  { hazard: 'choking-food', under: 5, warning: 'Choking risk: not for under-5s' },
  { hazard: 'cut-lengthways', under: 5, warning: 'Cut lengthways for under-5s' },
  { hazard: 'balloon', under: 8, warning: 'Balloons: watch under-8s' },
];

/** What to say about these hazards when a child of this age is there. */
export function hazardWarnings(hazards: readonly Hazard[] | undefined, age: number): string[] {
  return AGE_HAZARDS.filter(({ hazard, under }) => age < under && hazards?.includes(hazard)).map(
    ({ warning }) => warning,
  );
}

/** The app never picks such a thing by itself. */
export function isAgeHazard(pack: Pack, party: Ages, item: Idea | Filler): boolean {
  return hazardWarnings(contentsOf(pack, item).hazards, youngestAge(party)).length > 0;
}
