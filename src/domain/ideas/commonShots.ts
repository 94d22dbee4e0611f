import type { MomentItem } from '@/domain/packs/schema';
import type { Moment } from '@/domain/packs/vocabulary';

function shot(key: string, moment: Moment, art: string, title: string, body: string): MomentItem {
  return { id: `shot-${key}`, title, body, art, moment, ageMin: 1, ageMax: 16 };
}

/** The photographs that every party wants. Their keys are stored, so never change. */
export const COMMON_SHOTS = [
  shot(
    'room',
    'before',
    '1f388',
    'Everything ready',
    'One wide picture from the way in, while it is all still tidy.',
  ),
  shot(
    'cake',
    'before',
    '1f382',
    'The cake, uncut',
    'Move it into daylight and turn the flash off.',
  ),
  shot(
    'portrait',
    'before',
    '1f929',
    'The birthday portrait',
    'Get level with their eyes, before the outfit meets the icing.',
  ),
  shot(
    'welcome',
    'arrival',
    '1f44b',
    'The first hello',
    'Stand behind the guest to catch your child seeing them.',
  ),
  shot(
    'family',
    'arrival',
    '1f970',
    'The family, with you in it',
    'Hand your phone to the first adult who offers to help.',
  ),
  shot(
    'hands',
    'craft',
    '1f3a8',
    'Busy hands',
    'Look straight down on the table. With no faces, it is easy to share.',
  ),
  shot(
    'action',
    'games',
    '1f3c3',
    'In the thick of a game',
    'Hold the shutter down for a burst and keep the best one.',
  ),
  shot(
    'group',
    'food',
    '1f37d-fe0f',
    'Everyone together',
    'They only sit still for food. Ask parents before you share it.',
  ),
  shot(
    'candles',
    'cake',
    '1f56f-fe0f',
    'The big breath',
    'Face your child across the cake, and film the whole song.',
  ),
  shot(
    'after',
    'goodbye',
    '1f634',
    'When the last guest has gone',
    'One tired, happy face among the wrapping paper.',
  ),
];
