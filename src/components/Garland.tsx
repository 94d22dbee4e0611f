import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { FLAG_COLOURS, useColours } from '@/theme/colours';

type Props = { flags: number; width: number };

/** Flags on a sagging string. Three of them are the app's mark. */
export function Garland({ flags, width }: Props): ReactElement {
  const { ink } = useColours();
  const pitch = width / flags;
  const sag = Math.min(width * 0.1, pitch * 0.7);
  const half = pitch * 0.33;

  return (
    <Svg width={width} height={sag + pitch}>
      {Array.from({ length: flags }, (_, index) => {
        const along = (index + 0.5) / flags;
        const drop = 2 + 4 * sag * along * (1 - along);
        const degrees = (Math.atan((4 * sag * (1 - 2 * along)) / width) * 180) / Math.PI;
        const colour = FLAG_COLOURS[index % FLAG_COLOURS.length];
        return (
          <Path
            key={index}
            d={`M${-half} 1.5H${half}L0 ${pitch * 0.75}Z`}
            transform={`translate(${along * width} ${drop}) rotate(${degrees})`}
            fill={colour}
            stroke={colour}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        );
      })}
      <Path
        d={`M0 2Q${width / 2} ${2 + 2 * sag} ${width} 2`}
        fill="none"
        stroke={ink}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
