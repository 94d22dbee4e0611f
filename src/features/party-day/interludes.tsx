import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlan } from '@/blocks/party/context';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { artOf } from '@/domain/packs/catalogue';
import { partyTitle } from '@/domain/party/describe';
import { collectionLine, stillHere } from '@/domain/partyDay/register';
import type { LiveStep } from '@/domain/partyDay/timetable';
import { stageOf } from '@/domain/runSheet/steps';
import { space } from '@/theme/metrics';

import { Spotlight } from './Spotlight';
import { TimeLeft } from './TimeLeft';

/** Before the first step, or ahead of time for the guests or for pickup. */
export function Waiting({ next }: { next: LiveStep }): ReactElement {
  const { party } = usePlan();
  const { until, ...heading } = {
    ready: {
      art: artOf(party)[0],
      kicker: 'The big day',
      title: partyTitle(party),
      until: 'until it is time to get ready',
    },
    party: {
      art: '2615',
      kicker: 'Ahead of time',
      title: 'All ready',
      until: 'until the guests arrive',
    },
    pickup: { art: '1f388', kicker: 'Ahead of time', title: 'Free play', until: 'until pickup' },
  }[stageOf(next.step)];

  return (
    <Spotlight festive {...heading}>
      <TimeLeft to={next.from} />
      <Text variant="large" centred>
        {until}
      </Text>
    </Spotlight>
  );
}

export function Collection(): ReactElement | null {
  const { guests } = usePlan();
  const line = collectionLine(guests);
  if (!line) return null;
  return (
    <Text variant="strong" tone={stillHere(guests).length > 0 ? 'caution' : 'accent'} centred>
      {line}
    </Text>
  );
}

export function Finished({ onReflect }: { onReflect: () => void }): ReactElement {
  return (
    <Spotlight festive art="1f389" kicker="Party over" title="You did it!">
      <View style={styles.farewell}>
        <Text variant="large" centred>
          Put your feet up, then note what worked while it is fresh.
        </Text>
        <Collection />
        <Button icon="star" label="Reflect" onPress={onReflect} />
      </View>
    </Spotlight>
  );
}

const styles = StyleSheet.create({ farewell: { gap: space.lg, marginTop: space.md } });
