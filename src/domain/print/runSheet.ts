import { formatDay, formatMinutes, type TimeFormat } from '@/domain/calendar';
import { childrenToCheck } from '@/domain/guests/headcount';
import { artOf } from '@/domain/packs/catalogue';
import { partyTitle, timeAt, timeRange, venueLine } from '@/domain/party/describe';
import type { Plan } from '@/domain/plan';
import { driftMessage, stagedSteps } from '@/domain/runSheet/describe';
import { servesFood } from '@/domain/runSheet/steps';
import { dotted, listed } from '@/domain/words';

import { listPrintout } from './listPrintout';
import type { Printout } from './printout';

export function runSheetPrintout(plan: Plan, timeFormat: TimeFormat): Printout {
  const { party } = plan;
  const names = childrenToCheck(plan.guests).map((guest) => guest.childName);
  const dietary = names.length > 0 ? `Check dietary needs: ${listed(names)}` : undefined;

  return listPrintout({
    title: 'Run sheet',
    subtitle: dotted(
      partyTitle(party),
      formatDay(party.date),
      timeRange(party, timeFormat),
      venueLine(party),
    ),
    art: artOf(party)[0],
    footnote: driftMessage(plan),
    sections: stagedSteps(plan).map(([heading, steps]) => ({
      heading,
      rows: steps.map((step) => ({
        tick: false,
        lead: timeAt(party, step.offsetMin, timeFormat),
        art: step.art,
        text: step.title,
        detail: step.notes,
        warning: servesFood(step) ? dietary : undefined,
        trailing: formatMinutes(step.durationMin),
      })),
    })),
  });
}
