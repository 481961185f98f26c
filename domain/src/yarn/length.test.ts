import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertFromYards,
  convertToYards,
  coversLength,
  formatLength,
} from './length.ts';

const metersArbitrary = fc.integer({ min: 1, max: 2000 });

test('whole balls cover their total in meters', () => {
  fc.assert(
    fc.property(
      metersArbitrary,
      fc.integer({ min: 1, max: 40 }),
      (meters, ballCount) =>
        coversLength(
          convertToYards(meters, 'm') * ballCount,
          convertToYards(meters * ballCount, 'm'),
        ),
    ),
    { numRuns: 2000 },
  );
});

test('float error in a fraction of a skein decides nothing', () => {
  fc.assert(
    fc.property(fc.nat(999), fc.nat(9999), (skeinHundredths, yardTenths) =>
      coversLength(
        (skeinHundredths / 100) * (yardTenths / 10),
        (skeinHundredths * yardTenths) / 1000,
      ),
    ),
    { numRuns: 5000 },
  );
});

test('a hundredth of a yard too little does not cover', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      centiyards => !coversLength(centiyards / 100, (centiyards + 1) / 100),
    ),
  );
});

test('meters survive conversion to yards', () => {
  fc.assert(
    fc.property(metersArbitrary, meters => {
      expect(convertFromYards(convertToYards(meters, 'm'), 'm')).toBeCloseTo(
        meters,
        9,
      );
    }),
  );
});

test.each([
  [1239.6, 'yd', '1,240 yd'],
  [218.72, 'm', '200 m'],
  [0.25, 'yd', '0.25 yd'],
])('formats %d yards in %s as %s', (yards, unit, expected) => {
  expect(formatLength(yards, unit)).toBe(expected);
});
