import { formatDay } from '@/domain/calendar';
import { unthanked } from '@/domain/guests/presence';
import { sortedBy } from '@/domain/lists';
import { countdownTo } from '@/domain/party/timing';
import { patchParty, type Plan } from '@/domain/plan';
import { counted } from '@/domain/words';

export function archive(plan: Plan): Plan {
  return patchParty(plan, { status: 'archived' });
}

/** What the parent should know before a party goes into the archive. */
export function archiveWarning({ party, guests }: Plan, now: Date): string {
  const { phase } = countdownTo(party, now);
  const unsent = unthanked(guests).length;

  return [
    phase === 'before' &&
      `This party has not happened yet. It is on ${formatDay(party.date, 'long')}.`,
    phase === 'during' && 'This party has not finished yet.',
    unsent > 0 && `${counted(unsent, 'thank-you is', 'thank-yous are')} still to send.`,
    'In the archive you can look at everything, but only the photos can change. This cannot be undone.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The archived parties, latest first. */
export function archivedPlans(plans: Iterable<Plan>): Plan[] {
  return sortedBy(
    [...plans].filter(({ party }) => party.status === 'archived'),
    ({ party }) => `${party.date} ${party.startTime}`,
  ).reverse();
}
