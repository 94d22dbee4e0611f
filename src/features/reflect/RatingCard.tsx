import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATINGS, Star, Stars } from '@/blocks/keepsakes/Stars';
import { useDesk } from '@/blocks/party/context';
import { Panel } from '@/components/Card';
import { ArtPair } from '@/components/Hero';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { RATING_WORDS, reflect } from '@/domain/keepsakes/reflection';
import { artOf } from '@/domain/packs/catalogue';
import type { Party } from '@/domain/records/party';
import { counted } from '@/domain/words';
import { corner, size, space } from '@/theme/metrics';

type Props = { party: Party; rating: number | undefined };

export function RatingCard({ party, rating = 0 }: Props): ReactElement {
  const { edit, readOnly } = useDesk();
  const [lead, companion] = artOf(party);
  const roomy = useRoom() >= 360;

  return (
    <Panel washed style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="small" tone="soft">
            {readOnly ? 'How it went' : 'How did it go?'}
          </Text>
          <Text variant="title">
            {RATING_WORDS[rating - 1] ?? (readOnly ? 'Not rated' : 'Rate the party')}
          </Text>
        </View>
        <ArtPair lead={lead} companion={companion} size={roomy ? 76 : 48} companionAt="bottom" />
      </View>
      <Panel style={styles.tray}>
        {readOnly ? (
          <Stars rating={rating} size={size.touch} />
        ) : (
          <View role="radiogroup" aria-label="Rating" style={styles.stars}>
            {RATINGS.map((stars) => (
              <Tap
                key={stars}
                role="radio"
                aria-label={counted(stars, 'star')}
                aria-checked={stars === rating}
                onPress={() => edit((plan) => reflect(plan, { rating: stars }))}
                style={styles.star}
              >
                <Star lit={stars <= rating} size={size.touch} />
              </Tap>
            ))}
          </View>
        )}
      </Panel>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { minHeight: 76, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  tray: { alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.md },
  stars: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-evenly' },
  star: { borderRadius: corner.control },
});
