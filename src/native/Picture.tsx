import type { ReactElement } from 'react';
import { type ImageStyle, type StyleProp, View } from 'react-native';

import type { BundledFile } from './bundledFiles';

export type PictureProps = {
  file: BundledFile;
  size: number;
  style?: StyleProp<ImageStyle>;
};

/** A square picture that only decorates. expo-image would add its weight to every launch and row. */
export function Picture({ file, size, style }: PictureProps): ReactElement {
  return (
    <View style={[{ width: size, height: size }, style]}>
      <img src={String(file)} alt="" width={size} height={size} draggable={false} />
    </View>
  );
}
