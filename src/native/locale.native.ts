import { getCalendars, getLocales } from 'expo-localization';

import type { Whereabouts } from './locale';

export function whereabouts(): Whereabouts {
  return getLocales()[0];
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock !== false;
}
