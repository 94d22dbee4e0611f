import type { Handover } from './contactApp.types';

/** A browser never says whether an app took the link. */
export async function openContactApp(href: string): Promise<Handover> {
  window.open(href, '_self');
  return 'unknown';
}
