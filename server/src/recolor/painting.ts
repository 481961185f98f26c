import { setImmediate } from 'node:timers/promises';
import type { YarnLighting } from './analysis/analyze-photo.ts';
import { getLightness, parseRgb } from './analysis/features.ts';
import { clampValue } from './analysis/planes.ts';

const CHANNEL_SUM_COUNT = 3 * 255 + 1;
/** About a millisecond of work. */
const PIXELS_PER_SLICE = 60_000;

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

function paintSlice(
  source: Uint8Array,
  painted: Uint8ClampedArray,
  layers: { coverage: Uint8Array; table: Uint8ClampedArray }[],
  start: number,
): void {
  const end = Math.min(start + PIXELS_PER_SLICE, source.length / 3);
  for (let index = start; index < end; index++) {
    const offset = index * 3;
    let red = source[offset];
    let green = source[offset + 1];
    let blue = source[offset + 2];
    const tableOffset = (red + green + blue) * 3;
    for (let layerIndex = 0; layerIndex < layers.length; layerIndex++) {
      const { coverage, table } = layers[layerIndex];
      const weight = coverage[index] / 255;
      red += weight * (table[tableOffset] - source[offset]);
      green += weight * (table[tableOffset + 1] - source[offset + 1]);
      blue += weight * (table[tableOffset + 2] - source[offset + 2]);
    }
    painted[offset] = red;
    painted[offset + 1] = green;
    painted[offset + 2] = blue;
  }
}

/** Returns the RGB pixels of `source` with each layer in its new color, keeping its light and shade. */
export async function paintLayers(
  source: Uint8Array,
  layers: PaintLayer[],
): Promise<Uint8ClampedArray> {
  const painted = new Uint8ClampedArray(source.length);
  const tables = layers.map(layer => ({
    coverage: layer.coverage,
    table: buildColorTable(layer),
  }));
  for (let start = 0; start < source.length / 3; start += PIXELS_PER_SLICE) {
    paintSlice(source, painted, tables, start);
    await setImmediate();
  }
  return painted;
}
