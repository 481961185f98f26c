import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLinkPath } from '../../src/navigation/links.ts';
import { listUrls, splitLinks } from '../../src/services/textLinks.ts';

test.each([
  ['See Https://example.com/a.', 'https://example.com/a'],
  ['At www.example.com/hat, free', 'https://www.example.com/hat'],
  [
    'https://example.org/wiki/a_(knitting)',
    'https://example.org/wiki/a_(knitting)',
  ],
  ['(https://example.com/a?b=1).', 'https://example.com/a?b=1'],
  ['[https://example.com/a]', 'https://example.com/a'],
  ['https://example.com/a🧶', 'https://example.com/a'],
  ['https://example.com❤️', 'https://example.com'],
  ['“https://example.com/mütze”', 'https://example.com/mütze'],
  ['Dyed by woolgather://users/fern_loop.', 'woolgather://users/fern_loop'],
])('%s links to %s', (text, url) => {
  expect(listUrls(text)).toEqual([url]);
});

test.each(['K2.no more', 'Awww.so soft', 'intent://scan'])(
  '%s has no link',
  text => {
    expect(listUrls(text)).toEqual([]);
  },
);

test('a name in a link’s path is no mention', () => {
  const segments = splitLinks('@fernloop https://example.com/x?by=@oddskein');
  expect(segments.flatMap(segment => segment.username ?? [])).toEqual([
    'fernloop',
  ]);
});

test('splitting loses no text', () => {
  const part = fc.constantFrom(
    'https://',
    'www.',
    'a.com',
    '/',
    ' ',
    '(',
    ')',
    '🧶',
    '@abc',
    '.',
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const text = parts.join('');
      expect(
        splitLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test.each([
  ['woolgather://projects/1?x=1', 'projects/1'],
  ['https://wool.example/open/projects/1#top', 'projects/1'],
  ['https://wool.example.com/open/projects/1', undefined],
])('the path of %s is %s', (url, path) => {
  expect(parseLinkPath(url, 'https://wool.example')).toBe(path);
});
