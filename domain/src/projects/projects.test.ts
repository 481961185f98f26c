import { describe, expect, test } from 'vitest';
import { validateInput } from '../validation/validate.ts';
import { formatMillimeters, getUsSize } from './needles.ts';
import { projectDetailsSchema, updateProjectSchema } from './requests.ts';
import { convertAmountToYards, isSameYarn } from './yarn-products.ts';
import { getMainWeight, getPalette } from './yarn-summary.ts';

function validateDetails(fields) {
  return validateInput(projectDetailsSchema, {
    title: 'Hat',
    difficulty: 'easy',
    needleMm: 4,
    ...fields,
  });
}

describe('needle and hook sizes', () => {
  test.each([
    [undefined, 30, 'Enter 2.0–25.0 mm'],
    ['knit', 1.99, 'Enter 2.0–25.0 mm'],
    ['knit', 2, undefined],
    ['knit', 25, undefined],
    ['Crochet', 0.5, undefined],
    ['crochet', 0.4, 'Enter 0.5–25.0 mm'],
  ])('%s at %d mm gives the error %s', (craft, needleMm, expected) => {
    expect(validateDetails({ craft, needleMm }).fields?.needleMm).toBe(
      expected,
    );
  });

  test('the US size depends on the craft', () => {
    expect([
      getUsSize('knit', 5),
      getUsSize('crochet', 5),
      getUsSize('knit', 7),
    ]).toEqual(['8', 'H-8', undefined]);
  });

  test('shows one or two decimals', () => {
    expect([10, 4.5, 2.25].map(formatMillimeters)).toEqual([
      '10.0 mm',
      '4.5 mm',
      '2.25 mm',
    ]);
  });
});

describe('pattern links', () => {
  test.each([
    ['example.com/hat?size=2', 'https://example.com/hat?size=2'],
    ['Http://example.com/Hat', 'http://example.com/Hat'],
    [
      'https://strikkeglæde.example/sølje',
      'https://strikkeglæde.example/sølje',
    ],
  ])('%s is stored as %s', (patternUrl, expected) => {
    expect(validateDetails({ patternUrl }).value.patternUrl).toBe(expected);
  });

  test.each([
    'tel:5550100',
    'file:///pattern.pdf',
    'my own design',
    'https://shop.example@other.example',
  ])('%s is refused', patternUrl => {
    expect(validateDetails({ patternUrl }).fields).toHaveProperty('patternUrl');
  });
});

describe('yarn summary', () => {
  const createYarn = (colorHex, yardsNeeded, weight = 'dk') => ({
    colorHex,
    yardsNeeded,
    weight,
  });

  test('the weight with the most length in all is the main one', () => {
    const colors = [...'abc'].map(color => createYarn(color, 400));
    expect(getMainWeight([createYarn('d', 450, 'lace'), ...colors])).toBe('dk');
  });

  test.each([
    [900, 'dk'],
    [50, 'aran'],
  ])(
    'two strands of %d yd held as DK beside 600 yd of aran give %s',
    (yards, expected) => {
      const strands = ['fingering', 'lace'].map(weight => ({
        ...createYarn('a', yards, weight),
        heldTogether: true,
      }));
      expect(
        getMainWeight([...strands, createYarn('b', 600, 'aran')], 'dk'),
      ).toBe(expected);
    },
  );

  test('the first of two weights of equal length is the main one', () => {
    expect(
      getMainWeight([
        createYarn('a', 5, 'aran'),
        createYarn('b', 90, 'lace'),
        createYarn('c', 90),
      ]),
    ).toBe('lace');
  });

  test('the palette is five distinct colors, longest entry first', () => {
    const yarns = [...'abcdeff'].map((color, index) =>
      createYarn(color, index + 1),
    );
    expect(getPalette(yarns)).toEqual([...'fedcb']);
  });
});

test('an edit gains no default values', () => {
  expect(validateInput(updateProjectSchema, {}).value).toEqual({});
});

test.each([
  [1.5, 'skeins', { yardsPerSkein: 200 }, 300],
  [75, 'grams', { yardsPerSkein: 200, gramsPerSkein: 50 }, 300],
  [75, 'grams', { yardsPerSkein: 200, gramsPerSkein: null }, null],
])('%d %s of %j is %s yd', (amount, unit, size, expected) => {
  expect(convertAmountToYards(amount, unit, size)).toBe(expected);
});

test.each([
  [{ name: 'lamb’s pride' }, true],
  [{ colorHex: '#25527D' }, true],
  [{ name: 'Croft' }, false],
  [{ weight: 'lace' }, false],
  [{ colorName: 'Peat' }, false],
  [{ colorHex: '#C0222F' }, false],
])('after the edit %j a yarn is the same one: %s', (changes, expected) => {
  const yarn = {
    name: "Lamb's Pride",
    weight: 'dk',
    colorName: 'Harbor',
    colorHex: '#224F7A',
  };
  expect(isSameYarn(yarn, { ...yarn, ...changes })).toBe(expected);
});
