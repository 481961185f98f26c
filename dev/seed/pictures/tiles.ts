import sharp from 'sharp';
import { memoize } from './memoize.ts';
import { getNoise, wrapValue } from './noise.ts';
import {
  TEXTURES,
  type Strand,
  type Texture,
  type TextureName,
} from './textures.ts';

export const TEXELS_PER_STITCH = 40;
/** The `shades` value at which a texel has exactly the yarn's color. */
export const NEUTRAL_SHADE = 200;
const GAP_SHADE = 0.42 * NEUTRAL_SHADE;

/** One repeat of a texture as row-major texels: the brightness of each, and the chart cell that colors it. */
export interface Tile {
  texture: Texture;
  width: number;
  height: number;
  shades: Uint8Array;
  columns: Int8Array;
  rows: Int8Array;
}

function paintStrand(tile: Tile, depths: Float32Array, strand: Strand): void {
  const sine = Math.sin(strand.angle);
  const cosine = Math.cos(strand.angle);
  const radius = Math.ceil((strand.length / 2) * TEXELS_PER_STITCH);
  const centerX = Math.round(strand.x * TEXELS_PER_STITCH);
  const centerY = Math.round(strand.y * TEXELS_PER_STITCH);
  for (let y = centerY - radius; y <= centerY + radius; y++) {
    for (let x = centerX - radius; x <= centerX + radius; x++) {
      const across =
        ((x - centerX) * cosine + (y - centerY) * sine) / TEXELS_PER_STITCH;
      const along =
        ((y - centerY) * cosine - (x - centerX) * sine) / TEXELS_PER_STITCH;
      const distance =
        ((2 * across) / strand.width) ** 2 + ((2 * along) / strand.length) ** 2;
      if (distance >= 1) {
        continue;
      }
      const bulge = Math.sqrt(1 - distance);
      const index =
        wrapValue(y, tile.height) * tile.width + wrapValue(x, tile.width);
      if (bulge + strand.elevation > depths[index]) {
        const twist = across * 0.85 + along * 0.5;
        const fibers =
          0.04 * Math.sin(twist * 26) +
          0.09 * (getNoise(Math.round(twist * 36), centerX) - 0.5);
        const highlight =
          (-0.1 * (x - centerX + y - centerY)) / TEXELS_PER_STITCH;
        const shade =
          (0.56 + 0.52 * bulge + fibers + highlight) *
          (1 + 0.26 * Math.min(strand.elevation, 0.3));
        depths[index] = bulge + strand.elevation;
        tile.shades[index] = Math.min(255, shade * NEUTRAL_SHADE);
        // A strand that crosses the tile's edge belongs to the neighboring repeat.
        tile.columns[index] =
          strand.column - Math.floor(x / tile.width) * tile.texture.columnCount;
        tile.rows[index] =
          strand.row - Math.floor(y / tile.height) * tile.texture.rowCount;
      }
    }
  }
}

export const getTile = memoize((name: TextureName): Tile => {
  const texture = TEXTURES[name];
  const width = Math.round(texture.width * TEXELS_PER_STITCH);
  const height = Math.round(texture.height * TEXELS_PER_STITCH);
  const tile = {
    texture,
    width,
    height,
    shades: new Uint8Array(width * height).fill(
      texture.isOpenwork ? 0 : GAP_SHADE,
    ),
    columns: new Int8Array(width * height),
    rows: new Int8Array(width * height),
  };
  const depths = new Float32Array(width * height).fill(-Infinity);
  texture.strands.forEach(strand => paintStrand(tile, depths, strand));
  return tile;
});

/** Blurred, so that stitches a few pixels wide show no moiré. */
export const getBlurredTile = memoize(
  async (name: TextureName): Promise<Tile> => {
    const tile = getTile(name);
    const shades = await sharp(tile.shades, {
      raw: { width: tile.width, height: tile.height, channels: 1 },
    })
      .blur(1.5)
      .extractChannel(0)
      .raw()
      .toBuffer();
    return { ...tile, shades: new Uint8Array(shades) };
  },
);
