import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { convertToYards, formatLength } from '../yarn/length.ts';
import { findSameLot } from './identity.ts';
import { filterYarns, listColorShares, sortYarns } from './listing.ts';
import {
  convertGramsToSkeins,
  getRemainingSkeins,
  getTotalYards,
} from './quantity.ts';

function buildYarn(overrides = {}) {
  return {
    id: 'stored',
    brand: 'Fjellgarn',
    name: 'Sølje',
    colorName: 'Midnight',
    colorHex: '#1F4E79',
    dyeLot: '0417',
    weight: 'dk',
    fiber: {},
    yardsPerSkein: 200,
    skeins: 2,
    location: '',
    notes: '',
    ...overrides,
  };
}

describe('quantity', () => {
  test('80 g of a 113 g, 420 yd skein is 297 yd', () => {
    const yards = getTotalYards({
      yardsPerSkein: 420,
      skeins: convertGramsToSkeins(80, 113),
    });
    expect(formatLength(yards, 'yd')).toBe('297 yd');
  });

  test('using a yarn’s whole length in meters leaves exactly zero', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2000 }),
        fc.integer({ min: 1, max: 40 }),
        (meters, skeins) => {
          const yarn = { yardsPerSkein: convertToYards(meters, 'm'), skeins };
          expect(
            getRemainingSkeins(yarn, convertToYards(meters * skeins, 'm')),
          ).toBe(0);
        },
      ),
    );
  });

  test('a deduction takes what was used and stops at zero', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1000 }), usedYards => {
        const skeins = getRemainingSkeins(
          { yardsPerSkein: 137, skeins: 3 },
          usedYards,
        );
        expect(skeins * 137).toBeCloseTo(Math.max(411 - usedYards, 0), 6);
      }),
    );
  });
});

describe('the same lot', () => {
  const stash = [buildYarn()];

  test('is found whatever the letter case and accents', () => {
    expect(findSameLot(stash, buildYarn({ id: 'new', name: 'SOLJE' }))).toBe(
      stash[0],
    );
  });

  test.each([{ dyeLot: '417' }, { colorName: 'Dawn' }, { weight: 'aran' }])(
    'excludes a yarn with %j',
    difference => {
      expect(
        findSameLot(stash, buildYarn({ id: 'new', ...difference })),
      ).toBeUndefined();
    },
  );

  test('excludes an unbranded yarn that only shares a color name', () => {
    const unbranded = buildYarn({ brand: '', name: '' });
    expect(
      findSameLot([unbranded], {
        ...unbranded,
        id: 'new',
        colorHex: '#8DB8DE',
      }),
    ).toBeUndefined();
  });
});

describe('listing', () => {
  const yarns = [
    buildYarn({ colorName: 'Mystery', colorHex: null }),
    buildYarn({ colorName: 'Sky', colorHex: '#8DB8DE', weight: 'lace' }),
    buildYarn({
      colorName: 'Ash',
      colorHex: '#888888',
      location: 'Cedar chest',
    }),
    buildYarn({ colorName: 'Midnight', skeins: 5 }),
    buildYarn({ colorName: 'Poppy', colorHex: '#C0222F' }),
  ];
  const listNames = results => results.map(yarn => yarn.colorName);

  test('sorts by color group, dark to light, with unknown colors last', () => {
    expect(listNames(sortYarns(yarns, 'color'))).toEqual([
      'Poppy',
      'Midnight',
      'Sky',
      'Ash',
      'Mystery',
    ]);
  });

  test.each([
    ['solje CEDAR', [], ['Ash']],
    ['blue', [], ['Sky', 'Midnight']],
    ['blue', ['lace'], ['Sky']],
  ])('searching %j in weights %j finds %j', (query, weights, expected) => {
    expect(listNames(filterYarns(yarns, { query, weights }))).toEqual(expected);
  });

  test('the color strip sums each group under its longest yarn’s color', () => {
    expect(listColorShares(yarns)).toEqual([
      { colorHex: '#C0222F', yards: 400 },
      { colorHex: '#1F4E79', yards: 1400 },
      { colorHex: '#888888', yards: 400 },
      { colorHex: null, yards: 400 },
    ]);
  });
});
