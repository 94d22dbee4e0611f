import { totalSpent } from '@/domain/budget/totals';
import type { Formats } from '@/domain/formats';
import { withReply } from '@/domain/guests/headcount';
import { attending } from '@/domain/guests/presence';
import { LIMITS } from '@/domain/limits';
import { countOf } from '@/domain/lists';
import { type Plan, putRecord } from '@/domain/plan';
import { type Reading, readText } from '@/domain/reading';
import type { Reflection } from '@/domain/records/keepsakes';
import type { ToolId } from '@/domain/tools/tools';

export type Thoughts = Pick<Reflection, 'worked' | 'changeNext'>;

export const THOUGHT_LABELS: Record<keyof Thoughts, string> = {
  worked: 'What worked',
  changeNext: 'Change next time',
};

export const THOUGHT_NAMES = Object.keys(THOUGHT_LABELS) as (keyof Thoughts)[];

/** From one star to five. */
export const RATING_WORDS = [
  'We got through it',
  'It had its moments',
  'A good party',
  'A great day',
  'The best one yet',
];

/** A blank one, until the parent writes something. */
export function reflectionOf({ party, reflections: [reflection] }: Plan): Reflection {
  return reflection ?? { id: 'reflection', partyId: party.id, worked: '', changeNext: '' };
}

export function readThought(typed: string): Reading<string> {
  return readText(typed, LIMITS.reflectionLength);
}

export function reflect(plan: Plan, changes: Partial<Thoughts & { rating: number }>): Plan {
  return putRecord(plan, 'reflections', { ...reflectionOf(plan), ...changes });
}

export type PartyFigure = { tool: ToolId; value: string; words: string };

function spending(plan: Plan, { money }: Formats): PartyFigure {
  const spent = totalSpent(plan);
  const { budgetTotal } = plan.party;
  return {
    tool: 'budget',
    value: money(spent),
    words:
      spent > budgetTotal
        ? `spent, ${money(spent - budgetTotal)} over budget`
        : `spent of ${money(budgetTotal)}`,
  };
}

export function partyFigures(plan: Plan, formats: Formats): PartyFigure[] {
  const { party, guests, tasks, photos } = plan;
  const came = attending(guests);
  const thanked = countOf(came, (guest) => guest.thankYouSent);
  const done = countOf(tasks, (task) => task.done);

  return [
    guests.length > 0
      ? {
          tool: 'guests',
          value: `${withReply(guests, 'yes').length} of ${guests.length}`,
          words: 'guests said yes',
        }
      : { tool: 'guests', value: String(party.guestCount), words: 'planned for' },
    spending(plan, formats),
    { tool: 'checklist', value: `${done} of ${tasks.length}`, words: 'tasks done' },
    came.length > 0
      ? { tool: 'thank-yous', value: `${thanked} of ${came.length}`, words: 'thank-yous sent' }
      : { tool: 'photos', value: `${photos.length} of ${LIMITS.photos}`, words: 'photos kept' },
  ];
}
