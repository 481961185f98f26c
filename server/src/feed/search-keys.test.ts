import { hash } from 'node:crypto';
import {
  convertHexToLab,
  getDeltaE,
  SIMILAR_DELTA_E,
} from '@woolgather/domain/color/distance';
import { SWATCH_COLORS } from '@woolgather/domain/color/names';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getColorCell, listNearbyColorCells } from './color-cells.ts';
import { getRangeKeys, getValueKeys, MAX_RANGE_VALUE } from './range-keys.ts';
import { getProjectKeys } from './search-keys.ts';

const valueArbitrary = fc.nat(MAX_RANGE_VALUE);
const labArbitrary = fc
  .nat(0xffffff)
  .map(rgb => convertHexToLab(`#${rgb.toString(16).padStart(6, '0')}`));

test('a value shares a key with exactly the ranges that contain it', () => {
  fc.assert(
    fc.property(
      valueArbitrary,
      valueArbitrary,
      valueArbitrary,
      (minimum, maximum, other) => {
        const rangeKeys = getRangeKeys(minimum, maximum);
        for (const value of [
          other,
          minimum,
          maximum,
          Math.max(minimum - 1, 0),
          Math.min(maximum + 1, MAX_RANGE_VALUE),
        ]) {
          expect(getValueKeys(value).some(key => rangeKeys.includes(key))).toBe(
            value >= minimum && value <= maximum,
          );
        }
      },
    ),
  );
});

test('a value beyond the largest key is found by a range beyond it', () => {
  expect(getValueKeys(1_000_000)).toContain(getRangeKeys(900_000, Infinity)[0]);
});

test('the cells near a swatch hold every similar color', () => {
  fc.assert(
    fc.property(
      labArbitrary,
      fc.array(labArbitrary, { minLength: 300 }),
      (swatch, colors) => {
        const similarColors = colors.filter(
          color => getDeltaE(swatch, color) <= SIMILAR_DELTA_E,
        );
        expect(listNearbyColorCells(swatch)).toEqual(
          expect.arrayContaining(similarColors.map(getColorCell)),
        );
      },
    ),
  );
});

test('stored keys and preset swatches do not change without a migration', () => {
  const keys = getProjectKeys(
    {
      craft: 'crochet',
      difficulty: 'advanced',
      yarnWeight: 'super_bulky',
      needleMm: 4.5,
      totalYards: 350,
      createdAt: new Date('2026-01-01'),
    },
    {
      words: ['mittens'],
      fibers: ['wool'],
      colors: SWATCH_COLORS.map(color => convertHexToLab(color.hex)),
    },
  );
  expect(hash('sha1', keys.join())).toMatchInlineSnapshot(
    `"3f2ce48e75bd7c91eccf908a1c44913da8dc5906"`,
  );
});
