import { type Href, router } from 'expo-router';

import { goHome } from './routes';

/** Opens a screen with Home one step back, when the screens that led here are finished with. */
export function openFromHome(route: Href): void {
  goHome();
  router.push(route);
}
