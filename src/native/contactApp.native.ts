import { openURL } from 'expo-linking';

import type { Handover } from './contactApp.types';

export function openContactApp(href: string): Promise<Handover> {
  return openURL(href).then(
    () => 'opened',
    () => 'refused',
  );
}
