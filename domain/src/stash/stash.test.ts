import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { convertToYards, formatLength } from '../yarn/length.ts';
import { findSameLot } from './identity.ts';
import {
  completeLabel,
  listLinesWithoutFiber,
  listLineTemplates,
  rankLines,
} from './lines.ts';
import { filterYarns, sortYarns } from './listing.ts';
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
    reservedYards: 0,
    colorPattern: 'solid',
    location: '',
    shop: '',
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

  test.each([
    [{ colorGroups: ['red', 'gray'] }, ['Ash', 'Poppy']],
    [{ locations: ['Cedar chest'] }, ['Ash']],
    [{ minFreeYards: 1000 }, ['Midnight']],
  ])('the filter %j keeps %j', (filter, expected) => {
    expect(listNames(filterYarns(yarns, { query: '', ...filter }))).toEqual(
      expected,
    );
  });

  test('the length filter leaves out what is set aside', () => {
    expect(
      filterYarns([buildYarn({ reservedYards: 1 })], {
        query: '',
        minFreeYards: 400,
      }),
    ).toEqual([]);
  });

  test('a multicolor yarn is found by each of its colors', () => {
    const yarn = buildYarn({
      colorPattern: 'speckled',
      extraColorHexes: ['#C0222F'],
    });
    expect(
      filterYarns([yarn], { query: 'blue', colorGroups: ['red'] }),
    ).toEqual([yarn]);
  });
});

describe('yarn lines', () => {
  const yarns = [
    buildYarn({ name: 'Cordonnet', weight: 'thread', skeins: 50 }),
    buildYarn({ colorName: 'Poppy' }),
    buildYarn({ colorName: 'Ash' }),
    buildYarn({ colorName: 'Sky', fiber: { wool: 100 } }),
  ];

  test('the line that suits most projects is asked for first, not the longest', () => {
    const projects = [{ yarns: [{ weight: 'dk', yardsNeeded: 300 }] }] as const;
    expect(rankLines(listLinesWithoutFiber(yarns), projects)).toMatchObject([
      { yarns: yarns.slice(1, 3), projectCount: 1 },
      { yarns: [yarns[0]], projectCount: 0 },
    ]);
  });

  test('a line that would only serve the same needs again comes later', () => {
    const lines = [{ skeins: 9 }, { skeins: 8 }, { weight: 'aran' }].map(
      fields => [buildYarn(fields)],
    );
    const projects = (['dk', 'dk', 'aran'] as const).map(weight => ({
      yarns: [{ weight, yardsNeeded: 100 }],
    }));
    expect(rankLines(lines, projects).map(line => line.yarns)).toEqual([
      lines[0],
      lines[2],
      lines[1],
    ]);
  });

  test('a typed name completes to the line’s yarn whose fiber is known', () => {
    expect(
      completeLabel(listLineTemplates(yarns), { brand: '', name: 'solj' })
        .yarns,
    ).toEqual([yarns[3]]);
  });
});
