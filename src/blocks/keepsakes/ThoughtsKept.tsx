import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Card';
import { Text } from '@/components/Text';
import { THOUGHT_LABELS, THOUGHT_NAMES, type Thoughts } from '@/domain/keepsakes/reflection';
import { space } from '@/theme/metrics';

type Props = { thoughts: Thoughts; linesEach?: number };

/** What the parent wrote in Reflect, to read. */
export function ThoughtsKept({ thoughts, linesEach }: Props): ReactElement | null {
  const written = THOUGHT_NAMES.filter((name) => thoughts[name]);
  if (written.length === 0) return null;

  return (
    <Panel style={styles.notes}>
      {written.map((name) => (
        <View key={name}>
          <Text variant="smallStrong" tone="accent">
            {THOUGHT_LABELS[name]}
          </Text>
          <Text numberOfLines={linesEach}>{thoughts[name]}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.md } });
