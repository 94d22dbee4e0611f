import { themeOf } from '@/domain/packs/catalogue';
import type { Craft, Game } from '@/domain/packs/schema';
import type { Venue } from '@/domain/packs/vocabulary';
import { youngestAge } from '@/domain/party/ages';
import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';
import type { RunStep } from '@/domain/records/runStep';
import { capitalised, dotted, listed, spelled } from '@/domain/words';

import { hasShortCraft, hourAt, isOlderParty, isToddlerParty, SHORT_CRAFT_MINUTES } from './hours';
import type { Role } from './layout';
import { mealAt, mealsDuring } from './mealWording';

type Wording = Pick<RunStep, 'title' | 'notes' | 'art' | 'ideaId' | 'hasMeal'>;

/** What a step's words depend on. */
type Scene = {
  party: Party;
  roles: readonly Role[];
  offsetMin: number;
  minutes: number;
  isFree: boolean;
  mealOffset: number;
  eatsAtCraft: boolean;
  craft?: Pick<Craft, 'id' | 'title' | 'art' | 'mess'>;
  game?: Game;
  /** What the parent chose that has no step of its own. */
  spares: readonly (Game | Craft)[];
};

function say(title: string, art: string, notes = ''): Wording {
  return { title, art, notes };
}

const DECORATE: Record<Venue, Wording> = {
  home: say('Clear a space and decorate', '1f388', 'Put breakables and pets out of the way'),
  hall: say('Load up and decorate', '1f388', 'Take tape, bin bags and a cake knife'),
  outdoor: say('Load up and set up your spot', '1f333', 'Check the ground and mark the edges'),
};

const LAY_OUT: Record<Venue, Wording> = {
  home: say('Lay out the food', '1f96a', 'Leave chilled food in the fridge'),
  hall: say('Lay out the food', '1f96a', 'Keep it covered and cool'),
  outdoor: say('Set out the picnic', '1f96a', 'Keep the food in cool bags for now'),
};

const PICKUP_NOTES: Record<Venue, string> = {
  home: 'See each child off with their adult',
  hall: 'See each child off, then sweep up',
  outdoor: 'Count heads, then take the litter home',
};

const MESS_NOTES: Record<Craft['mess'], string> = {
  low: 'Put a name on each one to take home',
  medium: 'Cover the table and name each one',
  high: 'Sleeves up, with wipes close by',
};

function arrival(scene: Scene): Wording {
  const { party, isFree } = scene;
  if (isFree) return freeTime(scene, 'Guests arrive');
  const greet = (notes: string): Wording => say('Guests arrive', '1f44b', notes);
  if (isOvernight(party)) return greet("Pick beds and check parents' numbers");
  if (party.venueType === 'outdoor') return greet('Show everyone how far they can go');
  if (isToddlerParty(party)) return greet('Toys out while everyone settles');
  return greet(isOlderParty(party) ? 'Music on and drinks out' : 'Placemats to colour');
}

function crafting({ party, craft, eatsAtCraft, minutes }: Scene): Wording {
  const step = {
    ...say(craft?.title ?? themeOf(party).craftName, craft?.art ?? '1f3a8'),
    ...(craft && { ideaId: craft.id }),
  };
  if (eatsAtCraft) return { ...step, notes: 'Serve the food during the craft', hasMeal: true };
  return hasShortCraft(party) && minutes <= SHORT_CRAFT_MINUTES
    ? { ...step, notes: `Kept short for ${spelled(party.childAge)}-year-olds` }
    : { ...step, notes: craft ? MESS_NOTES[craft.mess] : '' };
}

function freeTimeNotes({ party, offsetMin, minutes }: Scene): string {
  const endHour = hourAt(party, offsetMin + minutes);
  if (endHour < 7 || endHour > 22) return 'Keep it quiet, with somewhere to rest';
  if (isToddlerParty(party)) {
    return minutes > 120 ? 'Toys out, and a quiet spot for naps' : 'Big toys out, adults close by';
  }
  if (party.venueType === 'outdoor') return 'Ball games, with an adult watching';
  return isOlderParty(party)
    ? 'Music, photos and time to chat'
    : 'Toys, music and a drink of water';
}

