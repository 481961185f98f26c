import { expect, test } from 'vitest';
import { findSizeGroups } from './size-groups.ts';

test.each([
  ['Cast on 84 (90, 96, 102) sts', ['84 90 96 102']],
  ['Cast on 84(90,96) sts', ['84 90 96']],
  ['18 (20,\r\n22, 24) times, for 8.5 (9, 9½) in', ['18 20 22 24', '8.5 9 9½']],
  ['work 4 (4, 6, 6) (8, 8, 10) rows', ['4 4 6 6 8 8 10']],
  ['Cast on 57[61:65:69] sts', ['57 61 65 69']],
  ['Legg opp 80 (84) 88 (92) 96 m', ['80 84 88 92 96']],
  ['until 4¾" (5¼", 6") or 12 cm (13, 15)', ['4¾ 5¼ 6', '12 13 15']],
  ['Place the 47, (49, 52) sts', ['47 49 52']],
  ['(80) 84 (88) sts', ['80 84 88']],
  ['repeat - (-, 2, 3) times', ['- - 2 3']],
  ['for 2 (3, 4)\r\n5. Bind off', ['2 3 4']],
  ['4 (10) cm, then (k2, p2) 3 times', []],
])('finds the sizes in %j', (text, expected) => {
  const groups = findSizeGroups(text).map(ranges =>
    ranges.map(({ start, end }) => text.slice(start, end)).join(' '),
  );
  expect(groups).toEqual(expected);
});
