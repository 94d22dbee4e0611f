import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { goHome } from '@/blocks/routes';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { PaletteContext } from '@/theme/colours';

import { useDevicePalette } from './Shell';

/** Takes the place of a screen that has crashed. */
export function Mishap({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void hideAsync(), []);

  function recover(): void {
    goHome();
    void retry();
  }

  return (
    <PaletteContext value={useDevicePalette()}>
      <Screen compact title="Bunting">
        <Empty
          art="1fa79"
          title="Something went wrong"
          message="Sorry, that screen could not open. Your plans are just as you left them."
          action={{ label: 'Go Home', onPress: recover }}
        />
      </Screen>
    </PaletteContext>
  );
}

/** Each screen has a boundary of its own, so that the way Home outlives its crash. */
export const layoutSettings = { screenErrorBoundary: Mishap };
