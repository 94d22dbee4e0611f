import { type Day, daysBetween } from '@/domain/calendar';
import { type Plan, putRecord } from '@/domain/plan';
import { isCancelled } from '@/domain/suppliers/kinds';
import { listed } from '@/domain/words';

export const NEW_DATE_TASK = 'new-date';

/** After the party has moved, adds a task for today to tell whoever holds the old date. */
export function withNewDateTask(plan: Plan, today: Day): Plan {
  const { party, guests, suppliers } = plan;
  const told = [
    ...(party.rsvpBy || guests.some(({ rsvp }) => rsvp !== 'pending') ? ['guests'] : []),
    ...(suppliers.some((supplier) => !isCancelled(supplier)) ? ['suppliers'] : []),
  ];
  if (told.length === 0 || party.date < today) return plan;

  return putRecord(plan, 'tasks', {
    id: NEW_DATE_TASK,
    partyId: party.id,
    generated: false,
    userEdited: true,
    title: `Tell the ${listed(told)} the new date`,
    dueOffsetDays: daysBetween(party.date, today),
    dueSetByParent: true,
    done: false,
  });
}
