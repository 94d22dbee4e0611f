import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Text } from './Text';

/** A washed disc with the first character of a name, or a step's number. */
export function Initial({ of }: { of: string | number }): ReactElement {
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="heading" tone="accent">
        {typeof of === 'number' ? of : /[\p{L}\d]/u.exec(of)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colours.wash,
  },
}));
