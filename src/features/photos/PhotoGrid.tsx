import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PhotoImage } from '@/blocks/keepsakes/PhotoImage';
import { useGradually } from '@/components/gradually';
import { Grid } from '@/components/Grid';
import { Tag } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import type { Photo } from '@/domain/records/keepsakes';
import { useColours } from '@/theme/colours';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = {
  photos: readonly Photo[];
  /** Holds a place for a photo that is on its way. */
  expecting: boolean;
  onOpen: (index: number) => void;
};

export function PhotoGrid({ photos: [cover, ...others], expecting, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { accent } = useColours();
  const drawn = useGradually(others.length, 9);

  return (
    <View style={styles.gallery}>
      {cover && (
        <Tap aria-label="Photo 1, cover" onPress={() => onOpen(0)} style={styles.cover}>
          <PhotoImage photo={cover} />
          <View style={styles.backing}>
            <Tag label="Cover" />
          </View>
        </Tap>
      )}
      <Grid columns={3}>
        {others.slice(0, drawn).map((photo, index) => (
          <Tap
            key={photo.id}
            aria-label={`Photo ${index + 2}`}
            onPress={() => onOpen(index + 1)}
            style={styles.tile}
          >
            <PhotoImage photo={photo} />
          </Tap>
        ))}
        {expecting && (
          <ActivityIndicator aria-label="Adding photos" color={accent} style={styles.tile} />
        )}
      </Grid>
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  gallery: { gap: space.sm },
  cover: { aspectRatio: 3 / 2, padding: space.md, borderRadius: corner.card, overflow: 'hidden' },
  backing: { alignSelf: 'flex-start', borderRadius: corner.round, backgroundColor: colours.card },
  tile: {
    aspectRatio: 1,
    borderRadius: corner.tile,
    overflow: 'hidden',
    backgroundColor: colours.well,
  },
}));
