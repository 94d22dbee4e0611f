import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import type { Action } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { notify } from '@/components/overlays/notices';
import { Tag } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { childrenToCheck } from '@/domain/guests/headcount';
import { attending } from '@/domain/guests/presence';
import { slackLine } from '@/domain/partyDay/describe';
import {
  addTime,
  EXTRA_MINUTES,
  extraMinutesFor,
  moveOn,
  startEarly,
} from '@/domain/partyDay/retime';
import type { LiveStep } from '@/domain/partyDay/timetable';
import type { Guest } from '@/domain/records/guest';
import { counted } from '@/domain/words';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type BigButtonProps = Action & {
  primary?: boolean;
  /** Says more than the label to a screen reader, and must include it. */
  name?: string;
  badge?: ReactNode;
};

/** Taller than a usual button, for a parent in a hurry. */
function BigButton({ label, name, icon, primary, badge, onPress }: BigButtonProps): ReactElement {
  const styles = useStyles();
  const roomy = useRoom() >= 380;
  return (
    <Tap aria-label={name} onPress={onPress} style={[styles.button, primary && styles.primary]}>
      {icon && roomy && <Icon name={icon} />}
      <Text variant="heading" tone={primary ? 'onAccent' : 'ink'} centred style={styles.label}>
        {label}
      </Text>
      {badge ? <View>{badge}</View> : null}
    </Tap>
  );
}

export function StartButton(): ReactElement {
  const styles = useStyles();
  const { edit } = useDesk();
  return (
    <View style={styles.pair}>
      <BigButton
        primary
        label="Start getting ready now"
        onPress={() => edit((plan) => startEarly(plan, new Date()), { undo: 'Started early' })}
      />
    </View>
  );
}

type PaceProps = { timetable: readonly LiveStep[]; index: number };

export function PaceButtons({ timetable, index }: PaceProps): ReactElement {
  const styles = useStyles();
  const { edit, formats } = useDesk();
  const extra = extraMinutesFor(timetable, index);

  function lengthen(): void {
    if (extra === 0) {
      notify('No later step has time to give. Move on when you can.', { problem: true });
    } else {
      edit((plan) => addTime(plan, new Date()), { undo: `${counted(extra, 'minute')} added` });
    }
  }

  return (
    <View style={styles.pace}>
      <View style={styles.pair}>
        <BigButton label={`+${EXTRA_MINUTES} min`} onPress={lengthen} />
        <BigButton
          // A new button for each step, so that a double tap moves on once.
          key={index}
          primary
          label={index === timetable.length - 1 ? 'Finish' : 'Next step'}
          onPress={() => edit((plan) => moveOn(plan, new Date()), { undo: 'Moved on' })}
        />
      </View>
      <Text
        variant={extra < EXTRA_MINUTES ? 'smallStrong' : 'small'}
        tone={extra < EXTRA_MINUTES ? 'caution' : 'soft'}
        centred
        aria-live="polite"
      >
        {slackLine(timetable, index, formats.time)}
      </Text>
    </View>
  );
}

type ShortcutProps = { guests: readonly Guest[]; onRegister: () => void };

export function Shortcuts({ guests, onRegister }: ShortcutProps): ReactElement {
  const styles = useStyles();
  const { open } = useDesk();
  const children = attending(guests);
  const dietary = childrenToCheck(guests).length;
  const label = children.length > 0 ? counted(children.length, 'guest') : 'Guests';

  return (
    <View style={styles.pair}>
      <BigButton
        icon="guests"
        label={label}
        name={dietary > 0 ? `${label}, ${dietary} with dietary needs` : undefined}
        badge={dietary > 0 && <Tag tone="caution" icon="warning" label={String(dietary)} onWash />}
        onPress={onRegister}
      />
      <BigButton icon="bell" label="Buzzer" onPress={() => open('buzzer')} />
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  pace: { gap: space.sm },
  pair: { flexDirection: 'row', gap: space.sm },
  button: {
    flex: 1,
    minHeight: size.dock,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    padding: space.xs,
    borderRadius: corner.tile,
    backgroundColor: colours.well,
  },
  primary: { backgroundColor: colours.accent },
  label: { maxWidth: '100%' },
}));
