import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { Waiting } from './Waiting';

type Rest = typeof import('./beyondHome');

const useRest = create<{ rest?: Rest; failed?: boolean }>(() => ({}));

/** Loads the rest of the app. Resolves to nothing if it could not be fetched. */
export async function loadTheRest(): Promise<Rest | undefined> {
  useRest.setState({ failed: false });
  const rest = await import('./beyondHome').catch((error) => void console.error(error));
  useRest.setState({ rest, failed: !rest });
  return rest;
}

// `React.lazy` would suspend at each first opening, and hold the screen back for 300 ms.
function later(name: Exclude<keyof Rest, 'recoverPhotos'>): ComponentType {
  return function Later(): ReactElement {
    const { rest, failed } = useRest();
    useEffect(() => {
      if (!useRest.getState().rest) void loadTheRest();
    }, []);
    const Loaded = rest?.[name];
    return Loaded ? <Loaded /> : <Waiting failed={failed} />;
  };
}

export const ArchiveRoute = later('ArchiveScreen');
export const EditRoute = later('PartyEdit');
export const HubRoute = later('PartyHub');
export const NewPartyRoute = later('NewPartyScreen');
export const ProRoute = later('ProScreen');
export const SettingsRoute = later('SettingsScreen');
export const ToolRoute = later('PartyTool');
