import sharp from 'sharp';
import type { GarmentName } from './garments.ts';
import type { Fabric } from './pieces.ts';
import {
  createSvg,
  getLayout,
  PICTURE_SIZE,
  PIXEL_COUNT,
  type Layout,
} from './layouts.ts';
import { MOTIFS, type Motif, type MotifName } from './motifs.ts';
import { getGrain } from './noise.ts';
import { CROCHET_TEXTURES } from './crochet-textures.ts';
import type { TextureName } from './textures.ts';
import { getBlurredTile, getTile, NEUTRAL_SHADE, type Tile } from './tiles.ts';

const BACKDROPS = {
  linen: '#E9E2D5',
  mist: '#D9E0E4',
  blush: '#F0E2DC',
  sage: '#DADFD2',
  butter: '#F1E7CB',
  clay: '#C9A891',
  slate: '#7C8894',
};

export type BackdropName = keyof typeof BACKDROPS;

export interface Picture {
  garment: GarmentName;
  texture: TextureName;
  motif: MotifName;
  /** `#RRGGBB`, main color first. */
  colors: string[];
  backdrop?: BackdropName;
}

interface Material {
  tile: Tile;
  motif: Motif;
}

async function getMaterial(
  picture: Picture,
  fabric: Fabric,
): Promise<Material> {
  const plainTexture =
    picture.texture in CROCHET_TEXTURES ? 'singleCrochet' : 'stockinette';
  const materials: Record<Fabric, [TextureName, Motif]> = {
    pattern: [picture.texture, MOTIFS[picture.motif]],
    plain: [plainTexture, MOTIFS.solid],
    ribbing: ['ribbing', MOTIFS.solid],
    edging: [plainTexture, MOTIFS.solid],
    lining: [plainTexture, MOTIFS.solid],
    pile: ['pile', () => picture.colors.length - 1],
  };
  const [texture, motif] = materials[fabric];
  const tile =
    picture.garment === 'closeUp'
      ? getTile(texture)
      : await getBlurredTile(texture);
  return { tile, motif };
}

function parseChannels(hex: string): number[] {
  return [...Buffer.from(hex.slice(1), 'hex')];
}

function paintBackdrop(picture: Picture, { shadows }: Layout): Uint8Array {
  const [red, green, blue] = parseChannels(
    BACKDROPS[picture.backdrop ?? 'linen'],
  );
  const pixels = new Uint8Array(PIXEL_COUNT * 3);
  for (let index = 0; index < shadows.length; index++) {
    const brightness = 1 - shadows[index] * 0.0014;
    pixels[index * 3] = red * brightness;
    pixels[index * 3 + 1] = green * brightness;
    pixels[index * 3 + 2] = blue * brightness;
  }
  return pixels;
}

/** Paints the pixels of the piece at `pieceIndex` over the backdrop. */
function paintPiece(
  pixels: Uint8Array,
  layout: Layout,
  pieceIndex: number,
  { tile, motif }: Material,
  colors: number[][],
): void {
  const { pieceIndexes, opacities, texelXs, texelYs, lighting } = layout;
  const { width, height, shades, columns, rows, texture } = tile;
  // Neighboring pixels mostly lie in one stitch, so its color is looked up only when the stitch changes.
  let stitchKey: number | undefined;
  let color = colors[0];
  let tone = 1;
  for (let index = 0; index < opacities.length; index++) {
    if (pieceIndexes[index] !== pieceIndex || opacities[index] === 0) {
      continue;
    }
    const repeatX = Math.floor(texelXs[index] / width);
    const repeatY = Math.floor(texelYs[index] / height);
    const texel =
      (texelYs[index] - repeatY * height) * width +
      texelXs[index] -
      repeatX * width;
    const column = repeatX * texture.columnCount + columns[texel];
    const row = repeatY * texture.rowCount + rows[texel];
    if (stitchKey !== row * 1000 + column) {
      stitchKey = row * 1000 + column;
      color = colors[motif(column, row, colors.length)];
      tone = getGrain(Math.abs(stitchKey));
    }
    const shade = shades[texel] / NEUTRAL_SHADE;
    const opacity = (opacities[index] / 255) * Math.min(1, shade * 2.4);
    const brightness = opacity * shade * tone * lighting[index];
    // The sheen keeps stitches visible in dark yarn.
    const sheen = brightness > 0.8 ? (brightness - 0.8) * 36 : 0;
    for (let channel = 0; channel < 3; channel++) {
      const value =
        color[channel] * brightness +
        sheen +
        pixels[index * 3 + channel] * (1 - opacity);
      pixels[index * 3 + channel] = value > 255 ? 255 : value;
    }
  }
}

function drawButton([x, y]: [number, number]): string {
  return `<g transform="translate(${x} ${y})">
    <circle cx="1" cy="3" r="16" opacity="0.3"/>
    <circle r="15" fill="#B98A5A"/>
    <circle r="10.5" fill="#A97A4B" stroke="#8C6239"/>
    <path d="M-4,-4 L4,4 M4,-4 L-4,4" stroke="#F1E7D4" stroke-width="2" stroke-linecap="round"/>
  </g>`;
}

/** Draws a garment, stitch by stitch, as a square JPEG. */
export async function drawPicture(picture: Picture): Promise<Buffer> {
  const layout = await getLayout(picture.garment);
  const { pieces, buttonPositions, embroidery } = layout.garment;
  const overlay = embroidery ?? buttonPositions?.map(drawButton).join('');
  const colors = picture.colors.map(parseChannels);
  const pixels = paintBackdrop(picture, layout);
  for (const [pieceIndex, { fabric }] of pieces.entries()) {
    paintPiece(
      pixels,
      layout,
      pieceIndex,
      await getMaterial(picture, fabric),
      colors,
    );
  }
  return sharp(pixels, {
    raw: { width: PICTURE_SIZE, height: PICTURE_SIZE, channels: 3 },
  })
    .composite(overlay ? [{ input: createSvg(overlay) }] : [])
    .jpeg({ quality: 92, optimizeCoding: false })
    .toBuffer();
}
