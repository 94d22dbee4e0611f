import { bagCount, bagTotals } from '@/domain/bags/cost';
import { leftToSpend } from '@/domain/budget/totals';
import { type Day, formatDay } from '@/domain/calendar';
import { cakePortions } from '@/domain/food/quantities';
import type { Formats } from '@/domain/formats';
import { childrenToCheck } from '@/domain/guests/headcount';
import { attending } from '@/domain/guests/presence';
import { chosenIdeas, chosenOn, type Shelf, shelfFor, shotProgress } from '@/domain/ideas/shelves';
import { forParty } from '@/domain/ideas/suitability';
import { LIMITS } from '@/domain/limits';
import { countOf, sumOf } from '@/domain/lists';
import { artOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import { capacityWarning } from '@/domain/party/capacity';
import { timeAt, VENUE_LABELS } from '@/domain/party/describe';
import { daysLeftLabel } from '@/domain/party/timing';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import type { Task } from '@/domain/records/task';
import { shoppingList } from '@/domain/shopping/list';
import { leadEntertainer } from '@/domain/suppliers/kinds';
import { capitalised, counted } from '@/domain/words';

export const TOOL_GROUPS = [
  'Plan',
  'Guests',
  'Food',
  'Fun',
  'Bags',
  'Budget',
  'Look',
  'Extras',
] as const;
export type ToolGroup = (typeof TOOL_GROUPS)[number];

type Status = (
  plan: Plan,
  context: { pack: Pack; today: Day; onTheDay: boolean; formats: Formats },
) => string;

type Tool = {
  name: string;
  group: ToolGroup;
  /** Without one, the tool shows the party's own picture. */
  art: string | undefined;
  /** A few live words for its tile. */
  status: Status;
  offered?: (party: Party) => boolean;
};

function tool(name: string, group: ToolGroup, art: string | undefined, status: Status): Tool {
  return { name, group, art, status };
}

function outOf<Item>(
  items: readonly Item[],
  done: (item: Item) => boolean,
  whenNone: string,
): string {
  return items.length > 0 ? `${countOf(items, done)} of ${items.length}` : whenNone;
}

function ideasOn(shelf: Shelf): Status {
  return (plan, { pack }) => {
    const chosen = chosenOn(plan, pack, shelf).length;
    return chosen
      ? `${chosen} chosen`
      : counted(
          sumOf(shelfFor(plan, pack, shelf), ({ ideas }) => ideas.length),
          'idea',
        );
  };
}

/** Every tool, by the last part of its route, in the Hub's order. */
export const TOOLS = {
  overview: tool('Overview', 'Plan', '1f388', ({ party }, { today, onTheDay }) => {
    if (party.status === 'archived') return 'Archived';
    return onTheDay ? 'Today' : daysLeftLabel(party, today);
  }),
  'theme-pack': tool(
    'Theme pack',
    'Plan',
    undefined,
    (plan, { pack }) => `${chosenIdeas(plan, pack).length} chosen`,
  ),
  checklist: tool('Checklist', 'Plan', '1f4cb', ({ tasks }) =>
    outOf(tasks, (task) => task.done, 'No tasks'),
  ),
  'run-sheet': tool(
    'Run sheet',
    'Plan',
    '23f0',
    ({ party, runSteps }, { formats }) =>
      `From ${timeAt(party, runSteps[0]?.offsetMin ?? 0, formats.time)}`,
  ),
  'party-day': tool('Party day', 'Plan', '1f389', ({ party }, { onTheDay }) =>
    onTheDay ? 'Today' : formatDay(party.date),
  ),
  reflect: tool('Reflect', 'Plan', '2b50', ({ party, reflections: [reflection] }, { today }) => {
    if (reflection?.rating) return counted(reflection.rating, 'star');
    if (party.status === 'archived') return 'Not rated';
    return today > party.date ? 'How did it go?' : 'After the day';
  }),

  guests: tool('Guests', 'Guests', '1f973', ({ guests }) =>
    outOf(guests, (guest) => guest.rsvp === 'yes', 'None yet'),
  ),
  invite: tool('Invite', 'Guests', '1f48c', ({ party }) =>
    party.venueName ? 'Ready to send' : 'Add an address',
  ),
  'thank-yous': tool('Thank-yous', 'Guests', '1f381', ({ guests }) =>
    outOf(attending(guests), (guest) => guest.thankYouSent, 'None yet'),
  ),

  'food-planner': tool(
    'Food planner',
    'Food',
    '1f96a',
    ({ foodLines }) => `${foodLines.length} on the menu`,
  ),
  'food-ideas': tool('Food ideas', 'Food', '1f355', ideasOn('food-ideas')),
  cake: tool('Cake', 'Food', '1f382', ({ party }) => counted(cakePortions(party), 'portion')),
  'allergy-sheet': tool('Allergy sheet', 'Food', '1fa7a', ({ guests }) => {
    const children = childrenToCheck(guests).length;
    return children ? `${children} to check for` : 'None noted';
  }),

  games: tool('Games', 'Fun', '1f3b2', ideasOn('games')),
  crafts: tool('Crafts', 'Fun', '2702-fe0f', ideasOn('crafts')),
  buzzer: tool('Buzzer', 'Fun', '1f6ce-fe0f', ({ scoreboards: [board] }) =>
    board ? counted(board.teams.length, 'team') : 'Sounds and scores',
  ),
  music: tool('Music', 'Fun', '1f3b8', ideasOn('music')),

  'party-bags': tool('Party bags', 'Bags', '1f6cd-fe0f', ({ party, bagItems }, { formats }) =>
    bagItems.length
      ? `${formats.money(bagTotals(bagItems, bagCount(party)).perBag)} a bag`
      : 'Empty',
  ),
  'bag-ideas': tool('Bag ideas', 'Bags', '1f4a1', ({ party }, { pack }) =>
    counted(forParty(party, pack.bagIdeas).length, 'idea'),
  ),

  budget: tool('Budget', 'Budget', '1f4b0', (plan, { formats }) => {
    const left = leftToSpend(plan);
    return `${formats.money(Math.abs(left))} ${left < 0 ? 'over' : 'left'}`;
  }),
  'shopping-list': tool('Shopping list', 'Budget', '1f6d2', (plan, { pack }) => {
    const { bought, count } = shoppingList(plan, pack);
    return `${bought} of ${count}`;
  }),
  suppliers: tool('Suppliers', 'Budget', '1f4c7', ({ suppliers }) =>
    suppliers.length ? counted(suppliers.length, 'contact') : 'None yet',
  ),

  costumes: tool('Costumes', 'Look', '1f455', ideasOn('costumes')),
  decorations: tool('Decorations', 'Look', '1f38a', ideasOn('decorations')),
  printables: tool('Printables', 'Look', '1f5a8-fe0f', () => 'Ready to print'),
  'shot-list': tool('Shot list', 'Look', '1f4f8', (plan, { pack }) => {
    const { done, total } = shotProgress(plan, pack);
    return `${done} of ${total}`;
  }),

  entertainer: tool('Entertainer', 'Extras', '1f3a9', ({ suppliers }) =>
    capitalised(leadEntertainer(suppliers)?.status ?? 'not booked'),
  ),
  'venue-advisor': tool('Venue advisor', 'Extras', '1f3e0', ({ party }) =>
    capacityWarning(party.venueType, party.guestCount)
      ? 'A squeeze'
      : `${VENUE_LABELS[party.venueType]} tips`,
  ),
  'weather-plan': {
    ...tool('Weather plan', 'Extras', '1f326-fe0f', ({ party }) =>
      party.backupVenue ? 'Backup ready' : 'No backup yet',
    ),
    offered: (party) => party.venueType === 'outdoor',
  },
  photos: tool(
    'Photos',
    'Extras',
    '1f5bc-fe0f',
    ({ photos }) => `${photos.length}/${LIMITS.photos}`,
  ),
} satisfies Record<string, Tool>;

export type ToolId = keyof typeof TOOLS;

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];

export function toolsOffered(party: Party): ToolId[] {
  return TOOL_IDS.filter((id) => TOOLS[id].offered?.(party) ?? true);
}

export function toolArt(id: ToolId, party: Party): string {
  return TOOLS[id].art ?? artOf(party)[0];
}

export function toolOfTask(task: Task): ToolId | undefined {
  return TOOL_IDS.find((id) => id === task.tool);
}
