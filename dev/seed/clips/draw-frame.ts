import sharp from 'sharp';
import { MOTIFS } from '../pictures/motifs.ts';
import { createRange, wrapValue } from '../pictures/noise.ts';
import { getTile, NEUTRAL_SHADE } from '../pictures/tiles.ts';
import type { SampleClip } from './sample-clips.ts';

export const FRAME_FORMAT = { width: 900, height: 1600, channels: 4 } as const;

const { width, height } = FRAME_FORMAT;
const NEEDLE_Y = 560;
const BALL = { x: 450, y: 290, radius: 96 };

/** One stitch. */
const tile = getTile('stockinette');

/** The row on the needles. Rows count down as the fabric grows upward. */
interface WorkingRow {
  row: number;
  /** The y of chart row 0. */
  originY: number;
  tipX: number;
  /** 1 when the row is worked from left to right. */
  direction: 1 | -1;
}

function getWorkingRow(rowProgress: number): WorkingRow {
  const finishedCount = Math.floor(rowProgress);
  const fraction = rowProgress - finishedCount;
  const direction = finishedCount % 2 === 0 ? -1 : 1;
  return {
    row: -finishedCount - 1,
    originY: NEEDLE_Y + Math.round(rowProgress * tile.height),
    tipX: width * (direction === 1 ? fraction : 1 - fraction),
    direction,
  };
}

function getTopRow(
  { row, tipX, direction }: WorkingRow,
  column: number,
): number {
  return (tipX - (column + 0.5) * tile.width) * direction > 0 ? row : row + 1;
}

function paintFabric(
  clip: SampleClip,
  workingRow: WorkingRow,
): Uint8ClampedArray {
  const colors = clip.colors.map(hex => Buffer.from(hex.slice(1), 'hex'));
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    const fabricY = y - workingRow.originY;
    for (let x = 0; x < width; x++) {
      const texel =
        wrapValue(fabricY, tile.height) * tile.width + (x % tile.width);
      const column = Math.floor(x / tile.width) + tile.columns[texel];
      const row = Math.floor(fabricY / tile.height) + tile.rows[texel];
      if (row >= getTopRow(workingRow, column)) {
        const color = colors[MOTIFS[clip.motif](column, row, colors.length)];
        const offset = (y * width + x) * 4;
        for (let channel = 0; channel < 3; channel++) {
          pixels[offset + channel] =
            (color[channel] * tile.shades[texel]) / NEUTRAL_SHADE;
        }
        pixels[offset + 3] = 255;
      }
    }
  }
  return pixels;
}

function drawNeedle(tipX: number, y: number, direction: number): string {
  return `<path transform="translate(${tipX} ${y}) scale(${direction} 1)" fill="url(#wood)"
    d="M-${width},-13 H10 Q60,-11 96,0 Q60,11 10,13 H-${width}Z"/>`;
}

function drawYarnBall(color: string): string {
  const strands = createRange(12)
    .map(
      index =>
        `<path d="M-110,${index * 17 - 80} q110,-46 220,0" fill="none" stroke="black" stroke-opacity="0.22" stroke-width="3"/>`,
    )
    .join('');
  return `<g transform="translate(${BALL.x} ${BALL.y})">
    <clipPath id="ball"><circle r="${BALL.radius}"/></clipPath>
    <clipPath id="band"><path d="M-110,-12 q110,-46 220,0 v68 q-110,-46 -220,0Z"/></clipPath>
    <circle cx="6" cy="12" r="${BALL.radius}" opacity="0.2"/>
    <g clip-path="url(#ball)">
      <circle r="${BALL.radius}" fill="${color}"/>
      <g transform="rotate(50)">${strands}</g>
      <g transform="rotate(-28)" clip-path="url(#band)"><circle r="${BALL.radius}" fill="${color}"/>${strands}</g>
      <circle r="${BALL.radius}" fill="url(#shade)"/>
    </g>
  </g>`;
}

function drawTools(clip: SampleClip, workingRow: WorkingRow): Buffer {
  const { row, originY, tipX, direction } = workingRow;
  const getNeedleY = (topRow: number) => originY + topRow * tile.height - 10;
  const loops = createRange(Math.ceil(width / tile.width)).map(column => {
    const topRow = getTopRow(workingRow, column);
    const color =
      clip.colors[MOTIFS[clip.motif](column, topRow - 1, clip.colors.length)];
    return `<g transform="translate(${(column + 0.5) * tile.width} ${getNeedleY(topRow) + 3}) rotate(12)">
      <ellipse rx="11" ry="24" fill="${color}"/><ellipse rx="11" ry="24" fill="url(#shade)"/>
    </g>`;
  });
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="wood" x2="0" y2="1"><stop stop-color="#EBC795"/><stop offset="1" stop-color="#9A6B3C"/></linearGradient>
    <radialGradient id="shade" fx="0.35" fy="0.3"><stop offset="0.45" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/></radialGradient>
    <path d="M${BALL.x},${BALL.y} C${BALL.x},${NEEDLE_Y - 60} ${tipX},${NEEDLE_Y - 170} ${tipX},${getNeedleY(row)}"
      fill="none" stroke="${clip.colors[0]}" stroke-width="12" stroke-linecap="round"/>
    ${drawYarnBall(clip.colors[0])}
    ${drawNeedle(tipX, getNeedleY(row + 1), -direction)}
    ${drawNeedle(tipX, getNeedleY(row), direction)}
    ${loops.join('')}
  </svg>`);
}

/** Draws the knitting after `rowProgress` rows, as raw pixels in `FRAME_FORMAT`. */
export function drawFrame(
  clip: SampleClip,
  rowProgress: number,
): Promise<Buffer> {
  const workingRow = getWorkingRow(rowProgress);
  return sharp({ create: { ...FRAME_FORMAT, background: clip.backdropColor } })
    .composite([
      {
        input: Buffer.from(paintFabric(clip, workingRow).buffer),
        raw: FRAME_FORMAT,
      },
      { input: drawTools(clip, workingRow) },
    ])
    .raw()
    .toBuffer();
}
