import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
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

test('keeps an abbreviation with its sentence', () => {
  const sentences = [
    'Rep. Rows 1 and 2 until the piece measures 14 cm from the cast-on edge.',
    'Work the heel flap back and forth over the first 32 stitches.',
  ];
  expect(splitLines(sentences.join(' '))).toEqual(sentences);
});

test('a bookmark keeps its line among identical ones', () => {
  const linesArbitrary = fc.array(
    fc.constantFrom('Knit', 'Purl', 'k2tog, '.repeat(40)),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(linesArbitrary, fc.nat(), (lines, seed) => {
      const lineIndex = seed % lines.length;
      expect(
        findBookmarkedLine(lines, createBookmark(lines, lineIndex)),
      ).toEqual({ lineIndex, isCertain: true });
    }),
  );
});

describe('the first "Purl." under "LEG", after an update', () => {
  const rows = ['Knit.', 'Purl.', 'Knit.', 'Purl.'];
  const lines = ['CUFF', ...rows, '', 'LEG', ...rows, 'HEEL', ...rows];
  const bookmark = createBookmark(lines, 8);

  function findAfterSplice(start, deleteCount, ...added) {
    const updated = [...lines];
    updated.splice(start, deleteCount, ...added);
    return findBookmarkedLine(updated, bookmark);
  }

  test('follows lines added at the top', () => {
    expect(findAfterSplice(0, 0, 'Errata', 'Purl.', 'Knit.', '')).toEqual({
      lineIndex: 12,
      isCertain: true,
    });
  });

  test('follows a line added just above it', () => {
    expect(findAfterSplice(8, 0, 'Place a marker.')).toEqual({
      lineIndex: 9,
      isCertain: true,
    });
  });

  test('stays on its corrected line, with doubt', () => {
    expect(findAfterSplice(8, 1, 'Purl to last 2.')).toEqual({
      lineIndex: 8,
      isCertain: false,
    });
  });

  test('is doubted when its line is removed', () => {
    expect(findAfterSplice(8, 1)?.isCertain).toBe(false);
  });

  test('is doubted when the repeat around it grows', () => {
    expect(findAfterSplice(7, 0, 'Knit.', 'Purl.')?.isCertain).toBe(false);
  });
});
