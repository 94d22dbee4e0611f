import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoredWhileVisible } from '@/blocks/whileVisible';
import { Button, RoundButton } from '@/components/Button';
import { Garland } from '@/components/Garland';
import { useGradually } from '@/components/gradually';
import { Screen } from '@/components/Screen';
import { countOf } from '@/domain/lists';
import { isPast, soonestFirst } from '@/domain/party/order';
import { capitalised, dotted, spelled } from '@/domain/words';
import { useToday } from '@/native/clock';

import { PartyCard } from './PartyCard';
import { Welcome } from './Welcome';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const all = useStoredWhileVisible((state) => state.plans);
  const plans = soonestFirst(
    [...all.values()].filter(({ party }) => party.status === 'planning'),
    today,
  );
  const drawn = useGradually(plans.length, 3);
  if (plans.length === 0) return <Welcome returning={all.size > 0} />;

  const past = countOf(plans, ({ party }) => isPast(party, today));
  const coming = plans.length - past;

  return (
    <Screen
      title="Parties"
      subtitle={capitalised(
        dotted(
          coming > 0 && `${spelled(coming)} coming up`,
          past > 0 && `${spelled(past)} to wrap up`,
        ),
      )}
      leading={
        <View style={styles.mark}>
          <Garland flags={3} width={56} />
        </View>
      }
      actions={
        <>
          <RoundButton icon="archive" label="Archive" onPress={() => router.navigate('/archive')} />
          <RoundButton
            icon="settings"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      footer={<Button icon="add" label="New party" onPress={() => router.navigate('/party/new')} />}
    >
      {plans.slice(0, drawn).map((plan) => (
        <PartyCard key={plan.party.id} plan={plan} today={today} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { justifyContent: 'center' } });
