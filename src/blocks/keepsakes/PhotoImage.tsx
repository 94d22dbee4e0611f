import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Photo } from '@/domain/records/keepsakes';
import { usePhotoUri } from '@/native/photoFiles';
import { space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = { photo: Photo; fit?: 'cover' | 'contain'; label?: string };

function Picture({ photo, fit = 'cover', label = '' }: Props): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(photo.localUri);
  const [damaged, setDamaged] = useState(false);

  if (uri === null || damaged) {
    return (
      <View style={[styles.fill, styles.blank]}>
        <Icon name="photo" size={28} tone="soft" />
        <Text variant="dock" tone="soft" centred>
          Photo missing
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.fill, fit === 'cover' && styles.blank]}>
      {uri ? (
        <Image
          source={{ uri }}
          contentFit={fit}
          // A copy in the disk cache would outlive the photo's deletion.
          cachePolicy="memory"
          accessible={Boolean(label)}
          accessibilityLabel={label}
          draggable={false}
          onError={() => setDamaged(true)}
          style={styles.fill}
        />
      ) : null}
    </View>
  );
}

/** Fills its parent with a photo, or with a placeholder if the file has gone. */
export function PhotoImage(props: Props): ReactElement {
  return <Picture key={props.photo.localUri} {...props} />;
}

const useStyles = paintedStyles((colours) => ({
  fill: { ...StyleSheet.absoluteFill },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colours.well,
  },
}));
