import { type Href, router } from 'expo-router';

import type { ToolId } from '@/domain/tools/tools';

/** The core job's five screens, in the dock's order. */
export const BERTHS = ['hub', 'checklist', 'run-sheet', 'guests', 'budget'] as const;
export type Berth = (typeof BERTHS)[number];

export function isInDock(screen: string | undefined): screen is Berth {
  return BERTHS.some((berth) => berth === screen);
}

export function hubRoute(partyId: string): Href {
  return `/party/${partyId}`;
}

export function toolRoute(partyId: string, tool: ToolId): Href {
  return `/party/${partyId}/${tool}`;
}

export function openTool(partyId: string, tool: ToolId): void {
  router.navigate(toolRoute(partyId, tool));
}

/** Goes back, or to `parent` when a reload or a link has left nothing to go back to. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function goHome(): void {
  router.dismissTo('/');
}
