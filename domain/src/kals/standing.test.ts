import { expect, test } from 'vitest';
import { getStanding } from './standing.ts';

const steps = [
  { date: '2027-02-01', targetPercent: 30 },
  { date: '2027-02-08', targetPercent: 70 },
];

test.each([
  [
    'a step is on track through its due date',
    false,
    '2027-02-01',
    0,
    'on_track',
  ],
  ['a step is behind after its due date', false, '2027-02-02', 29, 'behind'],
  ['a clue is awaited before its day', true, '2027-01-31', 0, 'waiting'],
  [
    'a clue is on track until the next is released',
    true,
    '2027-02-07',
    0,
    'on_track',
  ],
  [
    'a clue is behind once the next is released',
    true,
    '2027-02-08',
    0,
    'behind',
  ],
  ['the last clue is never behind', true, '2027-03-01', 30, 'on_track'],
])('%s', (_title, mystery, today, progress, expectedPace) => {
  expect(getStanding({ mystery, today, steps }, progress)?.pace).toBe(
    expectedPace,
  );
});

test('the next step is the first one not yet reached', () => {
  expect(
    getStanding({ mystery: false, today: '2027-01-01', steps }, 30)?.nextStep,
  ).toBe(steps[1]);
});

test('there is no standing after the last step', () => {
  expect(
    getStanding({ mystery: false, today: '2027-01-01', steps }, 70),
  ).toBeNull();
});
