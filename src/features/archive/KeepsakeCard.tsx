import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReuseButton } from '@/blocks/keepsakes/ReuseButton';
import { Stars } from '@/blocks/keepsakes/Stars';
import { ThoughtsKept } from '@/blocks/keepsakes/ThoughtsKept';
import { hubRoute } from '@/blocks/routes';
import { RoundButton } from '@/components/Button';
import { Panel } from '@/components/Card';
import { ArtPair } from '@/components/Hero';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { deleteParty } from '@/data/deletion';
import { formatDay } from '@/domain/calendar';
import { reflectionOf } from '@/domain/keepsakes/reflection';
import { artOf, themeOf } from '@/domain/packs/catalogue';
import { partyTitle } from '@/domain/party/describe';
import type { Plan } from '@/domain/plan';
import { counted, dotted } from '@/domain/words';
import { Accent } from '@/theme/Accent';
import { space } from '@/theme/metrics';

import { Collage } from './Collage';

export function KeepsakeCard({ plan }: { plan: Plan }): ReactElement {
  const { party, photos } = plan;
  const theme = themeOf(party);
  const reflection = reflectionOf(plan);
  const [lead, companion] = artOf(party);
  const roomy = useRoom() >= 360;

  return (
    <Accent theme={theme}>
      <Panel washed style={styles.card}>
        <Tap onPress={() => router.navigate(hubRoute(party.id))} style={styles.face}>
          <Collage photos={photos} />
          <View style={styles.body}>
            <View style={styles.line}>
              <View style={styles.wide}>
                <Text variant="small" tone="soft">
                  {formatDay(party.date, 'withYear')}
                </Text>
                <Text variant="title">{partyTitle(party)}</Text>
                <Text variant="small" tone="soft" style={styles.facts}>
                  {dotted(theme.name, photos.length > 0 && counted(photos.length, 'photo'))}
                </Text>
                {reflection.rating ? <Stars rating={reflection.rating} size={22} /> : null}
              </View>
              <ArtPair
                lead={lead}
                companion={companion}
                size={roomy ? 88 : 56}
                companionAt="bottom"
              />
            </View>
            <ThoughtsKept thoughts={reflection} linesEach={3} />
          </View>
        </Tap>
        <View style={[styles.line, styles.actions]}>
          <View style={styles.wide}>
            <ReuseButton partyId={party.id} />
          </View>
          <RoundButton
            kind="quiet"
            icon="delete"
            label={`Delete ${partyTitle(party)}`}
            onPress={() => deleteParty(party)}
          />
        </View>
      </Panel>
    </Accent>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  face: { outlineOffset: -space.xs },
  body: { gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  facts: { marginBottom: space.xs },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
