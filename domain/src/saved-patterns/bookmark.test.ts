import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBookmark, findBookmarkedLine, splitLines } from './bookmark.ts';

test('splits on the line breaks of pasted text', () => {
  expect(splitLines('Cast on \r\n\r\nKnit\u2028Purl')).toEqual([
    'Cast on',
    '',
    'Knit',
    'Purl',
  ]);
});

test('splits a long paragraph into sentences', () => {
  const sentences = [
    '2. Cast on 90 with 4.5 mm needles and work k2, p1 rib for approx. 4 cm.',
    'Add four short rows at the back neck, then increase evenly to 140.',
  ];
  expect(splitLines(sentences.join(' '))).toEqual(sentences);
});

test('keeps a short row whole', () => {
  expect(splitLines('Row 3: k2, p2. Turn.')).toHaveLength(1);
});

test('a bookmark keeps its line among identical ones', () => {
  const linesArbitrary = fc.array(
    fc.constantFrom('Knit', 'Purl', 'k2tog, '.repeat(40)),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(linesArbitrary, fc.nat(), (lines, seed) => {
      const index = seed % lines.length;
      expect(
        findBookmarkedLine(lines, createBookmark(lines[index], index)),
      ).toBe(index);
    }),
  );
});

test('a bookmark follows its line when an update inserts others above it', () => {
  expect(
    findBookmarkedLine(
      ['Errata', '', 'Row 1', 'Row 2'],
      createBookmark('Row 2', 1),
    ),
  ).toBe(3);
});

test('a bookmark marks nothing when an update removes its line', () => {
  expect(
    findBookmarkedLine(['Row 1', 'Row 3'], createBookmark('Row 2', 1)),
  ).toBeUndefined();
});
