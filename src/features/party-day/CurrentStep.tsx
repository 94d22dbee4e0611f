import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePack, usePlan } from '@/blocks/party/context';
import { Button, RoundButton } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Craft, Game } from '@/domain/packs/schema';
import { bagLine, dietaryLine } from '@/domain/partyDay/register';
import type { LiveStep } from '@/domain/partyDay/timetable';
import { ideaOfStep } from '@/domain/runSheet/describe';
import { stageOf } from '@/domain/runSheet/steps';
import { space } from '@/theme/metrics';

import { Collection } from './interludes';
import { Spotlight, useSpareHeight } from './Spotlight';
import { TimeLeft } from './TimeLeft';

const LARGE_RULES_HEIGHT = 160;

type OnRules = (idea: Game | Craft) => void;

/** The rules one at a time, for reading aloud with the countdown still in sight. */
function Rules({ idea, onRules }: { idea: Game | Craft; onRules: OnRules }): ReactElement {
  const [shown, setShown] = useState(0);
  const tall = useSpareHeight() >= LARGE_RULES_HEIGHT;
  const total = idea.steps.length;
  const turn = (by: number): void => setShown((shown + by + total) % total);

  return (
    <View style={styles.rules}>
      <View aria-live="polite" style={styles.pile}>
        {idea.steps.map((rule, index) => (
          <Text
            key={rule}
            variant={tall ? 'large' : 'body'}
            centred
            aria-hidden={index !== shown}
            style={[styles.rule, index !== shown && styles.unseen]}
          >
            <Text variant="strong" tone="accent">{`${index + 1} of ${total}  `}</Text>
            {rule}
          </Text>
        ))}
      </View>
      <View style={styles.pager}>
        <RoundButton
          kind="quiet"
          icon="back"
          label="Earlier instruction"
          onPress={() => turn(-1)}
        />
        <View style={styles.all}>
          <Button
            kind="quiet"
            compact
            label={'energy' in idea ? 'How to play' : 'How to make it'}
            onPress={() => onRules(idea)}
          />
        </View>
        <RoundButton
          kind="quiet"
          icon="forward"
          label="Later instruction"
          onPress={() => turn(1)}
        />
      </View>
    </View>
  );
}

export function CurrentStep({ live, onRules }: { live: LiveStep; onRules: OnRules }): ReactElement {
  const { step, from, to } = live;
  const plan = usePlan();
  const idea = ideaOfStep(usePack(), step);
  const dietary = dietaryLine(plan.guests, step) ?? bagLine(plan, step);

  return (
    <Spotlight art={step.art} kicker="Now" title={step.title}>
      <TimeLeft from={from} to={to} />
      {step.notes ? (
        <Text variant={idea ? 'small' : 'large'} tone={idea ? 'soft' : 'ink'} centred>
          {step.notes}
        </Text>
      ) : null}
      {dietary && (
        <Text variant="strong" tone="caution" centred>
          {dietary}
        </Text>
      )}
      {stageOf(step) === 'pickup' && <Collection />}
      {idea && <Rules key={idea.id} idea={idea} onRules={onRules} />}
    </Spotlight>
  );
}

const styles = StyleSheet.create({
  rules: { marginBottom: -space.sm },
  // The rules lie on top of each other, so that the arrows stay put whichever is the longest.
  pile: { flexDirection: 'row', alignItems: 'center' },
  rule: { width: '100%', marginRight: '-100%' },
  unseen: { opacity: 0 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  all: { flex: 1 },
});
