import { RSVP_DAYS_AHEAD } from '@/domain/messages/rsvpBy';
import { themeOf } from '@/domain/packs/catalogue';
import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';
import type { ToolId } from '@/domain/tools/tools';
import { supervisionOf } from '@/domain/venue/supervision';

export type TaskTemplate = { key: string; day: number; title: string; tool?: ToolId };

function task(key: string, day: number, title: string, tool?: ToolId): TaskTemplate {
  return { key, day, title, tool };
}

function everyParty(party: Party): TaskTemplate[] {
  const helpers = supervisionOf(party).short
    ? 'Ask other adults to help'
    : 'Agree who helps with what';
  return [
    task('guest-list', -42, 'Write the guest list', 'guests'),
    task('budget', -42, 'Look over the budget', 'budget'),
    task('pack', -35, `Look through the ${themeOf(party).name} pack`, 'theme-pack'),
    task('invite', -28, 'Send the invitations', 'invite'),
    task('fillers', -21, 'Order party bag fillers', 'party-bags'),
    task('helpers', -20, helpers, 'venue-advisor'),
    task('costume', -18, 'Sort out the birthday outfit', 'costumes'),
    task('chase', 1 - RSVP_DAYS_AHEAD[party.venueType], 'Chase missing replies', 'guests'),
    task('cake', -14, 'Order or plan the cake', 'cake'),
    task('decorations', -14, 'Choose the decorations', 'decorations'),
    task('craft', -12, 'Buy what the craft needs', 'crafts'),
    task('menu', -10, 'Plan the menu', 'food-planner'),
    task('allergies', -7, 'Check allergies with parents', 'allergy-sheet'),
    task('shop', -7, 'Buy partyware and food that keeps', 'shopping-list'),
    task('playlist', -5, 'Make the playlist', 'music'),
    task('print', -4, 'Print puzzles and name tags', 'printables'),
    task('run-sheet', -3, 'Go through the run sheet', 'run-sheet'),
    task('bags', -2, 'Fill the party bags', 'party-bags'),
    task('fresh-food', -1, 'Buy the fresh food', 'shopping-list'),
    task('bake', -1, 'Bake or collect the cake', 'cake'),
    task('kit', 0, 'Gather candles, matches, knife and plasters'),
    task('phone', 0, 'Charge your phone for photos', 'shot-list'),
    task('gifts', 1, 'Note who gave which gift', 'thank-yous'),
    task('reflect', 2, 'Jot down what worked', 'reflect'),
    task('thanks', 7, 'Send the thank-yous', 'thank-yous'),
  ];
}

const BY_VENUE: Record<Party['venueType'], TaskTemplate[]> = {
  home: [
    task('home-rooms', -35, 'Decide which rooms to use', 'venue-advisor'),
    task('home-neighbours', -5, 'Let the neighbours know'),
    task('home-clear', -1, 'Clear the floor and put breakables away'),
  ],
  hall: [
    task('hall-book', -42, 'Book the hall', 'suppliers'),
    task('hall-deposit', -25, 'Pay the hall deposit', 'suppliers'),
    task('hall-keys', -3, "Confirm the hall's keys, kitchen and bins", 'suppliers'),
  ],
  outdoor: [
    task('outdoor-spot', -42, 'Pick the spot, and ask if it needs a permit', 'venue-advisor'),
    task('outdoor-backup', -30, 'Line up a wet-weather backup', 'weather-plan'),
    task('outdoor-shelter', -6, 'Borrow rugs, shade and a cool box'),
    task('outdoor-forecast', -2, 'Check the forecast and tell parents', 'weather-plan'),
  ],
};

const TODDLERS = [
  task('naps', -35, 'Check that the time misses naps'),
  task('play', -21, 'Choose some simple play', 'games'),
  task('changing', -1, 'Plan a quiet corner for feeds and nappies'),
];

const CHILDREN = [
  task('entertainer', -35, 'Book an entertainer, if you want one', 'entertainer'),
  task('games', -21, 'Choose the games', 'games'),
];

const OVER_TENS = [
  task('ground-rules', -30, 'Agree the plan and the phone rules together'),
  task('games', -21, 'Choose the games together', 'games'),
];

const OVERNIGHT = [
  task('overnight-kit', -7, 'Ask guests to bring sleeping bags'),
  task('overnight-contacts', -3, "Get each parent's night number and any medicines", 'guests'),
  task('overnight-film', -2, 'Pick a film and check its age rating'),
];

/** The tasks that suit this party's age, venue and length. Their keys are stored, so never change. */
export function templatesFor(party: Party): TaskTemplate[] {
  const older = party.childAge < 10 ? CHILDREN : OVER_TENS;
  return [
    ...BY_VENUE[party.venueType],
    ...everyParty(party),
    ...(party.childAge <= 3 ? TODDLERS : older),
    ...(isOvernight(party) ? OVERNIGHT : []),
  ];
}
