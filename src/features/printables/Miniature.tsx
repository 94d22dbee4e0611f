import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/Art';
import { Garland } from '@/components/Garland';
import { sceneFile } from '@/components/scenes.generated';
import { Text } from '@/components/Text';
import { artOf } from '@/domain/packs/catalogue';
import { partyTitle } from '@/domain/party/describe';
import { sceneOf } from '@/domain/print/placemat';
import type { PrintableId } from '@/domain/print/printables';
import type { Party } from '@/domain/records/party';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

const MEDAL = '1f3c5';
const PARTY_THINGS = ['1f388', '1f382', '1f381', '1f389'];
const LETTER_ROWS = ['RFUNO', 'PARTY', 'LEKSA', 'CAKES'];

/** Part of a picture, so it keeps its size when text is enlarged. */
function Words(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="dock" centred numberOfLines={1} {...props} />;
}

/** A small likeness of a printable. */
export function Miniature({ id, party }: { id: PrintableId; party: Party }): ReactElement {
  const styles = useStyles();
  const art = artOf(party);

  switch (id) {
    case 'placemat':
      return (
        <View style={[styles.paper, styles.mat]}>
          <Image
            source={sceneFile(sceneOf(party))}
            accessibilityLabel=""
            draggable={false}
            style={styles.scene}
          />
        </View>
      );
    case 'bingo':
      return (
        <View style={[styles.paper, styles.upright]}>
          <Words tone="accent">Bingo</Words>
          <View style={styles.squares}>
            {[...art, ...PARTY_THINGS].slice(0, 9).map((code, index) => (
              <View key={index} style={styles.square}>
                <Art code={code} size={18} />
              </View>
            ))}
          </View>
        </View>
      );
    case 'word-search':
      return (
        <View style={[styles.paper, styles.upright, styles.leaning]}>
          <Art code={art[2]} size={28} />
          <View>
            {LETTER_ROWS.map((row) => (
              <View key={row} style={[styles.across, row === 'PARTY' && styles.found]}>
                {[...row].map((letter) => (
                  <Words key={letter} style={styles.letter}>
                    {letter}
                  </Words>
                ))}
              </View>
            ))}
          </View>
        </View>
      );
    case 'invitation':
    case 'thank-you':
      return (
        <View style={[styles.paper, styles.upright, id === 'thank-you' && styles.leaning]}>
          <Garland flags={7} width={76} />
          <Art code={art[id === 'invitation' ? 0 : 1]} size={38} />
          <Words tone="accent">{id === 'invitation' ? partyTitle(party) : 'Thank you!'}</Words>
          <View style={styles.rule} />
          <View style={styles.rule} />
        </View>
      );
    case 'certificate':
      return (
        <View style={[styles.paper, styles.wide]}>
          <Garland flags={9} width={100} />
          <View style={styles.across}>
            <Art code={art[0]} size={24} />
            <Art code={MEDAL} size={34} />
            <Art code={art[1]} size={24} />
          </View>
          <Words tone="accent">{party.childName}</Words>
        </View>
      );
    case 'name-tags':
      return (
        <View style={[styles.tags, styles.leaning]}>
          {art.slice(0, 3).map((code) => (
            <View key={code} style={[styles.paper, styles.across]}>
              <Art code={code} size={24} />
              <View style={styles.rule} />
            </View>
          ))}
        </View>
      );
  }
}

const useStyles = paintedStyles((colours) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: space.xs,
    borderRadius: space.xs,
    backgroundColor: colours.card,
    boxShadow: `0 2px 6px ${colours.track}`,
  },
  mat: { width: '82%', maxWidth: 300, padding: space.sm, transform: [{ rotate: '-2deg' }] },
  scene: {
    width: '100%',
    aspectRatio: 5 / 4,
    borderWidth: 1,
    borderColor: colours.ink,
    borderRadius: space.sm,
  },
  upright: { width: 88, height: 112, transform: [{ rotate: '-3deg' }] },
  wide: { width: 114, height: 86, transform: [{ rotate: '-3deg' }] },
  leaning: { transform: [{ rotate: '3deg' }] },
  across: { flexDirection: 'row', alignItems: 'center' },
  squares: { width: 76, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  square: { padding: 3, borderRadius: space.xs, backgroundColor: colours.wash },
  letter: { width: 14 },
  found: { borderRadius: corner.round, backgroundColor: colours.wash },
  rule: { width: 56, height: 3, borderRadius: corner.round, backgroundColor: colours.hairline },
  tags: { width: 104, gap: space.xs },
}));
