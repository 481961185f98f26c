import { describe, expect, test } from 'vitest';
import { getHexDeltaE } from './distance.ts';
import { SWATCH_COLORS } from './names.ts';
import { extractPalette } from './palette.ts';
import { pickColor } from './pixels.ts';
import { findNearestYarns, includeColor } from './swaps.ts';

const SIZE = 100;
const FLOORBOARDS = ['#B5803C', '#A06A2C', '#C4914B', '#8F5E28'];
const STRIPES = ['#C0222F', '#3F6A9B', '#8FD0A0', '#62408A', '#1B1B1E'];

function drawPixels(getHex) {
  const data = Array.from({ length: SIZE * SIZE }, (_, index) => [
    ...Buffer.from(
      `${getHex(index % SIZE, Math.floor(index / SIZE)).slice(1)}FF`,
      'hex',
    ),
  ]).flat();
  return { width: SIZE, height: SIZE, data };
}

/** The sock covers a tenth of the picture. */
function drawSockOnFloor(stripes) {
  return drawPixels((x, y) =>
    x >= 25 && x < 75 && y >= 40 && y < 60
      ? stripes[Math.floor(((x - 25) / 50) * stripes.length)]
      : FLOORBOARDS[Math.floor(y / 5) % FLOORBOARDS.length],
  );
}

describe('extractPalette', () => {
  test('returns the colors of the piece, not of the floor', () => {
    expect(extractPalette(drawSockOnFloor(STRIPES)).toSorted()).toEqual(
      STRIPES.toSorted(),
    );
  });

  test('returns one color for a plain piece', () => {
    expect(extractPalette(drawSockOnFloor(['#3F6A9B']))).toEqual(['#3F6A9B']);
  });

  test('returns at most five colors', () => {
    expect(
      extractPalette(drawSockOnFloor([...STRIPES, '#FAFAF7', '#F29DBA'])),
    ).toHaveLength(5);
  });

  test('returns the color of yarn that fills the picture', () => {
    expect(extractPalette(drawPixels(() => '#C0222F'))).toEqual(['#C0222F']);
  });
});

describe('pickColor', () => {
  test('ignores the shadows between stitches', () => {
    const pixels = drawPixels(x => (x % 5 === 0 ? '#000000' : '#C0222F'));
    expect(pickColor(pixels, { x: 0.5, y: 0.5 })).toBe('#C0222F');
  });

  test('stays inside the picture at its corner', () => {
    expect(pickColor(drawSockOnFloor(STRIPES), { x: 1, y: 1 })).toBe(
      FLOORBOARDS[3],
    );
  });
});

describe('findNearestYarns', () => {
  test('returns the ten nearest, nearest first', () => {
    const yarns = SWATCH_COLORS.map(({ hex }) => ({
      colorHex: hex,
      skeins: 1,
    }));
    const expected = yarns
      .map(yarn => getHexDeltaE(yarn.colorHex, '#224F7A'))
      .sort((first, second) => first - second)
      .slice(0, 10);
    expect(
      findNearestYarns(yarns, '#224F7A').map(match => match.deltaE),
    ).toEqual(expected);
  });

  test('leaves out yarn that is used up or has no color', () => {
    const yarns = [
      { colorHex: '#224F7A', skeins: 0 },
      { colorHex: null, skeins: 1 },
    ];
    expect(findNearestYarns(yarns, '#224F7A')).toEqual([]);
  });
});

test.each([
  ['#C2242F', 0],
  ['#F2D552', 4],
])('includeColor puts %s at index %d of a full palette', (hex, index) => {
  expect(includeColor(STRIPES, hex)).toEqual(STRIPES.with(index, hex));
});
