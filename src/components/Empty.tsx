import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { Art } from './Art';
import { type Action, Button } from './Button';
import { Text } from './Text';

type Props = { art: string; title: string; message: string; action?: Action };

/** A screen with nothing to show yet: a picture, one sentence and one action. */
export function Empty({ art, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <Art code={art} size={112} />
      <Text level={2} variant="title" centred>
        {title}
      </Text>
      <Text tone="soft" centred style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: space.md },
});
