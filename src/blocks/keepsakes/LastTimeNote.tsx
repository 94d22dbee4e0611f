import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtTile } from '@/components/Art';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/theme/metrics';

const SHORT = { letters: 200, lines: 4 };

/** What the parent meant to change, from the party that this one is reused from. */
export function LastTimeNote({ note }: { note: string | undefined }): ReactElement | null {
  const [unfolded, setUnfolded] = useState(false);
  if (!note) return null;
  const long = note.length > SHORT.letters || note.split('\n').length > SHORT.lines;

  return (
    <Section title="From last time">
      <Panel>
        <View style={styles.note}>
          <ArtTile code="1f4dd" />
          <View style={styles.words}>
            <Text variant="strong">What you wanted to change</Text>
            <Text tone="soft" numberOfLines={long && !unfolded ? SHORT.lines : undefined}>
              {note}
            </Text>
          </View>
        </View>
        {long && (
          <Button
            compact
            kind="secondary"
            label={unfolded ? 'Show less' : 'Show all'}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
