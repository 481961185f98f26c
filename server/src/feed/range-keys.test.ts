import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getRangeKeys,
  getRoughRangeKeys,
  getValueKeys,
  MAX_RANGE_VALUE,
} from './range-keys.ts';

const valueArbitrary = fc.nat(MAX_RANGE_VALUE);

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

test('a rough range has a key of every value in the range', () => {
  fc.assert(
    fc.property(
      fc.tuple(valueArbitrary, valueArbitrary, valueArbitrary),
      values => {
        const [minimum, value, maximum] = values.toSorted(
          (first, second) => first - second,
        );
        const rangeKeys = getRoughRangeKeys(minimum, maximum);
        expect(getValueKeys(value).some(key => rangeKeys.includes(key))).toBe(
          true,
        );
      },
    ),
  );
});
