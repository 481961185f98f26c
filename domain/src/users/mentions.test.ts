import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  completeMention,
  listMentionedUsernames,
  splitMentions,
} from './mentions.ts';

test.each([
  ['@Fernloop, (@purl_jam) and @fernloop!', ['fernloop', 'purl_jam']],
  ['Write to fern@example.com', []],
  ['https://example.com/@fernloop', []],
  ['20 sts @ 4 in', []],
])('%s mentions %j', (text, expected) => {
  expect(listMentionedUsernames(text)).toEqual(expected);
});

test('splitting loses no text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('@', 'fern', ' ', '.', '🧶') }),
      text => {
        expect(
          splitMentions(text)
            .map(segment => segment.text)
            .join(''),
        ).toBe(text);
      },
    ),
  );
});

test('completing replaces only the mention being typed', () => {
  expect(completeMention('@oddskein ask @fe', 'fernloop')).toBe(
    '@oddskein ask @fernloop ',
  );
});
