import { LIMITS } from '@/domain/limits';
import type { ContentItem } from '@/domain/packs/schema';
import type { Venue } from '@/domain/packs/vocabulary';

type Topic = 'Capacity' | 'Layout' | 'Catering';

function tip(key: string, art: string, title: string, body: string): ContentItem {
  return { id: `venue-${key}`, title, body, art, ageMin: 1, ageMax: LIMITS.age };
}

/** Advice for a party of any theme. The keys are stored, so never change. */
export const COMMON_TIPS: Record<Venue, Record<Topic, ContentItem[]>> = {
  home: {
    Capacity: [
      tip(
        'home-room',
        '1f4cf',
        'Pace out the main room',
        'Allow a big stride each way for every child. If that will not fit, play in two teams that take turns.',
      ),
      tip(
        'home-parents',
        '1f44b',
        'Ask which parents are staying',
        'Each one takes the room of two children. Say on the invitation whether to stay or drop off.',
      ),
      tip(
        'home-overflow',
        '1f3e1',
        'Keep a second space in hand',
        'A garden or a cleared kitchen can take half the group when the main room gets loud.',
      ),
    ],
    Layout: [
      tip(
        'home-furniture',
        '1f6cb-fe0f',
        'Push the furniture back',
        'Sofas along the walls become seats. Carry out the coffee table and anything that you would hate to see broken.',
      ),
      tip(
        'home-doors',
        '1f6aa',
        'Close off the rest of the house',
        'Put a sign on the toilet, lock medicines and cleaning things away, and give pets a room of their own.',
      ),
      tip(
        'home-hallway',
        '1f9e5',
        'Make the hallway the cloakroom',
        'Coats and presents stop here on the way in. Party bags wait here, out of reach, for the way out.',
      ),
      tip(
        'home-quiet',
        '1f9f8',
        'Leave a quiet corner',
        'A few cushions and books, in sight of the games, let a child take a break without leaving.',
      ),
    ],
    Catering: [
      tip(
        'home-cold',
        '1f96a',
        'Serve what can be made ahead',
        'Plate it up in the morning and keep it covered in the fridge. One hot dish is plenty for one oven.',
      ),
      tip(
        'home-picnic',
        '1f9fa',
        'Short of chairs? Have a picnic',
        'A wipeable cloth on the floor seats everyone, and shakes out afterwards.',
      ),
      tip(
        'home-drinks',
        '1f9c3',
        'Keep drinks at the table',
        'Write a name on each cup and fill it halfway. Tea and coffee stay at the back of the worktop.',
      ),
    ],
  },
  hall: {
    Capacity: [
      tip(
        'hall-limit',
        '1f4dc',
        "Ask for the hall's own limit",
        'It counts everyone, so add parents, siblings and the entertainer. Ask about candles and bouncy castles too.',
      ),
      tip(
        'hall-time',
        '23f0',
        'Book time on either side',
        'Allow at least 30 minutes before and after. Ask when you get the keys, and check that against your run sheet.',
      ),
      tip(
        'hall-chairs',
        '1fa91',
        'Count the tables and chairs',
        'A long trestle table seats about eight children. Find out where they are kept, and who puts them away.',
      ),
    ],
    Layout: [
      tip(
        'hall-ends',
        '1f3a8',
        'Play at one end, eat at the other',
        'A row of chairs between the two keeps runners off the tables, and makes a big hall feel full.',
      ),
      tip(
        'hall-door',
        '1f6aa',
        'Use one door, and watch it',
        'Give one adult the register and the way in. Leave every fire exit clear and unlocked.',
      ),
      tip(
        'hall-music',
        '1f50c',
        'Set the music up by a socket',
        'Tape the lead along the wall, and point the speaker away from the quiet corner.',
      ),
      tip(
        'hall-toilets',
        '1f6bb',
        'Walk the way to the toilets',
        'If it passes an outside door or another group, have an adult wait in the corridor.',
      ),
    ],
    Catering: [
      tip(
        'hall-kitchen',
        '1f373',
        'See the kitchen first',
        'Check that the fridge, oven and kettle come with the hire. Bring a cake knife and tea towels anyway.',
      ),
      tip(
        'hall-boxes',
        '1f371',
        'Pack a box for each child',
        'Named boxes stack in the car, are handed out in a minute and keep free-from meals apart.',
      ),
      tip(
        'hall-tea',
        '2615',
        'Serve hot drinks from the hatch',
        'Keep the urn in the kitchen and the children out of it. Seat the adults away from the games.',
      ),
      tip(
        'hall-rubbish',
        '1f5d1-fe0f',
        'Expect to take the rubbish home',
        'Many halls have no bin for hirers. Bring strong bags, and roll the scraps up in the tablecloth.',
      ),
    ],
  },
  outdoor: {
    Capacity: [
      tip(
        'outdoor-permit',
        '1f4dc',
        'Ask before you invite',
        'Some parks need a permit for a big group, a gazebo or music. Visit at the same time of week to see how busy it is.',
      ),
      tip(
        'outdoor-count',
        '1f440',
        'Count heads at every change',
        'Give each adult a few children to follow. Matching stickers or hats pick yours out from the crowd.',
      ),
      tip(
        'outdoor-toilets',
        '1f6bb',
        'Stay near the toilets',
        'Check that they will be open. Each trip takes an adult away, so have one to spare.',
      ),
    ],
    Layout: [
      tip(
        'outdoor-edges',
        '1f6a9',
        'Mark the edges',
        'Set flags or cones well away from water, roads and car parks, and show every child where they are.',
      ),
      tip(
        'outdoor-base',
        '26f1-fe0f',
        'Make a base in the shade',
        'Keep coats, water and the first aid kit where one adult can see everything. Peg down whatever can blow away.',
      ),
      tip(
        'outdoor-ground',
        '1f333',
        'Check the ground first',
        'Look for glass, dog mess, nettles and holes, and save the flattest patch for running games.',
      ),
      tip(
        'outdoor-meeting',
        '1f4cd',
        'Be easy to find',
        'Tell parents which gate to use, and hang bunting that can be seen from it. Hand over at the same spot.',
      ),
    ],
    Catering: [
      tip(
        'outdoor-cool',
        '1f9ca',
        'Keep it cold until it is served',
        'Pack cool boxes with ice blocks and leave them shut in the shade. Bring out a little at a time.',
      ),
      tip(
        'outdoor-water',
        '1f4a7',
        'Carry more water than you think',
        'Allow half a litre a child, and more in the heat. Stop for a drink between games.',
      ),
      tip(
        'outdoor-hands',
        '1f9fc',
        'Wash hands before the picnic',
        'A big bottle of water, soap and a towel make a sink. Everyone then sits down to eat.',
      ),
      tip(
        'outdoor-cake',
        '1f9c1',
        'Choose a cake that travels',
        'Cupcakes or a tray bake cope better than fresh cream. Use the lid of the tin to shelter the candles.',
      ),
    ],
  },
};
