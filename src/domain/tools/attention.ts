import { spentIn } from '@/domain/budget/totals';
import type { Day } from '@/domain/calendar';
import { overdueTasks } from '@/domain/checklist/schedule';
import type { Formats } from '@/domain/formats';
import { childrenToCheck, suggestedGuestCount, withReply } from '@/domain/guests/headcount';
import { unthanked } from '@/domain/guests/presence';
import { countOf } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import { capacityWarning } from '@/domain/party/capacity';
import type { Plan } from '@/domain/plan';
import { clockChangeNotice } from '@/domain/runSheet/clockChange';
import { runSheetDrift } from '@/domain/runSheet/edit';
import { shoppingList } from '@/domain/shopping/list';
import { roomAfter } from '@/domain/shopping/room';
import { owedTo } from '@/domain/suppliers/deposit';
import { supervisionOf } from '@/domain/venue/supervision';
import { counted } from '@/domain/words';

import type { ToolId } from './tools';

export type Concern = { tool: ToolId; message: string; urgent?: boolean };

function when(condition: unknown, concern: Concern): Concern[] {
  return condition ? [concern] : [];
}

function beforeTheDay(plan: Plan, pack: Pack): Concern[] {
  const { party, guests } = plan;
  const waiting = withReply(guests, 'pending').length;
  const dietary = childrenToCheck(guests).length;
  const listed = suggestedGuestCount(plan);
  const { short } = supervisionOf(party);
  const drift = runSheetDrift(plan);
  const unpaid = countOf(plan.suppliers, owedTo);
  const { roomMinor } = roomAfter(plan, pack, shoppingList(plan, pack));

  return [
    ...when(roomMinor < 0, {
      tool: 'shopping-list',
      message: 'The shopping costs more than the budget has left',
    }),
    ...when(guests.length === 0, { tool: 'guests', message: 'No one is on the guest list yet' }),
    ...when(waiting, {
      tool: 'guests',
      message: `${counted(waiting, 'guest has', 'guests have')} not replied`,
    }),
    ...when(listed, {
      tool: 'guests',
      message: `Planned for ${party.guestCount}, but the list comes to ${listed}`,
    }),
    ...when(dietary, {
      tool: 'allergy-sheet',
      message: `${counted(dietary, 'child has', 'children have')} dietary needs`,
    }),
    ...when(drift.startMin || drift.pickupMin, {
      tool: 'run-sheet',
      message: "The run sheet misses the party's times",
    }),
    ...when(capacityWarning(party.venueType, party.guestCount), {
      tool: 'venue-advisor',
      message: `${party.guestCount} guests is a lot for this venue`,
    }),
    ...when(party.venueType === 'outdoor' && !party.backupVenue, {
      tool: 'weather-plan',
      message: 'There is no wet-weather backup yet',
    }),
    ...when(short, {
      tool: 'venue-advisor',
      message: `Ask ${counted(short, 'more adult')} to help`,
    }),
    ...when(clockChangeNotice(party), {
      tool: 'run-sheet',
      message: 'The clocks change during the party',
    }),
    ...when(unpaid, { tool: 'suppliers', message: `${counted(unpaid, 'deposit')} still to pay` }),
  ];
}

type Context = { pack: Pack; today: Day; ended: boolean; formats: Formats };

/** What needs the parent's attention, the most pressing first. */
export function concernsOf(plan: Plan, { pack, today, ended, formats }: Context): Concern[] {
  if (plan.party.status === 'archived') return [];
  const overdue = ended && today === plan.party.date ? 0 : overdueTasks(plan, today).length;
  const unsent = unthanked(plan.guests).length;

  return [
    ...when(overdue, {
      tool: 'checklist',
      message: `${counted(overdue, 'task is', 'tasks are')} overdue`,
      urgent: true,
    }),
    ...plan.categories.flatMap((category) => {
      const over = spentIn(plan, category) - category.estimateMinor;
      return when(over > 0, {
        tool: 'budget',
        message: `${category.name} is ${formats.money(over)} over budget`,
        urgent: true,
      });
    }),
    ...(ended
      ? when(unsent, {
          tool: 'thank-yous',
          message: `${counted(unsent, 'thank-you')} still to send`,
        })
      : beforeTheDay(plan, pack)),
  ];
}
