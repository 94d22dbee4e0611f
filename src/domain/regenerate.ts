import { unlessChanged } from './lists';
import type { Party } from './records/party';

type Generatable = {
  id: string;
  partyId: string;
  generated: boolean;
  userEdited: boolean;
  source?: string;
};

/** The fields that mark a record as the app's own. A source, such as `task:invite`, is unique in a party. */
export function generatedFrom(party: Party, source: string): Required<Generatable> {
  return { id: source, partyId: party.id, generated: true, userEdited: false, source };
}

type Rules<Item> = {
  /** Whether the parent has put work into a record, so that it stays when its source goes. */
  touched?: (item: Item) => boolean;
  /** What becomes of a record whose source is still there. */
  merge?: (current: Item, fresh: Item) => Item;
};

/**
 * Brings a list into line with what the app would generate now. Whatever the parent added, edited
 * or deleted stays that way. Generated records come first, in their fresh order.
 */
export function regenerate<Item extends Generatable>(
  party: Party,
  current: readonly Item[],
  fresh: readonly Item[],
  {
    touched = (item) => item.userEdited,
    merge = (item, update) => (touched(item) ? item : update),
  }: Rules<Item> = {},
): readonly Item[] {
  const bySource = new Map(current.map((item) => [item.source, item]));
  const offered = fresh.filter((item) => !party.dismissed.includes(item.source ?? ''));
  const sources = new Set(offered.map((item) => item.source));

  return unlessChanged(current, [
    ...offered.map((update) => {
      const item = bySource.get(update.source);
      return item ? unlessChanged(item, { ...merge(item, update), id: item.id }) : update;
    }),
    ...current.filter((item) => !sources.has(item.source) && (!item.generated || touched(item))),
  ]);
}
