import sharp from 'sharp';
import { analyzePhoto, type StatedYarn } from './analysis/analyze-photo.ts';
import type { recolorMasks } from './recolor-masks.table.ts';

const ANALYSIS_EDGE_PIXELS = 640;

interface Mask extends Pick<typeof recolorMasks.$inferSelect, 'layers'> {
  image: Uint8Array;
}

/** Takes about half a second. Undefined if the gate declines. */
export async function createMask({
  photo,
  yarns,
}: {
  photo: Uint8Array;
  yarns: StatedYarn[];
}): Promise<Mask | undefined> {
  const {
    data,
    info: { width, height },
  } = await sharp(photo)
    .resize(ANALYSIS_EDGE_PIXELS, ANALYSIS_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const layers = analyzePhoto({ data, width, height }, yarns);
  if (!layers) {
    return undefined;
  }
  const planes = layers.map(
    ({ coverage }) => new Uint8Array(coverage.map(value => value * 255)),
  );
  const raw = { width, height: height * layers.length, channels: 1 } as const;
  return {
    layers: layers.map(({ lightness, spread }, index) => ({
      colorHex: yarns[index].colorHex,
      lightness,
      spread,
    })),
    image: await sharp(Buffer.concat(planes), { raw })
      .toColourspace('b-w')
      .jpeg({ quality: 85 })
      .toBuffer(),
  };
}
