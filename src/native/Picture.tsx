import type { ReactElement, SyntheticEvent } from 'react';
import { type ImageStyle, type StyleProp, View } from 'react-native';

import type { BundledFile } from './bundledFiles';

export type PictureProps = {
  file: BundledFile;
  size: number;
  style?: StyleProp<ImageStyle>;
};

/** A picture that cannot be fetched leaves a gap, and not the browser's broken-image mark. */
function showIfLoaded({ type, currentTarget }: SyntheticEvent<HTMLImageElement>): void {
  currentTarget.hidden = type === 'error';
}

/** A square picture that only decorates. expo-image would add its weight to every launch and row. */
export function Picture({ file, size, style }: PictureProps): ReactElement {
  return (
    <View style={[{ width: size, height: size }, style]}>
      <img
        src={String(file)}
        alt=""
        width={size}
        height={size}
        draggable={false}
        onLoad={showIfLoaded}
        onError={showIfLoaded}
      />
    </View>
  );
}
