import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { defineText, foldText } from './text.ts';
import { validateInput } from './validate.ts';

describe('defineText', () => {
  const isAccepted = text => !defineText(5).validate(text).error;

  test('limits characters as a person sees them', () => {
    const characterArbitrary = fc.constantFrom(
      'a',
      'e\u0301',
      '編',
      '🧶',
      '🇳🇴',
      '👩‍👩‍👧‍👦',
    );
    fc.assert(
      fc.property(
        fc.array(characterArbitrary, { minLength: 1 }),
        characters =>
          isAccepted(characters.join('')) === characters.length <= 5,
      ),
    );
  });

  test('trims before counting', () => {
    expect(defineText(5).validate('  purls \n')).toEqual({ value: 'purls' });
  });

  test.each([
    ['only spaces', '   '],
    ['one character with endless accents', `a${'\u0301'.repeat(80)}`],
    ['NUL', 'a\0b'],
    ['an unpaired high surrogate', 'a\ud83e'],
    ['an unpaired low surrogate', '\uddf6a'],
  ])('refuses %s', (_description, text) => {
    expect(isAccepted(text)).toBe(false);
  });
});

describe('foldText', () => {
  test('removes case and accents', () => {
    expect(foldText('Sølje ÉCUME Straße Łódź İzmir')).toBe(
      'solje ecume strasse lodz izmir',
    );
  });

  test('gives one result for composed and decomposed text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        text =>
          foldText(text.normalize('NFC')) === foldText(text.normalize('NFD')),
      ),
    );
  });
});

test.each([
  '\u200b \u3164',
  '\u180e',
  '\ufe0f',
  '\uffa0',
  '\u{e0020}',
  '\u2800',
  '\u115f\u0007',
])('text of only the invisible characters %j counts as empty', text => {
  expect(validateInput(defineText(10), text).fields).toEqual({
    '': 'This is required',
  });
});

test.each([
  [`Hi${'\n'.repeat(200)}there`, 'Hi\n\nthere'],
  [`Hi${'\r\n\u3164 '.repeat(20)}\nthere`, 'Hi\n\nthere'],
  ['Row 1\n\n\n  k2, p2', 'Row 1\n\n\n  k2, p2'],
])('only a long run of blank lines is shortened (%#)', (text, expected) => {
  expect(defineText(300).validate(text)).toEqual({ value: expected });
});
