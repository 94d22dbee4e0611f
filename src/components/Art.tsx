import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture, type PictureProps } from '@/native/Picture';
import { corner, size as sizes } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { artFile } from './art.generated';

type Props = {
  /** A Fluent Emoji file name without its ending, such as that of the balloon, `1f388`. */
  code: string;
  /** At most 128. */
  size: number;
  style?: PictureProps['style'];
};

export function Art({ code, size, style }: Props): ReactElement {
  return <Picture file={artFile(code)} size={size} style={style} />;
}

/** A picture on a square of the theme's wash. */
export function ArtTile({ code }: Pick<Props, 'code'>): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Art code={code} size={32} />
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: colours.wash,
  },
}));
