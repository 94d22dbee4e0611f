import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Art } from '@/components/Art';
import { Button } from '@/components/Button';
import { Garland } from '@/components/Garland';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { size, space } from '@/theme/metrics';

/** Home with no party being planned. `returning` is for a parent who has some in the archive. */
export function Welcome({ returning }: { returning: boolean }): ReactElement {
  const width = Math.min(useWindowDimensions().width, size.column);
  const { top } = useSafeAreaInsets();

  return (
    <Screen
      title="Bunting"
      hero={
        <View style={{ paddingTop: top + space.xs }}>
          <Garland flags={Math.round(width / 48)} width={width} />
        </View>
      }
      footer={
        <>
          <Button
            label={returning ? 'Plan your next party' : 'Plan your first party'}
            onPress={() => router.navigate('/party/new')}
          />
          <View style={styles.promise}>
            <Icon name="lock" size={16} tone="soft" />
            <Text variant="small" tone="soft" style={styles.shrinking}>
              No account. No adverts. No tracking.
            </Text>
          </View>
          <View style={styles.links}>
            <Button
              compact
              kind="quiet"
              label="Archive"
              onPress={() => router.navigate('/archive')}
            />
            <Button
              compact
              kind="quiet"
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          </View>
        </>
      }
    >
      <View style={styles.middle}>
        <View style={styles.scene}>
          <Art code="1f680" size={72} style={styles.rocket} />
          <Art code="1f984" size={72} style={styles.unicorn} />
          <Art code="1f382" size={128} />
          <Art code="1f996" size={64} style={styles.dinosaur} />
          <Art code="1f451" size={60} style={styles.crown} />
        </View>
        <Text level={1} variant="display" centred style={styles.headline}>
          From first idea to last thank-you
        </Text>
        <Text tone="soft" centred style={styles.pitch}>
          Tell Bunting who, when and which theme. It writes the checklist, times the day and prices
          the party bags.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: space.xl,
  },
  scene: {
    width: '100%',
    maxWidth: 320,
    height: 204,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
  },
  rocket: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-14deg' }] },
  unicorn: { position: 'absolute', top: 0, right: 0, transform: [{ rotate: '8deg' }] },
  dinosaur: { position: 'absolute', bottom: 0, left: 0 },
  crown: { position: 'absolute', bottom: 0, right: 0, transform: [{ rotate: '12deg' }] },
  headline: { maxWidth: 300 },
  pitch: { maxWidth: 340 },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.xs,
  },
  shrinking: { flexShrink: 1 },
  links: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
