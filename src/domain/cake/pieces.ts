import { remembered } from '@/domain/remembered';

import { type GridTin, ringRadius, type RoundTin, type Tin } from './tins';

type Point = [x: number, y: number];

/** A portion from above, in inches from the tin's top left corner. The outline is an SVG path. */
export type Piece = { outline: string; middle: Point };

function point(x: number, y: number): Point {
  return [Number(x.toFixed(3)), Number(y.toFixed(3))];
}

function gridPieces({ length, width, columns, rows }: GridTin): Piece[] {
  const at = (column: number, row: number): Point =>
    point((column * length) / columns, (row * width) / rows);

  return Array.from({ length: columns * rows }, (_, index) => {
    const [x, y] = [index % columns, Math.floor(index / columns)];
    return {
      outline: `M${at(x, y)}L${at(x + 1, y)}L${at(x + 1, y + 1)}L${at(x, y + 1)}Z`,
      middle: at(x + 0.5, y + 0.5),
    };
  });
}

function ringPieces(tin: RoundTin, ring: number, pieces: number): Piece[] {
  const centre = tin.width / 2;
  const [outer, inner] = [ringRadius(tin, ring), ringRadius(tin, ring + 1)];
  const onCut = (cut: number, radius: number): Point => {
    const angle = (2 * Math.PI * cut) / pieces;
    return point(centre + radius * Math.sin(angle), centre - radius * Math.cos(angle));
  };

  return Array.from({ length: pieces }, (_, cut) => {
    const rim = `M${onCut(cut, outer)}A${point(outer, outer)} 0 0 1 ${onCut(cut + 1, outer)}`;
    const back = inner > 0 ? `A${point(inner, inner)} 0 0 0 ${onCut(cut, inner)}` : '';
    return {
      outline: `${rim}L${onCut(cut + 1, inner)}${back}Z`,
      middle: onCut(cut + 0.5, inner > 0 ? (inner + outer) / 2 : outer * 0.7),
    };
  });
}

export const piecesOf = remembered((tin: Tin): Piece[] =>
  'rings' in tin
    ? tin.rings.flatMap((pieces, ring) => ringPieces(tin, ring, pieces))
    : gridPieces(tin),
);
