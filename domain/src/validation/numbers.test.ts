import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDecimal, parseLength } from './numbers.ts';

const amountArbitrary = fc.nat(10_000_000).map(hundredths => hundredths / 100);

describe('parseDecimal', () => {
  test.each(['.', ','])('reads "%s" as the decimal mark', mark => {
    fc.assert(
      fc.property(
        amountArbitrary,
        amount =>
          parseDecimal(` ${String(amount).replace('.', mark)} `) === amount,
      ),
    );
  });

  test('reads a number that lacks digits on one side of the mark', () => {
    expect([',5', '4.'].map(parseDecimal)).toEqual([0.5, 4]);
  });

  test.each(['', '.', '4 mm', '1e3', '0x10', 'Infinity', '1.2.3'])(
    'refuses "%s"',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseLength', () => {
  test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])(
    'reads a length with two decimals as %s writes it',
    locale => {
      const format = new Intl.NumberFormat(locale, {
        minimumFractionDigits: 2,
      });
      fc.assert(
        fc.property(
          amountArbitrary,
          amount => parseLength(format.format(amount)) === amount,
        ),
      );
    },
  );

  test.each([
    ['1,094', 1094],
    ['218,7', 218.7],
    ['0,125', 0.125],
    ['109.361', 109.361],
    ['1.094', null],
    ['1,09,4', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseLength(text)).toBe(expected);
  });
});
