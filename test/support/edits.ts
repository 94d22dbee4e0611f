import { fittedBag } from '@/domain/bags/fit';
import { adoptBag } from '@/domain/bags/items';
import { removeCategory, saveCategory } from '@/domain/budget/categories';
import { saveExpense } from '@/domain/budget/expenses';
import { saveTask } from '@/domain/checklist/edit';
import { catchUp } from '@/domain/checklist/schedule';
import { blankLine, saveLine } from '@/domain/food/edit';
import { guestDraft, saveGuest } from '@/domain/guests/edit';
import { setMark } from '@/domain/ideas/choices';
import { applyPicks, proposeTheRest } from '@/domain/ideas/pickTheRest';
import { newPhoto } from '@/domain/keepsakes/photos';
import { reflect } from '@/domain/keepsakes/reflection';
import { holdRsvpBy } from '@/domain/messages/rsvpBy';
import { momentAt } from '@/domain/party/timing';
import { markArrived } from '@/domain/partyDay/register';
import { addTime } from '@/domain/partyDay/retime';
import {
  deleteRecord,
  LIST_NAMES,
  patchParty,
  patchRecord,
  type Plan,
  putRecord,
} from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import { editStep } from '@/domain/runSheet/edit';
import { addNumberedTeams, addPoints } from '@/domain/scoreboard/edit';
import { changeParty } from '@/domain/setup/replan';
import { switchCurrency } from '@/domain/setup/switchCurrency';
import { markLine } from '@/domain/shopping/marks';
import { saveSupplier } from '@/domain/suppliers/edit';

import { packOf } from './builders';
import { aBusyPlan } from './plans';

/** `id` is for any record that the edit adds. */
type Edit = (plan: Plan, id: string) => Plan;

const TODAY = '2027-01-07';
/** Thirty letters with nowhere to break. */
const LONG_NAME = 'Wilhelminamaximilianawoodwards';
const packFor = (plan: Plan) => packOf(plan.party.themeId);

/** Between them, these fill every record type. */
const ADDITIONS: Record<string, Edit> = {
  'add a task': (plan, id) => saveTask(plan, id, { title: 'Ring Granny', due: '2027-01-12' }),
  'tick a task': (plan) => patchRecord(plan, 'tasks', 'task:chase', { done: true }),
  'edit a step': (plan) =>
    editStep(plan, 'step:craft', {
      title: 'Clay with Granny',
      durationMin: 15,
      notes: 'Aprons on',
    }),
  'add a guest': (plan, id) =>
    saveGuest(plan, id, {
      ...guestDraft(undefined),
      childName: LONG_NAME,
      rsvp: 'yes',
      siblings: 2,
      dietary: 'dairy & kiwi',
      needs: ['milk'],
      giftNote: 'A kite 🪁',
    }),
  'add a category': (plan, id) => saveCategory(plan, id, { name: 'Outfits', estimate: 1250 }),
  'add an expense': (plan, id) =>
    saveExpense(plan, {
      id,
      categoryId: plan.categories[0].id,
      label: 'Ice',
      amountMinor: 199,
      date: TODAY,
    }),
  'pick the rest': (plan) =>
    applyPicks(plan, packFor(plan), proposeTheRest(plan, packFor(plan)).picks),
  'take a shot': (plan) => setMark(plan, 'shot-list', 'shot-cake', true, 'done'),
  'fit the bags': (plan) => adoptBag(plan, fittedBag(plan, packFor(plan), 2400)),
  'price a bag item': (plan) =>
    patchRecord(plan, 'bagItems', plan.bagItems[0]?.id, {
      userEdited: true,
      packSize: 12,
      packCostMinor: 200,
      unitCostMinor: 17,
      estimatePence: undefined,
    }),
  'add a food line': (plan, id) =>
    saveLine(plan, packFor(plan), {
      ...blankLine(plan.party, id),
      name: 'Jelly',
      perChild: 0.5,
      unit: 'pot',
      overrideQty: 9,
    }),
  'add a shopping line': (plan, id) =>
    markLine(plan, id, { name: 'Matches', costMinor: 50, section: 'household', boughtQty: 1 }),
  'pay a supplier': (plan, id) =>
    saveSupplier(
      plan,
      id,
      {
        type: 'entertainer',
        name: LONG_NAME,
        contactNote: '07700 900555',
        depositMinor: 1500,
        depositPaid: true,
      },
      TODAY,
    ),
  'send the invitation': (plan) =>
    holdRsvpBy(
      patchParty(plan, { inviteNote: 'Wellies & a "coat"', backupVenue: 'Our house' }),
      TODAY,
    ),
  'run late': (plan) => addTime(plan, momentAt(plan.party, 20)),
  'tick an arrival': (plan) => markArrived(plan, 'Ben', true),
  'keep score': (plan, id) => addPoints(addNumberedTeams(plan, [id, `${id}-rivals`]), id, 0, 3),
  reflect: (plan) =>
    reflect(plan, {
      rating: 4,
      worked: 'The egg hunt.',
      changeNext: 'Fewer sandwiches.\nMore cake.',
    }),
};

export const PHOTO_EDITS: Record<string, Edit> = {
  'add a photo': (plan, id) =>
    putRecord(plan, 'photos', newPhoto(id, plan.party.id, new Date(TODAY))),
  'delete a photo': (plan) => deleteRecord(plan, 'photos', plan.photos[0]?.id),
};

export const OTHER_EDITS: Record<string, Edit> = {
  ...ADDITIONS,
  'catch up': (plan) => catchUp(plan, '2027-01-21'),
  reply: (plan) => patchRecord(plan, 'guests', 'Jude', { rsvp: 'no' }),
  'remove a category': (plan, id) => removeCategory(plan, 'budget:food', id),
  'change the theme': (plan) => changeParty(plan, packOf('space'), { themeId: 'space' }),
  'change the setup': (plan) =>
    changeParty(plan, packFor(plan), {
      date: '2027-02-06',
      durationMin: 1200,
      venueType: 'home',
      guestCount: 7,
    }),
  'switch currency': (plan) => switchCurrency(plan, packFor(plan), 'JPY'),
};

export const DELETIONS: Record<string, Edit> = Object.fromEntries(
  LIST_NAMES.filter((name) => name !== 'photos').map((name) => [
    `delete from ${name}`,
    (plan) => deleteRecord(plan, name, plan[name][0]?.id),
  ]),
);

/** A party with something in every tool but Photos, whose files a test must make. */
export function aFullPlan(changes: Partial<Party> = {}): Plan {
  const start = aBusyPlan({ childName: LONG_NAME, venueType: 'outdoor', ...changes });
  return Object.values(ADDITIONS).reduce((plan, edit, index) => edit(plan, `own-${index}`), start);
}
