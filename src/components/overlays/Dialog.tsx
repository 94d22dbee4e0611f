import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Layer } from '@/components/Layer';
import { Text } from '@/components/Text';
import { Moving } from '@/native/Moving';
import { corner, lift, space } from '@/theme/metrics';
import { MOVES } from '@/theme/movement';
import { paintedStyles } from '@/theme/paintedStyles';

import type { OpenQuestion } from './questions';

export function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const styles = useStyles();
  const { title, message, confirm, cancel = 'Cancel', destructive, answer } = question;

  return (
    <Layer label={title} onDismiss={() => answer(false)}>
      <View style={styles.scrim}>
        <Moving move={MOVES.pop} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text level={2} variant="title">
              {title}
            </Text>
            <Text tone="soft" style={styles.message}>
              {message}
            </Text>
            <ButtonRow>
              <Button kind="secondary" label={cancel} onPress={() => answer(false)} />
              <Button
                kind={destructive ? 'danger' : 'primary'}
                label={confirm}
                onPress={() => answer(true)}
              />
            </ButtonRow>
          </ScrollView>
        </Moving>
      </View>
    </Layer>
  );
}

const useStyles = paintedStyles((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: corner.hero,
    backgroundColor: colours.card,
    boxShadow: lift,
  },
  content: { gap: space.sm, padding: space.xl },
  message: { marginBottom: space.md },
}));
