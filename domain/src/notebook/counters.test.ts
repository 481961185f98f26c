import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyCountDeltas,
  getRepeatPosition,
  getTapDeltas,
  listLinkEdits,
  sumCountDeltas,
  type CountDelta,
} from './counters.ts';
import { applyEntryChange, createEntryContent } from './entry-changes.ts';
import { listNextReminders } from './reminders.ts';

const context = { now: '2030-01-01T00:00:00.000Z', createId: randomUUID };

const createEntry = counters =>
  createEntryContent({ title: 'Hat', counters }, context);
const listCounts = counters => counters.map(counter => counter.count);

const COUNTER_IDS = ['a', 'b', 'c', 'd'];
const counterIdArbitrary = fc.constantFrom(...COUNTER_IDS);
const countersArbitrary = fc
  .tuple(
    ...COUNTER_IDS.map(id =>
      fc.record({
        id: fc.constant(id),
        name: fc.constant(id),
        count: fc.nat(3),
        linkedCounterId: fc.option(counterIdArbitrary, { freq: 2 }),
      }),
    ),
  )
  .map(counters => createEntry(counters).counters);
const tapsArbitrary = fc.array(
  fc.tuple(counterIdArbitrary, fc.constantFrom(1, -1)),
  { maxLength: 30, size: 'max' },
);

function applyTaps(initialCounters, taps) {
  let counters = initialCounters;
  const history: CountDelta[][] = [];
  for (const [counterId, step] of taps) {
    history.push(getTapDeltas(counters, counterId, step));
    counters = applyCountDeltas(counters, history[history.length - 1]);
  }
  return { counters, history };
}

test('a tap moves the linked counters with it, and none below 0', () => {
  fc.assert(
    fc.property(countersArbitrary, tapsArbitrary, (counters, taps) => {
      let groupLabels = [...COUNTER_IDS];
      for (const [index, { linkedCounterId }] of counters.entries()) {
        const ownLabel = groupLabels[index];
        const linkedLabel =
          groupLabels[COUNTER_IDS.indexOf(linkedCounterId ?? '')];
        groupLabels = groupLabels.map(label =>
          label === linkedLabel ? ownLabel : label,
        );
      }
      let expected = listCounts(counters);
      for (const [counterId, step] of taps) {
        const tappedIndex = COUNTER_IDS.indexOf(counterId);
        if (expected[tappedIndex] + step >= 0) {
          expected = expected.map((count, index) =>
            groupLabels[index] === groupLabels[tappedIndex]
              ? Math.max(count + step, 0)
              : count,
          );
        }
      }
      expect(listCounts(applyTaps(counters, taps).counters)).toEqual(expected);
    }),
  );
});

test('undoing every tap restores every count', () => {
  fc.assert(
    fc.property(countersArbitrary, tapsArbitrary, (initialCounters, taps) => {
      const { counters, history } = applyTaps(initialCounters, taps);
      const restored = history.reduceRight(
        (current, deltas) =>
          applyCountDeltas(
            current,
            deltas.map(({ counterId, delta }) => ({
              counterId,
              delta: -delta,
            })),
          ),
        counters,
      );
      expect(restored).toEqual(initialCounters);
    }),
  );
});

test('taps sent as one sum give the counts that the phone showed', () => {
  fc.assert(
    fc.property(countersArbitrary, tapsArbitrary, (initialCounters, taps) => {
      const { counters, history } = applyTaps(initialCounters, taps);
      expect(
        applyCountDeltas(initialCounters, sumCountDeltas(history.flat())),
      ).toEqual(counters);
    }),
  );
});

test('a repeat agrees with counting row by row', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 20 }),
      fc.integer({ min: 1, max: 200 }),
      (repeatLength, count) => {
        let expected = { row: 1, repeat: 1 };
        for (let index = 1; index < count; index++) {
          const { row, repeat } = expected;
          expected =
            row === repeatLength
              ? { row: 1, repeat: repeat + 1 }
              : { row: row + 1, repeat };
        }
        expect(getRepeatPosition({ count, repeatLength })).toEqual(expected);
      },
    ),
  );
});

test('the next reminder agrees with a written-out list of its rows', () => {
  const reminderArbitrary = fc.record({
    text: fc.constant('Decrease'),
    firstCount: fc.integer({ min: 1, max: 20 }),
    interval: fc.option(fc.integer({ min: 1, max: 9 })),
    occurrenceCount: fc.option(fc.integer({ min: 1, max: 10 })),
  });
  fc.assert(
    fc.property(reminderArbitrary, fc.nat(60), (reminder, count) => {
      const rows = [reminder.firstCount];
      while (
        reminder.interval &&
        rows.length < (reminder.occurrenceCount ?? 100)
      ) {
        rows.push(rows[rows.length - 1] + reminder.interval);
      }
      const index = rows.findIndex(row => row >= count);
      const { counters } = createEntry([
        { name: 'Rows', count, reminders: [reminder] },
      ]);
      expect(listNextReminders(counters)).toMatchObject(
        index === -1
          ? []
          : [{ distance: rows[index] - count, ordinal: index + 1 }],
      );
    }),
    { numRuns: 500 },
  );
});

test('a link can be replaced from either of its ends', () => {
  const entry = createEntry([
    { id: 'body', name: 'Body' },
    { id: 'chart', name: 'Chart', linkedCounterId: 'body' },
    { id: 'cable', name: 'Cable' },
  ]);
  const editedCounters = listLinkEdits(entry.counters, 'body', ['cable']);
  const { counters } = applyEntryChange(entry, { editedCounters }, context);
  expect(listCounts(applyTaps(counters, [['body', 1]]).counters)).toEqual([
    1, 0, 1,
  ]);
});

test('the goals that drive progress count together', () => {
  const entry = createEntry([
    { name: 'Body', count: 130, goal: 120, drivesProgress: true },
    { name: 'Sleeves', count: 30, goal: 80, drivesProgress: true },
    { name: 'Collar', count: 0, goal: 10 },
  ]);
  expect(entry.progress).toBe(75);
});

test('a progress set by hand outlasts a tap on a counter that drives none', () => {
  const entry = createEntry([
    { name: 'Body', goal: 100, drivesProgress: true },
    { id: 'cuff', name: 'Cuff' },
  ]);
  const countDeltas = [{ counterId: 'cuff', delta: 1 }];
  expect(
    applyEntryChange({ ...entry, progress: 40 }, { countDeltas }, context)
      .progress,
  ).toBe(40);
});
