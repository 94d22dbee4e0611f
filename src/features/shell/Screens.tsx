import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { isInDock } from '@/blocks/party/Dock';
import { PartyScope } from '@/blocks/party/PartyScope';
import { useColours } from '@/theme/colours';

const INSIDE_PARTY = 'party/[id]/';

type Scene = { route: { name: string; params?: { id?: string } }; children: ReactElement };

function withParty({ route, children }: Scene): ReactElement {
  if (!route.name.startsWith(INSIDE_PARTY)) return children;
  const id = route.params?.id ?? '';
  return (
    <PartyScope key={id} id={id}>
      {children}
    </PartyScope>
  );
}

export function Screens(): ReactElement {
  const { page } = useColours();
  return (
    <Stack
      screenLayout={withParty}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: page },
        // The dock's screens swap in place, as tabs do.
        animation: isInDock(route.name.slice(INSIDE_PARTY.length)) ? 'none' : 'default',
      })}
    />
  );
}
