import { expect, test } from 'vitest';
import { unwrapLines } from './page-text.ts';

test('joins the lines of a wrapped sentence', () => {
  expect(unwrapLines('Cast on 84\r\n(90,\r\n96) sts and\r\njoin.')).toBe(
    'Cast on 84 (90, 96) sts and join.',
  );
});

test.each([
  'Row 1: knit\r\nRow 2: purl',
  '1. Knit\r\n2. Purl',
  'Rib:\r\nk2, p2',
])('keeps the lines of %j apart', text => {
  expect(unwrapLines(text)).toBe(text);
});
