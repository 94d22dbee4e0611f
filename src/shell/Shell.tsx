import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { Confetti } from '@/components/overlays/Confetti';
import { Overlays } from '@/components/overlays/Overlays';
import { startStore, useStored } from '@/data/appStore';
import { watchPurchases } from '@/data/pro';
import { afterPaint } from '@/native/clock';
import { DeviceRoot } from '@/native/DeviceRoot';
import { loadFaces } from '@/native/fonts';
import { keepForOffline } from '@/native/offline';
import { type Palette, PaletteContext, paletteFor } from '@/theme/colours';

import { loadTheRest } from './later';
import { Screens } from './Screens';
import { StorageAlerts } from './StorageAlerts';

void SplashScreen.preventAutoHideAsync();

export function useDevicePalette(): Palette {
  return paletteFor(useColorScheme() === 'dark' ? 'dark' : 'light');
}

async function finishLaunch(): Promise<void> {
  const rest = await loadTheRest();
  rest?.recoverPhotos();
  keepForOffline();
}

/** The root of the app. The splash screen stays until the store and the fonts are ready. */
export function Shell(): ReactElement | null {
  const palette = useDevicePalette();
  const [lettered, setLettered] = useState(false);
  const ready = useStored((state) => state.ready) && lettered;

  useEffect(() => {
    void loadFaces().then(() => setLettered(true));
    return startStore();
  }, []);

  useEffect(() => {
    if (!ready) return undefined;
    void SplashScreen.hideAsync();
    afterPaint(finishLaunch);
    return watchPurchases();
  }, [ready]);

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  if (!ready) return null;
  return (
    <PaletteContext value={palette}>
      <DeviceRoot>
        <StorageAlerts>
          <Screens />
        </StorageAlerts>
        <Confetti />
        <Overlays />
        <StatusBar />
      </DeviceRoot>
    </PaletteContext>
  );
}
