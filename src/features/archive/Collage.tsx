import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/blocks/keepsakes/PhotoImage';
import type { Photo } from '@/domain/records/keepsakes';

const SEAM = 2;

/** The cover photo, with the next two beside it. */
export function Collage({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  const [cover, ...others] = photos.slice(0, 3);
  if (!cover) return null;

  return (
    <View style={styles.collage}>
      <View style={styles.cover}>
        <PhotoImage photo={cover} />
      </View>
      {others.length > 0 && (
        <View style={styles.part}>
          {others.map((photo) => (
            <View key={photo.id} style={styles.part}>
              <PhotoImage photo={photo} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { width: '100%', aspectRatio: 16 / 9, flexDirection: 'row', gap: SEAM },
  cover: { flex: 2 },
  part: { flex: 1, gap: SEAM },
});
