import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SWATCH_COLORS } from '../color/names.ts';
import { listSwatchNames } from '../color/swatches.ts';
import { proposeCategory } from '../projects/category-proposal.ts';
import { filterYarns } from '../stash/listing.ts';
import { createListSearch } from './list-search.ts';
import { splitWords } from './words.ts';

const searchItems = createListSearch(item => [item.text]);

function searchTexts(query, ...texts) {
  return searchItems(
    texts.map(text => ({ text })),
    query,
  ).map(item => item.text);
}

test.each([
  ['lamb’s', "Lamb's Pride"],
  ['lambs pride', 'Lamb´s Pride'],
  ['brien', 'O’Brien'],
  ['grey', 'Dove gray'],
  ['gray', 'Greys'],
  ['colours', 'Colored'],
  ['leaves', 'Leaf'],
  ['4 ply', 'Regia 4ply'],
  ['4ply', 'Regia 4-ply'],
  ['salt and pepper', 'Salt&Pepper'],
  ['jumper', 'Sunday sweater'],
  ['mütze', 'Babymützen'],
  ['tuch', 'Dreieckstuch'],
  ['socks', 'Bedsocks'],
  ['모자', '아기모자'],
  ['ma', 'Malabrigo'],
])('"%s" finds "%s"', (query, text) => {
  expect(searchTexts(query, text)).toEqual([text]);
});

test.each([
  ['hat', 'That Manhattan hatchling'],
  ['red', 'Embroidered redwood'],
  ['ring', 'Herringbone wandering'],
  ['lace', 'Necklace'],
  ['star', 'Mustard'],
  ['top', 'Top-down octopus'],
  ['%', 'Anything'],
])('"%s" does not find "%s"', (query, text) => {
  expect(searchTexts(query, text)).toEqual([]);
});

test('a short word that some item has is not taken as half typed', () => {
  expect(searchTexts('cat', 'Cathedral', 'Two cats')).toEqual(['Two cats']);
});

test('any text with a word finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      fc.pre(splitWords(text).length > 0);
      expect(searchTexts(text, text)).toEqual([text]);
    }),
  );
});

test('a stash yarn is found by the ply name of its weight', () => {
  const yarns = ['fingering', 'dk'].map(weight => ({
    weight,
    colorName: '',
    colorHex: null,
    brand: '',
    name: '',
    dyeLot: '',
    fiber: {},
    location: '',
    shop: '',
    extraColorHexes: [],
    colorPattern: 'solid',
    notes: '',
  }));
  expect(filterYarns(yarns, { query: '4 ply', weights: [] })).toEqual([
    yarns[0],
  ]);
});

test.each([
  ['Harbor yoke', 'sweater'],
  ['Sweater vest for my doll', 'vest'],
  ['Cardigan, top down', 'cardigan'],
  ['Hitchhiker in sock yarn', null],
  ['Sock monkey', 'toy'],
  ['For Dad: two scarves', 'scarf'],
  ['Manhattan', null],
])('the title "%s" proposes the category %s', (title, expected) => {
  expect(proposeCategory(title)).toBe(expected);
});

test('each preset swatch stands for itself alone', () => {
  expect(SWATCH_COLORS.map(({ hex }) => listSwatchNames(hex))).toEqual(
    SWATCH_COLORS.map(({ name }) => [name]),
  );
});
