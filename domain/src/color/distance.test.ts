import { describe, expect, test } from 'vitest';
import { convertHexToLab, getDeltaE, getHexDeltaE } from './distance.ts';

const TOLERANCE = 0.02;

// Bruce Lindbloom's values for sRGB under D65, as listed in go-colorful's tests (MIT).
describe('convertHexToLab', () => {
  test.each([
    ['#FFFFFF', 100, 0, 0],
    ['#000000', 0, 0, 0],
    ['#FF0000', 53.2408, 80.0925, 67.2032],
    ['#00FF00', 87.7347, -86.1827, 83.1793],
    ['#0000FF', 32.297, 79.1875, -107.8602],
    ['#00FFFF', 91.1132, -48.0875, -14.1312],
    ['#FF00FF', 60.3242, 98.2343, -60.8249],
    ['#FFFF00', 97.1393, -21.5537, 94.478],
  ])('%s agrees with the published Lab value', (hex, l, a, b) => {
    expect(getDeltaE(convertHexToLab(hex), { l, a, b })).toBeLessThan(
      TOLERANCE,
    );
  });
});

// From ColorAide's tests (MIT).
describe('getHexDeltaE', () => {
  test.each([
    ['#FF0000', 0],
    ['#FFA500', 61.3442],
    ['#FFFF00', 114.0364],
    ['#008000', 133.1035],
    ['#0000FF', 176.3085],
    ['#4B0082', 128.0797],
    ['#EE82EE', 107.9504],
    ['#000000', 117.3239],
    ['#FFFFFF', 114.5315],
    ['#808080', 104.5506],
  ])('red to %s agrees with the published CIE76 distance', (hex, expected) => {
    expect(Math.abs(getHexDeltaE('#FF0000', hex) - expected)).toBeLessThan(
      TOLERANCE,
    );
  });
});
