import { convertRgbToLab65 } from 'culori/fn';
import type { Lab } from './distance.ts';
import { convertLabToHex } from './lab.ts';

export interface Pixels {
  width: number;
  height: number;
  /** sRGB as RGBA bytes, row by row. */
  data: ArrayLike<number>;
}

/** Fractions of an image's width and height, from its top left. */
export interface RelativePoint {
  x: number;
  y: number;
}

const BYTES_PER_PIXEL = 4;

/** About half a fingertip's width on a photo that fills the screen. */
const PICK_RADIUS_RATIO = 0.02;

export function getPixelColor(
  { width, height, data }: Pixels,
  column: number,
  row: number,
): Lab {
  const clampedColumn = Math.max(0, Math.min(width - 1, Math.floor(column)));
  const clampedRow = Math.max(0, Math.min(height - 1, Math.floor(row)));
  const offset = (clampedRow * width + clampedColumn) * BYTES_PER_PIXEL;
  return convertRgbToLab65({
    r: data[offset] / 255,
    g: data[offset + 1] / 255,
    b: data[offset + 2] / 255,
  });
}

export function getMeanColor(colors: readonly Lab[]): Lab {
  const mean = { l: 0, a: 0, b: 0 };
  for (const { l, a, b } of colors) {
    mean.l += l / colors.length;
    mean.a += a / colors.length;
    mean.b += b / colors.length;
  }
  return mean;
}

/** Averages `colors` without the darkest third, which are the shadows between stitches. */
export function getYarnHex(colors: readonly Lab[]): string {
  const darkToLight = [...colors].sort((first, second) => first.l - second.l);
  return convertLabToHex(
    getMeanColor(darkToLight.slice(Math.floor(colors.length / 3))),
  );
}

/** The color of the yarn around `point`. */
export function pickColor(pixels: Pixels, point: RelativePoint): string {
  const radius = Math.round(pixels.width * PICK_RADIUS_RATIO);
  const colors: Lab[] = [];
  for (let rowOffset = -radius; rowOffset <= radius; rowOffset++) {
    for (let columnOffset = -radius; columnOffset <= radius; columnOffset++) {
      colors.push(
        getPixelColor(
          pixels,
          point.x * pixels.width + columnOffset,
          point.y * pixels.height + rowOffset,
        ),
      );
    }
  }
  return getYarnHex(colors);
}
