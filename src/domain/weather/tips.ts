import { LIMITS } from '@/domain/limits';
import type { ContentItem } from '@/domain/packs/schema';

type Wording = [art: string, title: string, body: string];

/** The keys are stored, so never change. */
function tips(byKey: Record<string, Wording>): ContentItem[] {
  return Object.entries(byKey).map(([key, [art, title, body]]) => ({
    id: `weather-${key}`,
    title,
    body,
    art,
    ageMin: 1,
    ageMax: LIMITS.age,
  }));
}

export const SUNNY_TIPS = tips({
  shade: [
    '26f1-fe0f',
    'Find the shade first',
    'Visit at party time to see where it falls, and put the food and the craft there.',
  ],
  water: [
    '1f4a7',
    'Stop for water',
    'Name a cup for each child, and call everyone in for a drink between games.',
  ],
  'sun-cream': [
    '1f9e2',
    'Hats and sun cream',
    'Ask parents to put cream on at home, and keep a few spare hats by the way in.',
  ],
  'cool-box': [
    '1f9ca',
    'Keep the food cold',
    'Leave it in a cool box until they sit down. Icing and chocolate melt first.',
  ],
  'too-hot': [
    '1f321-fe0f',
    'Watch for too much heat',
    'If one is dizzy, sick or has a headache, cool them down, give water and ring their parent.',
  ],
});

export const WET_TIPS = tips({
  cover: [
    '26fa',
    'Put a roof over the table',
    'Peg and weight a gazebo at every leg. Take it down if the wind gets up.',
  ],
  'dry-box': [
    '1f4e6',
    'Pack paper things in a lidded box',
    'Party bags, prizes, napkins and presents stay in it until they are needed.',
  ],
  towels: [
    '1f9e6',
    'Make a drying-off corner',
    'Old towels, spare socks and a bag for each muddy pair of boots.',
  ],
  'dry-spell': [
    '1f308',
    'Play in the dry spells',
    'Swap the order and eat while it pours. Wet grass is slippery, so walk the races.',
  ],
  thunder: [
    '26c8-fe0f',
    'Go in at the first thunder',
    'Use a building or cars, never trees or a gazebo. Wait 30 minutes after the last rumble.',
  ],
});

export const GUEST_CHECKLIST = tips({
  'tell-outdoors': [
    '1f48c',
    'Say that it is outdoors',
    'With the invitation: mention the backup, and when you will decide.',
  ],
  'tell-numbers': [
    '1f4f1',
    'Get a number for every family',
    'As replies come in: one that will be answered on the day.',
  ],
  'tell-decision': [
    '1f4e3',
    'Decide, and tell everyone',
    'Two days before: check the forecast, then say where to come and what to wear.',
  ],
  'tell-suppliers': [
    '1f3a9',
    'Tell helpers and suppliers',
    'The same day: the entertainer and the cake need the right address too.',
  ],
  'tell-ring': [
    '1f4de',
    'Ring anyone who has not answered',
    'The day before: a message is easy to miss in a busy chat.',
  ],
  'tell-sign': [
    '1faa7',
    'Leave a sign if you move',
    'On the day: put the new place and your number where guests would have met.',
  ],
});
