import {
  blurPlane,
  createPlane,
  listNeighbors,
  type Plane,
  type Size,
} from './planes.ts';

export interface RgbImage extends Size {
  /** Three bytes for each pixel. */
  data: Uint8Array;
}

export type Rgb = [red: number, green: number, blue: number];

/** Lightness, red against green, and yellow against blue, then for a cell its texture. A shadow changes only the first. */
export type Features = number[];

export interface PixelFeatures extends Size {
  planes: Plane[];
}

export interface CellGrid extends Size {
  cells: Features[];
}

export const CELL_PIXELS = 3;
export const TEXTURE_INDEX = 3;

/** Keeps the noise of dark pixels from counting as color. */
const LIGHTNESS_OFFSET = 20;
/** Folds and shadows change lightness, so it counts for less than hue. */
const LIGHTNESS_WEIGHT = Math.sqrt(0.2);

export function getLightness(red: number, green: number, blue: number): number {
  return (red + green + blue) / 3 + LIGHTNESS_OFFSET;
}

const COLOR_FEATURES: ((...rgb: Rgb) => number)[] = [
  (red, green, blue) =>
    LIGHTNESS_WEIGHT * Math.log(getLightness(red, green, blue)),
  (red, green, blue) => (red - green) / getLightness(red, green, blue),
  (red, green, blue) =>
    ((red + green) / 2 - blue) / getLightness(red, green, blue),
];

export function parseRgb(hex: string): Rgb {
  return [...Buffer.from(hex.slice(1), 'hex')] as Rgb;
}

export function getColorFeatures(hex: string): Features {
  return COLOR_FEATURES.map(getFeature => getFeature(...parseRgb(hex)));
}

/** Ignores texture. */
export function getSquaredDistance(first: Features, second: Features): number {
  return (
    (first[0] - second[0]) ** 2 +
    (first[1] - second[1]) ** 2 +
    (first[2] - second[2]) ** 2
  );
}

export function computePixelFeatures({
  data,
  ...size
}: RgbImage): PixelFeatures {
  const planes = COLOR_FEATURES.map(getFeature =>
    createPlane(size, index =>
      getFeature(data[index * 3], data[index * 3 + 1], data[index * 3 + 2]),
    ),
  );
  return { ...size, planes };
}

export function getPixel({ planes }: PixelFeatures, index: number): Features {
  return [planes[0][index], planes[1][index], planes[2][index]];
}

/** How much lightness varies from stitch to stitch. */
function computeRoughness(pixels: PixelFeatures): Plane {
  const [lightness] = pixels.planes;
  const blurred = blurPlane(lightness, pixels, 2);
  return lightness.map(
    (value, index) => Math.abs(value - blurred[index]) / LIGHTNESS_WEIGHT,
  );
}

export function computeCellGrid(pixels: PixelFeatures): CellGrid {
  const size = {
    width: Math.floor(pixels.width / CELL_PIXELS),
    height: Math.floor(pixels.height / CELL_PIXELS),
  };
  const averageCells = (plane: Plane) => {
    const blurred = blurPlane(plane, pixels, 1);
    return createPlane(
      size,
      (_index, x, y) =>
        blurred[(y * CELL_PIXELS + 1) * pixels.width + x * CELL_PIXELS + 1],
    );
  };
  const colorPlanes = pixels.planes.map(averageCells);
  const roughness = averageCells(computeRoughness(pixels));

  const cells = Array.from(roughness, (value, index) => {
    // The least nearby, so that the edge of an object does not count as texture.
    const least = Math.min(
      value,
      ...listNeighbors(size, index).map(other => roughness[other]),
    );
    return [
      ...colorPlanes.map(plane => plane[index]),
      0.3 * Math.log(least + 0.003),
    ];
  });
  return { ...size, cells };
}
