import sharp from 'sharp';
import { paintLayers, type PaintLayer } from './painting.ts';

const MAX_EDGE_PIXELS = 1000;

/** Returns a JPEG of `photo` with each of the mask's layers in its `colorHex`. */
export async function recolorPhoto(
  photo: Uint8Array,
  maskImage: Uint8Array,
  layers: Omit<PaintLayer, 'coverage'>[],
  isGrayscale: boolean,
): Promise<Buffer> {
  const size = await sharp(photo).metadata();
  const scale = Math.min(
    1,
    MAX_EDGE_PIXELS / Math.max(size.width, size.height),
  );
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  const [pixels, coverages] = await Promise.all([
    sharp(photo).resize(width, height, { fit: 'fill' }).raw().toBuffer(),
    sharp(maskImage)
      .pipelineColourspace('b-w')
      .resize(width, height * layers.length, { fit: 'fill', kernel: 'linear' })
      .toColourspace('b-w')
      .raw()
      .toBuffer(),
  ]);
  const painted = await paintLayers(
    pixels,
    layers.map((layer, index) => ({
      ...layer,
      coverage: coverages.subarray(index * width * height),
    })),
  );
  return sharp(painted, { raw: { width, height, channels: 3 } })
    .grayscale(isGrayscale)
    .jpeg({ quality: 85, optimizeCoding: false })
    .toBuffer();
}
