import { type Day, MINUTES_A_DAY, minutesOf, timeOf, wrapMinutes } from '@/domain/calendar';
import { readChildName } from '@/domain/guests/edit';
import { LIMITS } from '@/domain/limits';
import { fromPence } from '@/domain/money/currencies';
import { type MoneyStyle, moneyToField } from '@/domain/money/format';
import { readMoney } from '@/domain/money/read';
import {
  accept,
  readDay,
  type Reading,
  type Readings,
  readText,
  readWholeNumber,
  refuse,
} from '@/domain/reading';
import type { Party } from '@/domain/records/party';

type Typed =
  | 'childName'
  | 'childAge'
  | 'themeId'
  | 'date'
  | 'startTime'
  | 'guestCount'
  | 'adults'
  | 'venueName'
  | 'budgetTotal';
type Picked = 'subStyleId' | 'durationMin' | 'venueType';

export type SetupAnswers = Pick<Party, Typed | Picked | 'youngestAge'>;

export type SetupDraft = Record<Typed | 'endTime', string> &
  Pick<Party, Picked> & {
    /** Unset while it follows the age. */
    youngestAge?: string;
  };

const USUAL_BUDGET_PENCE = 20_000;

export function blankSetup(style: MoneyStyle): SetupDraft {
  return {
    childName: '',
    childAge: '',
    themeId: '',
    date: '',
    startTime: '14:00',
    durationMin: 120,
    endTime: '16:00',
    guestCount: '12',
    adults: '2',
    venueType: 'home',
    venueName: '',
    budgetTotal: moneyToField(fromPence(USUAL_BUDGET_PENCE, style.currency), style),
  };
}

export function setupOf(party: Party, style: MoneyStyle): SetupDraft {
  const { childName, themeId, subStyleId, date, startTime, durationMin, venueType, venueName } =
    party;
  return {
    ...{ childName, themeId, subStyleId, date, startTime, durationMin, venueType, venueName },
    childAge: String(party.childAge),
    endTime: timeOf(minutesOf(startTime) + durationMin),
    guestCount: String(party.guestCount),
    adults: String(party.adults),
    youngestAge: party.youngestAge?.toString(),
    budgetTotal: moneyToField(party.budgetTotal, style),
  };
}

/** A new start or length moves the end. */
export function withStart(startTime: string, durationMin: number): Partial<SetupDraft> {
  return {
    startTime,
    durationMin,
    ...(startTime && { endTime: timeOf(minutesOf(startTime) + durationMin) }),
  };
}

/** A new end sets the length. An end at or before the start is on the next day. */
export function withEnd(
  { startTime, durationMin }: Pick<SetupDraft, 'startTime' | 'durationMin'>,
  endTime: string,
): Partial<SetupDraft> {
  if (!startTime || !endTime) return { endTime, durationMin };
  return {
    endTime,
    durationMin: wrapMinutes(minutesOf(endTime) - minutesOf(startTime)) || MINUTES_A_DAY,
  };
}

function readLength({ endTime, durationMin }: SetupDraft): Reading<number> {
  if (!endTime) return refuse('Choose an end time.');
  return durationMin < LIMITS.minDurationMin
    ? refuse(`A party lasts at least an hour, and this is ${durationMin} minutes.`)
    : accept(durationMin);
}

function readYoungest(draft: SetupDraft): Reading<number | undefined> {
  if (!draft.youngestAge) return accept(undefined);
  const age = readWholeNumber(draft.youngestAge, 1, LIMITS.age);
  return age.ok && age.value > Number(draft.childAge || LIMITS.age)
    ? refuse('The youngest child cannot be older than the birthday child.')
    : age;
}

/** In the order of the form. `earliest` is today for a new party: an existing one may be past. */
export function readSetup(
  draft: SetupDraft,
  style: MoneyStyle,
  earliest?: Day,
): Readings<SetupAnswers> {
  const date = readDay(draft.date);
  return {
    childName: readChildName(draft.childName),
    childAge: draft.childAge
      ? readWholeNumber(draft.childAge, 1, LIMITS.age)
      : refuse('Say how old they are turning.'),
    themeId: draft.themeId ? accept(draft.themeId) : refuse('Choose a theme.'),
    subStyleId: accept(draft.subStyleId),
    date:
      date.ok && earliest && date.value < earliest
        ? refuse('That date is in the past. Choose today or later.')
        : date,
    startTime: draft.startTime ? accept(draft.startTime) : refuse('Choose a start time.'),
    durationMin: readLength(draft),
    guestCount: readWholeNumber(draft.guestCount, 1, LIMITS.guestCount),
    adults: readWholeNumber(draft.adults || '0', 0, LIMITS.adults),
    youngestAge: readYoungest(draft),
    venueType: accept(draft.venueType),
    venueName: readText(draft.venueName, LIMITS.noteLength),
    budgetTotal: readMoney(draft.budgetTotal, style),
  };
}
