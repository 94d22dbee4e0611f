import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/Art';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = { name: string; art: string; chosen: boolean; locked?: boolean; onPress: () => void };

/** A theme or a style, as a tile with its picture. */
export function PictureRadio({ name, art, chosen, locked, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      accessibilityHint={locked ? 'Locked. Opens Pro.' : undefined}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Art code={art} size={44} />
      <Text variant="tag" centred>
        {name}
      </Text>
      {(chosen || locked) && (
        <View style={styles.badge}>
          <Icon name={locked ? 'lock' : 'chosen'} size={16} tone="accent" />
        </View>
      )}
    </Tap>
  );
}

const useStyles = paintedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: corner.tile,
    borderWidth: 2,
    borderColor: colours.wash,
    backgroundColor: colours.wash,
  },
  chosen: { borderColor: colours.accent },
  badge: { position: 'absolute', top: 2, right: 2 },
}));
