import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countMembers,
  getAverageProgress,
  subtractFromHistogram,
} from './progress.ts';

const percent = fc.integer({ min: 0, max: 100 });

function createHistogram(percents: number[]) {
  return Object.fromEntries(
    percents.map(value => [
      value,
      percents.filter(other => other === value).length,
    ]),
  );
}

test('a histogram counts like the list of visible members', () => {
  fc.assert(
    fc.property(
      fc.array(percent),
      fc.array(percent),
      percent,
      (visible, invisible, minPercent) => {
        const histogram = subtractFromHistogram(
          createHistogram([...visible, ...invisible]),
          invisible,
        );
        expect(countMembers(histogram, minPercent)).toBe(
          visible.filter(value => value >= minPercent).length,
        );
      },
    ),
  );
});

test('the average stays under 100 while one member is unfinished', () => {
  expect(getAverageProgress({ 99: 1, 100: 4999 })).toBe(99);
});

test('the average of no members is 0', () => {
  expect(getAverageProgress({})).toBe(0);
});
