import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Icon } from './Icon';
import { useReadOnly } from './readOnly';
import { Tap } from './Tap';

const DISC = 24;

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

export function Tick({ label, checked, onChange }: Props): ReactElement {
  const styles = useStyles();

  if (useReadOnly()) {
    return (
      <View
        accessible
        role="img"
        aria-label={checked ? 'Ticked' : 'Not ticked'}
        style={styles.target}
      >
        <Icon name={checked ? 'check' : 'minus'} size={20} tone={checked ? 'accent' : 'soft'} />
      </View>
    );
  }

  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.disc, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} tone="onAccent" />}
      </View>
    </Tap>
  );
}

const useStyles = paintedStyles((colours) => ({
  // The target is larger than the room that the disc takes in its row.
  target: {
    width: size.touch,
    height: size.touch,
    marginHorizontal: (DISC - size.touch) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: colours.soft,
  },
  checked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
