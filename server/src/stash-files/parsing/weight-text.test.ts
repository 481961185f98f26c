import { expect, test } from 'vitest';
import { detectWeightScale, parseWeights } from './weight-text.ts';

test.each([
  ['Super Bulky (5-6 wpi)', ['super_bulky']],
  ['super_chunky', ['super_bulky']],
  ['Light Fingering', ['fingering']],
  ['light worsted', ['dk']],
  ['Thread, size 40', ['thread']],
  ['4-ply', ['fingering']],
  ['Aran, 2 ply', ['aran']],
  ['4 - Medium', ['worsted']],
  ['#3', ['dk']],
  ['DK / Sport', ['dk', 'sport']],
  ['100g', []],
])('reads %j as %j', (text, expected) => {
  expect(parseWeights(text, 'category')).toEqual(expected);
});

test.each([
  [['4', '3', '5'], 'worsted'],
  [['4', '8', '10'], 'fingering'],
])('in a column of %j, 4 is %s', (column, expected) => {
  expect(parseWeights('4', detectWeightScale(column))).toEqual([expected]);
});
