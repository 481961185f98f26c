import { createRange, getNoise } from './noise.ts';

/** The width and height of a picture in drawing units. Coordinates are measured from its center. */
export const CANVAS_SIZE = 900;

/** Maps a point to its distance across and down the fabric. */
export type Projection = (x: number, y: number) => [number, number];

export type Fabric =
  'pattern' | 'plain' | 'ribbing' | 'edging' | 'pile' | 'lining';

export interface Piece {
  fabric: Fabric;
  /** An SVG path. */
  outline: string;
  project: Projection;
}

export interface Placement {
  x: number;
  y: number;
  degrees: number;
  isMirrored?: boolean;
}

export interface Garment {
  stitchWidth: number;
  /** Back to front. */
  pieces: Piece[];
  /** One for each copy, so two for a pair. */
  placements: Placement[];
  buttonPositions?: [number, number][];
  /** SVG that is drawn over the fabric. */
  embroidery?: string;
}

export function createFlatProjection(
  originX = 0,
  originY = 0,
  degrees = 0,
): Projection {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return (x, y) => [
    (x - originX) * cosine + (y - originY) * sine,
    (y - originY) * cosine - (x - originX) * sine,
  ];
}

/** Rows are arcs around (0, `centerY`) from `startRadius` outward. Stitches have their true width at `gaugeRadius`. */
export function createRoundProjection(
  centerY: number,
  startRadius: number,
  gaugeRadius: number,
): Projection {
  return (x, y) => [
    Math.atan2(x, y - centerY) * gaugeRadius,
    Math.sqrt(x * x + (y - centerY) ** 2) - startRadius,
  ];
}

/** Stitches narrow toward the sides of a tube, and rows dip by `sag` at its middle. */
export function createTubeProjection(
  top: number,
  radius: number,
  sag: number,
): Projection {
  return (x, y) => [
    x * (1 + 0.16 * (x / radius) ** 2),
    y - top - sag * (1 - (x / radius) ** 2),
  ];
}

export function mirrorProjection(project: Projection): Projection {
  return (x, y) => project(Math.abs(x), y);
}

/** Adds the reflection of an outline whose points are written `x,y`. */
function mirrorOutline(outline: string): string {
  return `${outline} ${outline.replace(/(-?\d+),/g, (_, x) => `${-x},`)}`;
}

export function createPiece(
  fabric: Fabric,
  outline: string,
  project = createFlatProjection(),
): Piece {
  return { fabric, outline, project };
}

export function createPiecePair(
  fabric: Fabric,
  outline: string,
  project = createFlatProjection(),
): Piece {
  return createPiece(fabric, mirrorOutline(outline), mirrorProjection(project));
}

export function createFringe(
  left: number,
  top: number,
  tasselCount: number,
): Piece {
  const tassels = createRange(tasselCount).map(index => {
    const sway = Math.round(getNoise(index, left) * 14) - 9;
    return `M${left + index * 25},${top} l${sway},84 l21,2 l${-sway - 6},-86Z`;
  });
  return createPiece('pile', tassels.join(' '));
}

export function placeOnce(degrees = 0): Placement[] {
  return [{ x: 0, y: 0, degrees }];
}
