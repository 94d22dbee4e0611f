import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Berth, BERTHS, hubRoute, openTool, toolRoute } from '@/blocks/routes';
import { Icon, type IconName } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { type ToolId, TOOLS } from '@/domain/tools/tools';
import { corner, lift, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

const ICONS: Record<Berth, IconName> = {
  hub: 'hub',
  checklist: 'checklist',
  'run-sheet': 'clock',
  guests: 'guests',
  budget: 'budget',
};

/** Moving between the dock's screens keeps the Hub one step back. */
export function Dock({ partyId, current }: { partyId: string; current: Berth }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  function leaveFor(tool: ToolId): void {
    const tools =
      navigation.getState()?.routes.filter(({ params }) => params && 'tool' in params) ?? [];
    if (tools.length > 1) router.dismiss(tools.length - 1);
    router.replace(toolRoute(partyId, tool));
  }

  function go(berth: Berth): void {
    if (berth === current) return;
    if (berth === 'hub') router.dismissTo(hubRoute(partyId));
    else if (current === 'hub') openTool(partyId, berth);
    else leaveFor(berth);
  }

  return (
    <View role="tablist" aria-label="Party" style={styles.dock}>
      {BERTHS.map((berth) => (
        <Tap
          key={berth}
          role="tab"
          aria-selected={berth === current}
          onPress={() => go(berth)}
          style={[styles.berth, berth === current && styles.current]}
        >
          <Icon name={ICONS[berth]} tone="onDock" />
          <Text variant="dock" tone="onDock" numberOfLines={1}>
            {berth === 'hub' ? 'Hub' : TOOLS[berth].name}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  dock: {
    height: size.dock,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: corner.round,
    backgroundColor: colours.dock,
    boxShadow: lift,
  },
  berth: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: corner.round,
  },
  current: { backgroundColor: colours.dockActive },
}));
