import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardLine } from '@/components/Card';
import { Initial } from '@/components/Initial';
import { Text } from '@/components/Text';
import { space } from '@/theme/metrics';

/** Numbered steps, large enough to read aloud. */
export function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Card>
      {steps.map((step, index) => (
        <CardLine key={step} style={styles.step}>
          <Initial of={index + 1} />
          <Text variant="large" style={styles.words}>
            {step}
          </Text>
        </CardLine>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, alignSelf: 'center' },
});
