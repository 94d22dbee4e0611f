import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { isInDock } from '@/blocks/routes';
import { useColours } from '@/theme/colours';

type Route = { name: string; params?: { tool?: string } };

/** The dock's screens swap in place, as tabs do. */
function swapsInPlace({ name, params }: Route): boolean {
  return name === 'party/[id]/index' || isInDock(params?.tool);
}

export function Screens(): ReactElement {
  const { page } = useColours();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: page },
        animation: swapsInPlace(route) ? 'none' : 'default',
      })}
    />
  );
}
