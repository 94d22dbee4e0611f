import { readDietary } from '@/domain/dietary/read';
import { setMark } from '@/domain/ideas/choices';
import type { Plan } from '@/domain/plan';
import type { Rsvp } from '@/domain/records/guest';
import type { Party } from '@/domain/records/party';
import { firstPlan, replan } from '@/domain/setup/replan';

import { aGuest, aParty, packOf } from './builders';

/** A party as Setup leaves it. */
export function aPlan(changes: Partial<Party> = {}, lists: Partial<Plan> = {}): Plan {
  const party = aParty(changes);
  return { ...firstPlan(party, packOf(party.themeId)), ...lists };
}

const GUESTS: [name: string, rsvp: Rsvp, contact: string, dietary?: string][] = [
  ['Amara', 'yes', 'Dad, at the school gate', 'peanut allergy'],
  ['Ben', 'yes', 'Mum, class group chat'],
  ['Chloé', 'pending', 'Mum, 07700 900123'],
  ['Dev', 'yes', 'Dad, 07700 900789', 'coeliac, and no kiwi'],
  ['Elsie', 'maybe', 'Swimming until two'],
  ['Finn', 'no', 'Away that weekend'],
  ['Hana', 'yes', 'Mum is staying'],
  ['Isaac', 'yes', 'Dad, 07700 900456'],
  ['Jude', 'pending', 'Next door'],
  ['Kit', 'yes', 'Cousin'],
  ['Lena', 'yes', ''],
  ['Max', 'yes', ''],
];

const EXPENSES = [
  ['Hall hire', 'venue', 5500],
  ['Supermarket order', 'food', 6000],
  ['Streamers', 'decorations', 900],
] as const;

/** A party half-way through its planning: 12 guests, 8 tasks done, 3 expenses and some ideas chosen. */
export function aBusyPlan(changes: Partial<Party> = {}): Plan {
  const plan = aPlan({ venueName: "St Mark's Hall", adults: 6, ...changes });
  const partyId = plan.party.id;
  const pack = packOf(plan.party.themeId);
  const choices = {
    games: pack.games[0],
    crafts: pack.crafts[0],
    'food-ideas': pack.foods[1],
    cake: pack.cakes[1],
  };

  return replan(
    {
      ...Object.entries(choices).reduce(
        (next, [tool, idea]) => setMark(next, tool, idea!.id, true),
        plan,
      ),
      tasks: plan.tasks.map((task, index) => ({
        ...task,
        done: index < 10 && index !== 5 && index !== 6,
      })),
      guests: GUESTS.map(([name, rsvp, contactNote, dietary = '']) =>
        aGuest(name, {
          partyId,
          rsvp,
          contactNote,
          dietary,
          needs: readDietary(dietary).needs,
          siblings: Number(name === 'Dev'),
        }),
      ),
      expenses: EXPENSES.map(([label, kind, amountMinor]) => ({
        id: kind,
        partyId,
        categoryId: `budget:${kind}`,
        label,
        amountMinor,
        date: '2027-01-05',
      })).filter(({ categoryId }) => plan.categories.some(({ id }) => id === categoryId)),
    },
    pack,
  );
}
