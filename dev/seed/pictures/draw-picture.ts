import sharp from 'sharp';
import type { Fabric, GarmentName } from './garments.ts';
import {
  createSvg,
  getLayout,
  PICTURE_SIZE,
  PIXEL_COUNT,
  type Layout,
} from './layouts.ts';
import { MOTIFS, type Motif, type MotifName } from './motifs.ts';
import { getNoise } from './noise.ts';
import { CROCHET_TEXTURES, type TextureName } from './textures.ts';
import {
  getBlurredTile,
  getTile,
  NEUTRAL_SHADE,
  TEXELS_PER_STITCH,
  type Tile,
} from './tiles.ts';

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

/** Brightness variation that stands for loose fibers. The prime length keeps its repeats from lining up. */
const GRAIN = Float32Array.from(
  { length: 10_007 },
  (_, index) => 0.96 + 0.08 * getNoise(index, 0),
);

async function getMaterial(
  picture: Picture,
  fabric: Fabric,
): Promise<Material> {
  const plainTexture = CROCHET_TEXTURES.includes(picture.texture)
    ? 'singleCrochet'
    : 'stockinette';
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

function paintPixels(
  picture: Picture,
  layout: Layout,
  materials: Material[],
): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(PIXEL_COUNT * 3);
  const backdrop = parseChannels(BACKDROPS[picture.backdrop ?? 'linen']);
  const colors = picture.colors.map(parseChannels);
  // Neighboring pixels mostly lie in one stitch, so its color is looked up only when the stitch changes.
  const stitch = {
    column: NaN,
    row: NaN,
    motif: materials[0].motif,
    color: colors[0],
    tone: 1,
  };
  for (let index = 0; index < PIXEL_COUNT; index++) {
    let opacity = layout.opacities[index] / 255;
    let brightness = 0;
    if (opacity > 0) {
      const { tile, motif } = materials[layout.pieceIndexes[index]];
      const x = Math.floor(layout.fabricX[index] * TEXELS_PER_STITCH);
      const y = Math.floor(layout.fabricY[index] * TEXELS_PER_STITCH);
      const repeatX = Math.floor(x / tile.width);
      const repeatY = Math.floor(y / tile.height);
      const texel =
        (y - repeatY * tile.height) * tile.width + x - repeatX * tile.width;
      const column = repeatX * tile.texture.columnCount + tile.columns[texel];
      const row = repeatY * tile.texture.rowCount + tile.rows[texel];
      if (
        column !== stitch.column ||
        row !== stitch.row ||
        motif !== stitch.motif
      ) {
        stitch.column = column;
        stitch.row = row;
        stitch.motif = motif;
        stitch.color = colors[motif(column, row, colors.length)];
        stitch.tone = GRAIN[Math.abs(column * 131 + row * 977) % GRAIN.length];
      }
      const shade = tile.shades[texel] / NEUTRAL_SHADE;
      opacity *= Math.min(1, shade * 2.4);
      brightness =
        opacity *
        shade *
        stitch.tone *
        layout.lighting[index] *
        GRAIN[index % GRAIN.length];
    }
    const backdropBrightness =
      (1 - opacity) *
      (1.02 -
        (0.05 * index) / PIXEL_COUNT -
        (0.36 * layout.shadows[index]) / 255);
    // The sheen keeps stitches visible in dark yarn.
    const sheen = Math.max(0, brightness - 0.8) * 36;
    for (let channel = 0; channel < 3; channel++) {
      pixels[index * 3 + channel] =
        stitch.color[channel] * brightness +
        sheen +
        backdrop[channel] * backdropBrightness;
    }
  }
  return pixels;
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
  const { pieces, buttonPositions } = layout.garment;
  const materials = await Promise.all(
    pieces.map(piece => getMaterial(picture, piece.fabric)),
  );
  return sharp(paintPixels(picture, layout, materials), {
    raw: { width: PICTURE_SIZE, height: PICTURE_SIZE, channels: 3 },
  })
    .composite(
      buttonPositions
        ? [{ input: createSvg(buttonPositions.map(drawButton).join('')) }]
        : [],
    )
    .jpeg({ quality: 92, optimizeCoding: false })
    .toBuffer();
}
