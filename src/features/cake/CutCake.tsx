import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { piecesOf } from '@/domain/cake/pieces';
import type { Tin } from '@/domain/cake/tins';
import { FLAG_COLOURS, useColours } from '@/theme/colours';

/** How far the board shows round the cake, in inches. */
export const BOARD = 0.6;

type Props = {
  tin: Tin;
  /** Points to an inch. */
  scale: number;
  /** How many of the last pieces are left plain. */
  spare: number;
};

/** A cake on its board from above, with a sweet on each portion that is needed. */
export function CutCake({ tin, scale, spare }: Props): ReactElement {
  const { accent, card, wash, well } = useColours();
  const pieces = piecesOf(tin);
  const served = pieces.slice(0, pieces.length - spare);
  const [width, height] = [tin.length + 2 * BOARD, tin.width + 2 * BOARD];

  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-BOARD} ${-BOARD} ${width} ${height}`}
    >
      <Rect
        x={-BOARD}
        y={-BOARD}
        width={width}
        height={height}
        rx={'rings' in tin ? width / 2 : BOARD}
        fill={well}
      />
      {pieces.map(({ outline }, index) => (
        <Path
          key={index}
          d={outline}
          fill={index < served.length ? wash : card}
          stroke={accent}
          strokeWidth={0.09}
          strokeLinejoin="round"
        />
      ))}
      {served.map(({ middle: [x, y] }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={0.27}
          fill={FLAG_COLOURS[index % FLAG_COLOURS.length]}
        />
      ))}
    </Svg>
  );
}
