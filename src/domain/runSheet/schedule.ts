import { sortedBy, sumOf } from '@/domain/lists';
import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';

import { hasShortCraft, isToddlerParty, mealtimesOf, nightOf, SHORT_CRAFT_MINUTES } from './hours';
import { READY_ROLES, type Role } from './layout';
import { type Claim, shareMinutes, toMark } from './shareMinutes';
import { MIN_STEP_MINUTES, READY_MINUTES } from './steps';

export type Minutes = ReadonlyMap<Role, number>;

type Lengths = [brisk: number, usual: number, leisurely: number];
type Slot = { role: Role; isFixed: boolean; brisk: number; usual: number; leisurely: number };

const PICKUP_MINUTES = 10;
const SHORTEST_FREE_TIME = 30;

/** Who takes the minutes that nobody asks for, the most willing first. */
const STRETCHY: Role[] = ['play', 'bags', 'game', 'calm', 'arrive', 'film', 'decorate'];

function lengthsFor(party: Party): Record<Role, Lengths> {
  const toddlers = isToddlerParty(party);
  const overnight = isOvernight(party);
  const young = party.childAge <= 6;
  const craft = hasShortCraft(party) ? SHORT_CRAFT_MINUTES : 25;
  const game: Lengths = toddlers ? [10, 10, 10] : [10, 15, young ? 20 : 30];
  const { filmMin } = nightOf(party);
  return {
    decorate: [30, 55, 55],
    'lay-out': [20, 40, 40],
    dress: [10, 25, 25],
    arrive: [10, 15, overnight ? 35 : 20],
    craft: [craft, craft, craft],
    game,
    play: toddlers ? [15, 30, 45] : game,
    meal: [toddlers ? 20 : 25, 25, young ? 30 : 45],
    cake: [10, 10, 15],
    calm: toddlers ? [5, 10, 10] : game,
    film: [30, Math.min(filmMin, 105), filmMin],
    sleep: overnight ? [240, 240, 240] : [5, 10, 30],
    breakfast: overnight ? [30, 45, 45] : [5, 10, 30],
    bags: [5, 10, 10],
    pickup: [PICKUP_MINUTES, PICKUP_MINUTES, PICKUP_MINUTES],
  };
}

function lasting(slot: Slot, minutes: number): Slot {
  return { ...slot, brisk: Math.min(slot.brisk, minutes), usual: minutes, leisurely: minutes };
}

function lengthOf(slots: readonly Slot[]): number {
  return sumOf(slots, (slot) => slot.leisurely);
}

/** Settles each slot's minutes within `total`. The meal is served first from what is spare. */
function fit(total: number, slots: readonly Slot[]): Slot[] {
  const [stretchiest] = sortedBy(
    slots.filter((slot) => !slot.isFixed),
    ({ role }) => (STRETCHY.includes(role) ? STRETCHY.indexOf(role) : STRETCHY.length),
  );
  const claims = slots.map((slot): Claim => {
    if (slot.isFixed) return [slot.usual];
    const first = slot.role === 'meal' ? slot.brisk : MIN_STEP_MINUTES;
    const most = slot === stretchiest ? Infinity : slot.leisurely;
    return [MIN_STEP_MINUTES, first, slot.brisk, slot.usual, slot.leisurely, most];
  });
  const minutes = shareMinutes(total, claims);
  return slots.map((slot, index) => lasting(slot, minutes[index] ?? slot.usual));
}

/** How much of a long party's free time comes before the meal, to bring it near a mealtime. */
function waitForMeal(party: Party, earliest: number, spare: number): number {
  const mealtimes = mealtimesOf(party).map(({ offsetMin }) => offsetMin - earliest);
  const exact = mealtimes.filter(
    (wait) => wait >= SHORTEST_FREE_TIME && wait <= spare - SHORTEST_FREE_TIME,
  );
  const waits = spare < SHORTEST_FREE_TIME ? [] : [spare, ...exact, 0];
  const [best] = sortedBy(waits, (wait) => Math.min(...mealtimes.map((at) => Math.abs(at - wait))));
  return best ?? spare;
}

function fitDay(party: Party, slots: readonly Slot[]): Slot[] {
  const spare = toMark(party.durationMin - lengthOf(slots));
  if (spare <= 0) return fit(party.durationMin, slots);

  const mealIndex = slots.findIndex(({ role }) => role === 'meal');
  const earliest = lengthOf(slots.slice(0, mealIndex));
  const before = fit(earliest + waitForMeal(party, earliest, spare), slots.slice(0, mealIndex));
  const after = fit(party.durationMin - lengthOf(before), slots.slice(mealIndex));
  return fit(party.durationMin, [...before, ...after]);
}

function fitUnhurried(total: number, slots: readonly Slot[]): Slot[] {
  const least = sumOf(slots, (slot) => slot.brisk);
  return fit(Math.max(total, least), slots);
}

/** The evening ends at bedtime and the morning starts at waking, as nearly as the party allows. */
function fitNight(party: Party, slots: readonly Slot[], sleep: Slot): Slot[] {
  const { bedtime, waking } = nightOf(party);
  const index = slots.indexOf(sleep);
  const evening = fitUnhurried(bedtime, slots.slice(0, index));
  const lightsOut = lengthOf(evening);

  const rising = slots.slice(index + 1);
  const latest = toMark(party.durationMin - sumOf(rising, (slot) => slot.brisk));
  const wakeAt = sleep.isFixed ? lightsOut + sleep.usual : Math.min(waking, latest);
  const morning = fitUnhurried(party.durationMin - wakeAt, rising);

  const night = fitUnhurried(party.durationMin - lightsOut - lengthOf(morning), [sleep]);
  return fit(party.durationMin, [...evening, ...night, ...morning]);
}

/**
 * The minutes of all 12 steps, around those that the parent set. Theirs and the craft's never
 * change here, so the sheet misses the start or pickup when they leave no way to meet it.
 */
export function scheduleMinutes(party: Party, roles: readonly Role[], set?: Minutes): Minutes {
  const lengths = lengthsFor(party);
  const slotFor = (role: Role): Slot => {
    const own = set?.get(role);
    const [brisk, usual, leisurely] = own === undefined ? lengths[role] : [own, own, own];
    return { role, isFixed: own !== undefined || role === 'craft', brisk, usual, leisurely };
  };
  const slots = roles.map(slotFor);
  const sleep = slots.find(({ role }) => role === 'sleep');
  const fitted = [
    ...fit(READY_MINUTES, READY_ROLES.map(slotFor)),
    ...(sleep && isOvernight(party) ? fitNight(party, slots, sleep) : fitDay(party, slots)),
    slotFor('pickup'),
  ];
  return new Map(fitted.map(({ role, usual }) => [role, usual]));
}

/** Whether a step has more minutes than its activity fills, or is the toddlers' free play. */
export function hasFreeTime(party: Party, role: Role, minutes: number): boolean {
  const [, , leisurely] = lengthsFor(party)[role];
  return (role === 'play' && isToddlerParty(party)) || toMark(minutes) > leisurely;
}
