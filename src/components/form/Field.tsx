import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLine } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useReveal } from '@/components/Scroller';
import { Text } from '@/components/Text';
import { useLargeText } from '@/theme/lettering';
import { size, space } from '@/theme/metrics';

import type { FieldError } from './useForm';

export function ErrorLine({ error }: { error: FieldError }): ReactElement {
  const line = useRef<View>(null);
  const reveal = useEffectEvent(useReveal());

  useEffect(() => {
    if (error.first && line.current) reveal(line.current);
  }, [error]);

  return (
    <View ref={line} role="alert" collapsable={false} style={styles.error}>
      <Icon name="warning" size={16} tone="danger" />
      <Text variant="small" tone="danger" style={styles.message}>
        {error.message}
      </Text>
    </View>
  );
}

export type Labelled = {
  label: string;
  hint?: string;
  error?: FieldError;
  /** Puts the control under the label, where it has the whole width. */
  stacked?: boolean;
};

/** A card's line for one control. It owns the label, the hint and the error. */
export function Field({
  label,
  hint,
  error,
  stacked,
  children,
}: Labelled & { children: ReactNode }): ReactElement {
  const below = useLargeText() || stacked;
  return (
    <CardLine style={styles.field}>
      <View style={below ? styles.stack : styles.line}>
        <View style={!below && styles.words}>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="small" tone="soft">
              {hint}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {error && <ErrorLine error={error} />}
    </CardLine>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: size.row, justifyContent: 'center', paddingVertical: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  stack: { paddingTop: space.sm, gap: space.xs },
  words: { flex: 1, minWidth: '30%' },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  message: { flex: 1 },
});
