import { expect, test } from 'vitest';
import { parseFiber } from './fiber-text.ts';

test.each([
  ['70% wool / 30% alpaca', { wool: 70, alpaca: 30 }],
  ['Lambswool 80, nylon 20', { wool: 80, nylon: 20 }],
  ['75/25 superwash merino wool/polyamide', { merino: 75, nylon: 25 }],
  ['66,5 % cotton; 33,5 % flax', { cotton: 66.5, linen: 33.5 }],
  ['50% Shetland wool, 50% BFL', { wool: 100 }],
  ['90% wool, 10% Stellina', { wool: 90, stellina: 10 }],
  ['Pure new wool', { wool: 100 }],
])('reads %j', (text, expected) => {
  expect(parseFiber(text)).toEqual(expected);
});

test.each(['Cotton, silk', 'merino silk', 'wool blend', '80% wool', 'soft'])(
  'does not guess at %j',
  text => {
    expect(parseFiber(text)).toBeNull();
  },
);
