import { formatDay, type TimeFormat } from '@/domain/calendar';
import { childrenToCheck } from '@/domain/guests/headcount';
import { artOf } from '@/domain/packs/catalogue';
import { partyTitle, timeAt, timeRange, venueLine } from '@/domain/party/describe';
import { lengthLabel } from '@/domain/partyDay/describe';
import type { Plan } from '@/domain/plan';
import { clockChangeNotice } from '@/domain/runSheet/clockChange';
import { driftMessage, notesOf, stagedSteps } from '@/domain/runSheet/describe';
import { needsDietaryCheck } from '@/domain/runSheet/steps';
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
    footnote: dotted(driftMessage(plan), clockChangeNotice(party)),
    sections: stagedSteps(plan).map(([heading, steps]) => ({
      heading,
      rows: steps.map((live) => ({
        tick: false,
        lead: timeAt(party, live.step.offsetMin, timeFormat),
        art: live.step.art,
        text: live.step.title,
        detail: notesOf(live),
        warning: needsDietaryCheck(live.step) ? dietary : undefined,
        trailing: lengthLabel(live),
      })),
    })),
  });
}
