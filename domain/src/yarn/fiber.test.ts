import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validateInput } from '../validation/validate.ts';
import { formatFiber } from './fiber.ts';
import { fiberSchema } from './schemas.ts';

test('accepts any split of 100 into tenths of a percent', () => {
  const tenthsArbitrary = fc.integer({ min: 1, max: 499 });
  fc.assert(
    fc.property(tenthsArbitrary, tenthsArbitrary, (wool, silk) => {
      const fiber = {
        wool: wool / 10,
        silk: silk / 10,
        nylon: (1000 - wool - silk) / 10,
      };
      expect(validateInput(fiberSchema, fiber).value).toEqual(fiber);
    }),
  );
});

test('accepts unknown content', () => {
  expect(validateInput(fiberSchema, {}).value).toEqual({});
});

test('merges names that differ in case or spacing', () => {
  expect(validateInput(fiberSchema, { Wool: 60, 'wool ': 40 }).value).toEqual({
    wool: 100,
  });
});

test.each([
  { wool: 80, nylon: 19.9 },
  { wool: 120, nylon: -20 },
  { wool: 100, nylon: 0 },
  { ' ': 100 },
  Object.fromEntries([...'abcdefghij'].map(name => [name, 10])),
])('refuses %j', fiber => {
  expect(validateInput(fiberSchema, fiber)).toHaveProperty('fields');
});

test('formats the largest part first', () => {
  expect(formatFiber({ nylon: 20, wool: 80 })).toBe('80% wool, 20% nylon');
});
