import { setImmediate } from 'node:timers/promises';
import type { YarnLighting } from './analysis/analyze-photo.ts';
import { getLightness, parseRgb } from './analysis/features.ts';
import { clampValue } from './analysis/planes.ts';

const CHANNEL_SUM_COUNT = 3 * 255 + 1;
/** About a millisecond of work. */
const PIXELS_PER_SLICE = 100_000;
/** Less is noise from the mask's compression. */
const MIN_COVERAGE = 8;

export interface PaintLayer extends YarnLighting {
  colorHex: string;
  /** From 0 to 255 for each pixel. */
  coverage: Uint8Array;
}

/** The new color of a pixel, by the sum of its channels. A dark yarn shows more contrast between stitches than a pale one. */
function buildColorTable({
  colorHex,
  lightness,
  spread,
}: PaintLayer): Uint8ClampedArray {
  const target = parseRgb(colorHex);
  const brightness = (target[0] + target[1] + target[2]) / (3 * 255);
  const gain = clampValue(
    ((0.48 - 0.36 * brightness) / spread) ** 0.8,
    0.3,
    1.5,
  );
  const table = new Uint8ClampedArray(CHANNEL_SUM_COUNT * 3);
  for (let sum = 0; sum < CHANNEL_SUM_COUNT; sum++) {
    const factor = (getLightness(sum, 0, 0) / lightness) ** gain;
    table.set(
      target.map(channel => channel * factor),
      sum * 3,
    );
  }
  return table;
}

/** Moves each covered pixel of `painted` by its share of the way from `source` to the new color. */
function paintSlice(
  source: Uint8Array,
  painted: Uint8ClampedArray,
  coverage: Uint8Array,
  table: Uint8ClampedArray,
  start: number,
): void {
  const end = Math.min(start + PIXELS_PER_SLICE, source.length / 3);
  for (let index = start; index < end; index++) {
    if (coverage[index] >= MIN_COVERAGE) {
      const weight = coverage[index] / 255;
      const offset = index * 3;
      const tableOffset =
        (source[offset] + source[offset + 1] + source[offset + 2]) * 3;
      for (let channel = 0; channel < 3; channel++) {
        painted[offset + channel] +=
          weight * (table[tableOffset + channel] - source[offset + channel]);
      }
    }
  }
}

/** Returns the RGB pixels of `source` with each layer in its new color, keeping its light and shade. */
export async function paintLayers(
  source: Uint8Array,
  layers: PaintLayer[],
): Promise<Uint8ClampedArray> {
  const painted = new Uint8ClampedArray(source);
  for (const layer of layers) {
    const table = buildColorTable(layer);
    for (let start = 0; start < source.length / 3; start += PIXELS_PER_SLICE) {
      paintSlice(source, painted, layer.coverage, table, start);
      await setImmediate();
    }
  }
  return painted;
}
