import { youngestAge } from '@/domain/party/ages';
import type { Party } from '@/domain/records/party';
import { counted } from '@/domain/words';

/** One adult can then see to a hurt child while another stays with the rest. */
const FEWEST_ADULTS = 2;

/** The NSPCC's recommended ratios for organised groups. */
const RATIOS = [
  { upToAge: 1, children: 3 },
  { upToAge: 3, children: 4 },
  { upToAge: 8, children: 6 },
  { upToAge: 12, children: 8 },
];
const TEENAGERS_PER_ADULT = 10;

type Supervision = { needed: number; short: number; working: string };

/** How many adults the party needs, judged by its youngest child. */
export function supervisionOf(party: Party): Supervision {
  const age = youngestAge(party);
  const perAdult = RATIOS.find(({ upToAge }) => age <= upToAge)?.children ?? TEENAGERS_PER_ADULT;
  const needed = Math.max(FEWEST_ADULTS, Math.ceil(party.guestCount / perAdult));
  return {
    needed,
    short: Math.max(0, needed - party.adults),
    working: `${counted(party.guestCount, 'child', 'children')}, the youngest aged ${age}: one adult to every ${perAdult}, and never fewer than two.`,
  };
}
