import { formatDay, type TimeFormat } from '@/domain/calendar';
import type { Party } from '@/domain/records/party';

import { arrangements, messageOf } from './wording';

/** What the parent has decided, having seen the forecast. */
export const WEATHER_CALL_LABELS = {
  move: 'Move',
  wet: 'Wet day',
  hot: 'Hot day',
  postpone: 'Postpone',
};

export type WeatherCall = keyof typeof WEATHER_CALL_LABELS;

const PLEASE_CONFIRM = 'Please reply, so that we know you have seen this.';

export function changeOfPlanMessage(
  party: Party,
  call: WeatherCall,
  timeFormat: TimeFormat,
): string {
  const occasion = `${party.childName}'s party`;
  switch (call) {
    case 'move':
      return messageOf(
        `Change of plan! The weather is against us, so ${occasion} is moving. The times stay the same.`,
        arrangements(party, timeFormat, party.backupVenue || 'Indoors (address to follow)'),
        PLEASE_CONFIRM,
      );
    case 'wet':
      return messageOf(
        `There is rain about, but ${occasion} is going ahead!`,
        arrangements(party, timeFormat),
        'Please bring wellies, a raincoat and dry clothes to go home in.',
      );
    case 'hot':
      return messageOf(
        `It looks like a hot one for ${occasion}, and we are going ahead!`,
        arrangements(party, timeFormat),
        'Please put sun cream on before you come, and bring a hat and a water bottle.',
      );
    case 'postpone':
      return messageOf(
        `Change of plan, sorry! The weather is against us, so ${occasion} will not go ahead on ${formatDay(party.date, 'long')}. We will send a new date soon.`,
        PLEASE_CONFIRM,
      );
  }
}
