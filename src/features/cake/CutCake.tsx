import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { type Piece, piecesOf } from '@/domain/cake/pieces';
import type { Tin } from '@/domain/cake/tins';
import { FLAG_COLOURS, useColours } from '@/theme/colours';

/** How far the board shows round the cake, in inches. */
export const BOARD = 0.6;
const SWEET = 0.27;

// A few long paths draw much faster than two shapes for each of a hundred pieces.
function outlinesOf(pieces: Piece[]): string {
  return pieces.map(({ outline }) => outline).join('');
}

function sweetsOn(pieces: Piece[]): string {
  const half = `a${SWEET} ${SWEET} 0 0 0`;
  return pieces
    .map(({ middle: [x, y] }) => `M${x - SWEET} ${y}${half} ${2 * SWEET} 0${half} ${-2 * SWEET} 0Z`)
    .join('');
}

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
      <G stroke={accent} strokeWidth={0.09} strokeLinejoin="round">
        <Path d={outlinesOf(served)} fill={wash} />
        {spare > 0 && <Path d={outlinesOf(pieces.slice(served.length))} fill={card} />}
      </G>
      {FLAG_COLOURS.map((colour, turn) => (
        <Path
          key={colour}
          d={sweetsOn(served.filter((_, index) => index % FLAG_COLOURS.length === turn))}
          fill={colour}
        />
      ))}
    </Svg>
  );
}
