import { sortedBy } from '@/domain/lists';
import { DIETARY_NEEDS, type DietaryNeed } from '@/domain/packs/vocabulary';
import type { Guest } from '@/domain/records/guest';
import { capitalised, dotted } from '@/domain/words';

import { NEED_LABELS, NUTS } from './labels';
import { readDietary, saysNothing } from './read';

type Eater = Pick<Guest, 'dietary' | 'needs'>;

const MAX_FLAG_LENGTH = 14;

export function hasDietaryNeed(guest: Eater): boolean {
  return guest.needs.length > 0 || !saysNothing(guest.dietary);
}

/** Nuts lead, then the other allergens, then diets. */
function shortLabels(needs: readonly DietaryNeed[]): string[] {
  const hasAllNuts = NUTS.every((nut) => needs.includes(nut));
  const ordered = sortedBy(needs, (need) =>
    NUTS.includes(need) ? -1 : DIETARY_NEEDS.indexOf(need),
  );
  return [
    ...new Set(
      ordered.map((need) => (hasAllNuts && NUTS.includes(need) ? 'Nuts' : NEED_LABELS[need])),
    ),
  ];
}

/** A short badge: "Nuts", "Gluten +1", "Kiwi". */
export function dietaryFlag(guest: Eater): string | undefined {
  if (!hasDietaryNeed(guest)) return undefined;
  const [first, ...others] = [...shortLabels(guest.needs), ...readDietary(guest.dietary).unmatched];
  if (!first || first.length > MAX_FLAG_LENGTH) return 'See note';
  return capitalised(others.length > 0 ? `${first} +${others.length}` : first);
}

/** The text as typed, then any chips that it does not explain. A chip overrules a typed "none". */
export function dietaryNote(guest: Eater): string {
  const explained = readDietary(guest.dietary).needs;
  const chips = DIETARY_NEEDS.filter(
    (need) => guest.needs.includes(need) && !explained.includes(need),
  )
    .map((need) => NEED_LABELS[need])
    .join(', ');
  return chips && saysNothing(guest.dietary) ? chips : dotted(guest.dietary.trim(), chips);
}
