import { expect, test } from 'vitest';
import { findTargetConflict, planStepRun } from './schedule.ts';

test('four weekly clues share the work evenly and end at 100', () => {
  expect(
    planStepRun({ firstDate: '2027-02-20', stepCount: 4, intervalDays: 7 }, 0),
  ).toEqual([
    { date: '2027-02-20', targetPercent: 25 },
    { date: '2027-02-27', targetPercent: 50 },
    { date: '2027-03-06', targetPercent: 75 },
    { date: '2027-03-13', targetPercent: 100 },
  ]);
});

test.each([
  ['2027-03-08', 40, true],
  ['2027-02-22', 60, true],
  ['2027-03-08', 50, false],
])(
  'a step on %s at %d conflicts with 50 on March 1: %s',
  (date, targetPercent, expected) => {
    const steps = [{ date: '2027-03-01', targetPercent: 50 }];
    expect(
      findTargetConflict(steps, { date, targetPercent }) !== undefined,
    ).toBe(expected);
  },
);
