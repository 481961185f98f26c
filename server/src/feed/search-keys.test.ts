import {
  convertHexToLab,
  getDeltaE,
  SIMILAR_DELTA_E,
} from '@woolgather/domain/color/distance';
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

test('the keys that are stored for a project do not change', () => {
  const keys = getProjectKeys({
    craft: 'crochet',
    difficulty: 'advanced',
    yarnWeight: 'super_bulky',
    palette: ['#1F4E79'],
    needleMm: 4.5,
    totalYards: 350,
    createdAt: new Date('2026-01-01'),
  });
  expect(keys.join(' ')).toMatchInlineSnapshot(
    `"1000001 2000003 3000007 4024833 5000000 5065537 5131100 5197058 6000000 6065537 6131093 6196958 7000004 7065615 7132350 7217062"`,
  );
});
