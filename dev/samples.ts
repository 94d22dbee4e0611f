import { saveExpense } from '@/domain/budget/expenses';
import { type Day, dayOf, momentOn, shiftDay } from '@/domain/calendar';
import { catchUp } from '@/domain/checklist/schedule';
import { saveGuest } from '@/domain/guests/edit';
import { previewGuests } from '@/domain/guests/paste/preview';
import { readGuestList } from '@/domain/guests/paste/readGuestList';
import { applyPicks, proposeTheRest } from '@/domain/ideas/pickTheRest';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { firstPlan, newParty, replan } from '@/domain/setup/replan';
import { saveSupplier } from '@/domain/suppliers/edit';

import { type Sample, SAMPLES } from './sampleFacts';

const USUAL_NOTICE = 42;

/** The eve of the next clock change where this runs, or six weeks away where clocks never change. */
function clockChangeEve(today: Day): Day {
  const offset = (days: number): number =>
    momentOn(shiftDay(today, days), 12 * 60).getTimezoneOffset();
  const year = Array.from({ length: 366 }, (_, days) => days);
  return shiftDay(today, year.find((days) => offset(days) !== offset(days + 1)) ?? USUAL_NOTICE);
}

/** Plans a sample through the same edits that a parent would make. */
function planned(
  { party, daysAway, guestList, suppliers, expenses, tasksDone }: Sample,
  pack: Pack,
  now: Date,
): Plan {
  const today = dayOf(now);
  const date = daysAway === 'clock change' ? clockChangeEve(today) : shiftDay(today, daysAway);
  const pasted = readGuestList(guestList);
  if (!pasted.ok) throw new Error(pasted.error);

  let plan = firstPlan(newParty({ ...party, date }, now), pack);
  for (const { guest } of previewGuests(pasted.value.guests, {}, []))
    plan = saveGuest(plan, guest.childName, guest);
  for (const supplier of suppliers) plan = saveSupplier(plan, supplier.type, supplier, today);
  for (const expense of expenses)
    plan = saveExpense(plan, { ...expense, id: expense.label, date: today });
  plan = applyPicks(plan, pack, proposeTheRest(replan(plan, pack), pack).picks);
  return catchUp(
    { ...plan, tasks: plan.tasks.map((task, index) => ({ ...task, done: index < tasksDone })) },
    today,
  );
}

export function samplePlans(now: Date, packOf: (themeId: string) => Pack): Plan[] {
  return SAMPLES.map((sample) => planned(sample, packOf(sample.party.themeId), now));
}