function freeTime(scene: Scene, opener?: string, closers: readonly string[] = []): Wording {
  const { party, offsetMin, minutes, mealOffset } = scene;
  const meals = mealsDuring(party, offsetMin, offsetMin + minutes, mealOffset);
  const parts = listed([isToddlerParty(party) ? 'free play' : 'free time', ...meals, ...closers]);
  const indoorArt = isOlderParty(party) ? '1f3a7' : '1f9f8';
  return {
    title: opener ? `${opener}, then ${parts}` : capitalised(parts),
    art: party.venueType === 'outdoor' ? '26bd' : indoorArt,
    notes: freeTimeNotes(scene),
    ...(meals.length > 0 && { hasMeal: true }),
  };
}

/** `classic` stands in when the pack has no game left that suits the party. */
function playing(scene: Scene, classic: Wording): Wording {
  const { game, isFree, minutes } = scene;
  if (!game) return isFree ? freeTime(scene) : classic;
  const notes = game.minutes > minutes ? 'Just one quick round' : classic.notes;
  return {
    ...(isFree ? freeTime(scene, game.title) : { title: game.title, notes }),
    art: game.art,
    ideaId: game.id,
  };
}

function eating({ party, roles, mealOffset, eatsAtCraft }: Scene): Wording {
  const { title, art } = mealAt(party, mealOffset);
  const hasCake = !roles.includes('cake');
  if (eatsAtCraft) {
    const finish = hasCake ? 'Finish eating, then cake' : 'Finish eating';
    return say(finish, art, 'Clear a space for the cake');
  }
  const notes =
    youngestAge(party) < 5 ? 'All sitting down, with an adult watching' : 'Wash hands first';
  return { ...say(hasCake ? `${title} and cake` : title, art, notes), hasMeal: true };
}

function film({ minutes, game }: Scene): Wording {
  const watching = minutes < 90 ? 'pyjamas and a short film' : 'pyjamas and a film';
  const title = game ? `${game.title}, then ${watching}` : capitalised(watching);
  return {
    ...say(title, '1f3ac', 'Brush teeth when the credits roll'),
    ...(game && { ideaId: game.id }),
  };
}

function breakfast({ roles, minutes }: Scene): Wording {
  const isLast = !roles.includes('bags');
  const title = isLast && minutes > 45 ? 'Breakfast and packing up' : 'Breakfast';
  const notes = isLast ? 'Hand out the party bags at the end' : 'Let the sleepy ones wake slowly';
  return { ...say(title, '1f95e', notes), hasMeal: true };
}

const WORDINGS: Record<Role, (scene: Scene) => Wording> = {
  decorate: ({ party }) => DECORATE[party.venueType],
  'lay-out': ({ party }) => {
    if (!isOvernight(party)) return LAY_OUT[party.venueType];
    return party.venueType === 'outdoor'
      ? say('Pitch tents and prepare dinner', '26fa', 'Put a torch in every tent')
      : say('Make beds and prepare dinner', '1f6cf-fe0f', 'Leave a clear path to the toilet');
  },
  dress: ({ party }) =>
    say(
      isOlderParty(party) ? 'Get changed' : 'Get into costume',
      '1f455',
      'Take photos before the guests come',
    ),
  arrive: arrival,
  craft: crafting,
  game: (scene) =>
    playing(
      scene,
      isToddlerParty(scene.party) ? say('Action songs', '1f3b6') : say('Dance-off', '1f57a'),
    ),
  play: (scene) =>
    playing(
      scene,
      isOlderParty(scene.party) ? say('Charades', '1f3ad') : say('Musical statues', '1f3b5'),
    ),
  meal: eating,
  cake: ({ party }) =>
    say(
      'Cake and singing',
      '1f382',
      party.venueType === 'outdoor'
        ? 'Light the candles out of the wind'
        : 'One adult on candles, one on photos',
    ),
  calm: (scene) =>
    playing(scene, {
      ...(scene.party.childAge <= 6
        ? say('Story time', '1f4d6')
        : say('Twenty questions', '1f914')),
      notes: 'Something quiet after the food',
    }),
  film,
  sleep: () => say('Lights out', '1f319', 'Show them where to find you at night'),
  breakfast,
  bags: (scene) =>
    scene.isFree
      ? freeTime(scene, undefined, ['party bags'])
      : say('Party bags', '1f6cd-fe0f', 'Gather coats and crafts to take home'),
  pickup: ({ party }) =>
    say(
      'Pickup',
      '1f697',
      isToddlerParty(party) ? 'Check for stray cups and comforters' : PICKUP_NOTES[party.venueType],
    ),
};

export function wordingFor(role: Role, scene: Scene): Wording {
  const wording = WORDINGS[role](scene);
  const spares = listed(scene.spares.map(({ title }) => title));
  return { ...wording, notes: dotted(wording.notes, spares && `If there is time: ${spares}`) };
}
