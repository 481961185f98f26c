import sharp, { type Sharp } from 'sharp';
import { GARMENTS, type GarmentName } from './garments.ts';
import {
  CANVAS_SIZE,
  type Garment,
  type Piece,
  type Placement,
} from './pieces.ts';
import { memoize } from './memoize.ts';
import { getGrain } from './noise.ts';
import { TEXELS_PER_STITCH } from './tiles.ts';

export const PICTURE_SIZE = 750;
export const PIXEL_COUNT = PICTURE_SIZE * PICTURE_SIZE;
const BLUR_SIZE = PICTURE_SIZE / 6;
const CENTER = CANVAS_SIZE / 2;
const PIXEL_SIZE = CANVAS_SIZE / PICTURE_SIZE;
/** Light comes from the upper left, so shadows fall this many indexes later: 10 rows down and 5 pixels right. */
const SHADOW_OFFSET = 10 * PICTURE_SIZE + 5;

/** What every picture of one garment shares. Each array has a value per pixel. */
export interface Layout {
  garment: Garment;
  pieceIndexes: Uint8Array;
  opacities: Uint8Array;
  /** The position on the fabric, in texels. */
  texelXs: Int16Array;
  texelYs: Int16Array;
  lighting: Float32Array;
  shadows: Uint8Array;
}

interface Mask {
  crisp: Buffer;
  blurred: Buffer;
}

export function createSvg(content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-CENTER} ${-CENTER} ${CANVAS_SIZE} ${CANVAS_SIZE}" width="${PICTURE_SIZE}" height="${PICTURE_SIZE}">${content}</svg>`,
  );
}

function readGray(pixels: Buffer, size: number): Sharp {
  return sharp(pixels, { raw: { width: size, height: size, channels: 1 } })
    .toColorspace('b-w')
    .raw();
}

async function renderMask(
  { outline }: Piece,
  { x, y, degrees, isMirrored }: Placement,
): Promise<Mask> {
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${isMirrored ? -1 : 1} 1)`;
  const crisp = await sharp(
    createSvg(`<path d="${outline}" transform="${transform}"/>`),
  )
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  // Blurring a small copy and enlarging it is several times faster than a wide blur.
  const small = await readGray(crisp, PICTURE_SIZE)
    .resize(BLUR_SIZE)
    .blur({ sigma: 2.3, minAmplitude: 0.02 })
    .toBuffer();
  const blurred = await readGray(small, BLUR_SIZE)
    .resize(PICTURE_SIZE, PICTURE_SIZE, { kernel: 'linear' })
    .toBuffer();
  return { crisp, blurred };
}

function addPiece(
  layout: Layout,
  pieceIndex: number,
  placement: Placement,
  { crisp, blurred }: Mask,
): void {
  const { pieces, stitchWidth } = layout.garment;
  const { project, fabric } = pieces[pieceIndex];
  const sine = Math.sin((placement.degrees * Math.PI) / 180);
  const cosine = Math.cos((placement.degrees * Math.PI) / 180);
  const texelsPerUnit = TEXELS_PER_STITCH / stitchWidth;
  const direction = placement.isMirrored ? -1 : 1;
  const exposure = fabric === 'lining' ? 0.68 : 1;
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const shadow = blurred[Math.max(0, index - SHADOW_OFFSET)];
    if (shadow === 0 && blurred[index] === 0) {
      continue;
    }
    layout.shadows[index] = Math.min(255, layout.shadows[index] + shadow);
    if (crisp[index] <= layout.opacities[index] / 2) {
      layout.lighting[index] *= 1 - (0.22 * blurred[index]) / 255;
      continue;
    }
    const x = (index % PICTURE_SIZE) * PIXEL_SIZE - CENTER - placement.x;
    const y =
      Math.floor(index / PICTURE_SIZE) * PIXEL_SIZE - CENTER - placement.y;
    // Soft folds shift the stitches and the light together.
    const fold = Math.sin(x / 43 + y / 170 + 1.7 * Math.sin(y / 130 + x / 210));
    const [across, down] = project(
      direction * (x * cosine + y * sine),
      y * cosine - x * sine,
    );
    const relief =
      0.67 + (0.33 * blurred[index] + 0.3 * (blurred[index] - shadow)) / 255;
    layout.pieceIndexes[index] = pieceIndex;
    layout.opacities[index] = Math.max(layout.opacities[index], crisp[index]);
    layout.texelXs[index] = (across + fold) * texelsPerUnit;
    layout.texelYs[index] = (down + 1.6 * fold) * texelsPerUnit;
    layout.lighting[index] =
      exposure * getGrain(index) * (relief + 0.035 * fold - (x + y) / 9000);
  }
}

export const getLayout = memoize(async (name: GarmentName): Promise<Layout> => {
  const garment: Garment = GARMENTS[name];
  const layout = {
    garment,
    pieceIndexes: new Uint8Array(PIXEL_COUNT),
    opacities: new Uint8Array(PIXEL_COUNT),
    texelXs: new Int16Array(PIXEL_COUNT),
    texelYs: new Int16Array(PIXEL_COUNT),
    lighting: new Float32Array(PIXEL_COUNT),
    shadows: new Uint8Array(PIXEL_COUNT),
  };
  for (const placement of garment.placements) {
    const masks = await Promise.all(
      garment.pieces.map(piece => renderMask(piece, placement)),
    );
    masks.forEach((mask, pieceIndex) =>
      addPiece(layout, pieceIndex, placement, mask),
    );
  }
  return layout;
});
