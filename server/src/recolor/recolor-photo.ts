import type { RecolorQuery } from '@woolgather/domain/recolor/requests';
import sharp, { type ResizeOptions } from 'sharp';
import { THUMBNAIL_SIZE } from '../media/photo-sizes.ts';
import { paintLayers, type PaintLayer } from './painting.ts';

const SIZES: Record<RecolorQuery['size'], ResizeOptions> = {
  full: { width: 1000, height: 1000, fit: 'inside', withoutEnlargement: true },
  thumbnail: THUMBNAIL_SIZE,
};

/** Returns a JPEG of `photo` with each of the mask's layers in its `colorHex`. */
export async function recolorPhoto(
  photo: Uint8Array,
  maskImage: Uint8Array,
  layers: Omit<PaintLayer, 'coverage'>[],
  { size, grayscale }: Pick<RecolorQuery, 'size' | 'grayscale'>,
): Promise<Buffer> {
  const { data, info } = await sharp(photo)
    .resize(SIZES[size])
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixelCount = info.width * info.height;
  const coverages = await sharp(maskImage)
    .resize(info.width, info.height * layers.length, {
      fit: 'fill',
      kernel: 'linear',
    })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const painted = await paintLayers(
    data,
    layers.map((layer, index) => ({
      ...layer,
      coverage: coverages.subarray(index * pixelCount),
    })),
  );
  return sharp(painted, { raw: info })
    .grayscale(grayscale)
    .jpeg({ quality: 85 })
    .toBuffer();
}
