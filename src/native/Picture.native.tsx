import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { PictureProps } from './Picture';

export function Picture({ file, size, style }: PictureProps): ReactElement {
  return <Image source={file} accessible={false} style={[{ width: size, height: size }, style]} />;
}
