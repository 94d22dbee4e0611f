import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colours';
import { space } from '@/theme/metrics';

import { Text } from './Text';

type Props = {
  title: string;
  /** A count or a total, at the end of the label's line. */
  aside?: string | number;
  tone?: Tone;
  children?: ReactNode;
};

export function Section({ title, aside, tone = 'soft', children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.label}>
        <Text level={2} variant="smallStrong" tone={tone} style={styles.title}>
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="smallStrong" tone="soft">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Small print under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="small" tone="soft" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm, gap: space.sm },
  label: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.4 },
  footnote: { paddingHorizontal: space.xs },
});
