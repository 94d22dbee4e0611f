import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFound } from '@/blocks/NotFound';
import { PartyScope } from '@/blocks/party/PartyScope';
import { TOOL_IDS } from '@/domain/tools/tools';
import { HubScreen } from '@/features/hub/HubScreen';
import { EditPartyScreen } from '@/features/setup/EditPartyScreen';

import { TOOL_SCREENS } from './toolScreens';

export function PartyHub(): ReactElement {
  return (
    <PartyScope>
      <HubScreen />
    </PartyScope>
  );
}

export function PartyEdit(): ReactElement {
  return (
    <PartyScope>
      <EditPartyScreen />
    </PartyScope>
  );
}

export function PartyTool(): ReactElement {
  const params = useLocalSearchParams<{ tool: string }>();
  const tool = TOOL_IDS.find((id) => id === params.tool);
  if (!tool) return <NotFound />;

  const ToolScreen = TOOL_SCREENS[tool];
  return (
    <PartyScope>
      <ToolScreen />
    </PartyScope>
  );
}
