import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allocateStash, buildShoppingList } from './allocation.ts';
import { createEntryContent } from './entry-changes.ts';
import { addWeighing, getForecast } from './forecast.ts';
import { compareQueueItems, getQueueMoves } from './queue.ts';

describe('the forecast', () => {
  const buildWeighings = pairs =>
    pairs
      .map(([progress, grams]) => ({ progress, grams }))
      .reduce(addWeighing, []);

  test.each([
    [
      'a surplus',
      [
        [0, 200],
        [50, 130],
      ],
      'enough',
      60,
    ],
    [
      'a shortage',
      [
        [0, 100],
        [50, 43],
      ],
      'short',
      -14,
    ],
    [
      'a narrow margin',
      [
        [0, 100],
        [50, 51],
      ],
      'close',
      2,
    ],
    [
      'a first weighing mid-way',
      [
        [40, 90],
        [60, 70],
      ],
      'enough',
      30,
    ],
    [
      'a skein bought on the way',
      [
        [0, 100],
        [50, 40],
        [55, 134],
      ],
      'enough',
      80,
    ],
    [
      'rows ripped back',
      [
        [0, 100],
        [60, 10],
        [50, 60],
      ],
      'enough',
      20,
    ],
  ])('handles %s', (_name, pairs, verdict, surplusGrams) => {
    expect(getForecast(buildWeighings(pairs))).toEqual({
      verdict,
      surplusGrams,
    });
  });

  test.each([
    ['one weighing', [[50, 80]]],
    [
      'little progress',
      [
        [0, 100],
        [9, 80],
      ],
    ],
    [
      'little yarn used',
      [
        [0, 100],
        [30, 96],
      ],
    ],
  ])('says nothing after %s', (_name, pairs) => {
    expect(getForecast(buildWeighings(pairs))).toBeNull();
  });
});

describe('the shopping list', () => {
  const stash = [{ id: 'navy', yardsPerSkein: 200, skeins: 2 }];

  function buildEntry(title, status, yarnFields, queuePosition = 0) {
    const yarns = [{ weight: 'dk', colorHex: '#E8705F', ...yarnFields }];
    return {
      id: title,
      ...createEntryContent(
        { title, status, yarns, queuePosition },
        { now: '2030-01-01T00:00:00.000Z', createId: randomUUID },
      ),
    };
  }

  const listLines = (...entries) =>
    buildShoppingList(allocateStash(entries, stash)).map(line => [
      line.missingYards,
      ...line.allocations.map(({ entry }) => entry.title),
    ]);

  test('gives a shortfall to the last in line', () => {
    expect(
      listLines(
        buildEntry(
          'Later',
          'queued',
          { stashYarnId: 'navy', yardsNeeded: 150 },
          2,
        ),
        buildEntry(
          'Next',
          'queued',
          { stashYarnId: 'navy', yardsNeeded: 100 },
          1,
        ),
        buildEntry(
          'Started',
          'active',
          { stashYarnId: 'navy', yardsNeeded: 250 },
          3,
        ),
      ),
    ).toEqual([[100, 'Later']]);
  });

  test('adds up the same yarn, whether never owned or deleted', () => {
    expect(
      listLines(
        buildEntry('Hat', 'queued', { yardsNeeded: 150 }),
        buildEntry('Scarf', 'queued', {
          stashYarnId: 'deleted',
          yardsNeeded: 300,
        }),
      ),
    ).toEqual([[450, 'Hat', 'Scarf']]);
  });

  test('keeps a color that is yet to be chosen after its entry has started', () => {
    expect(
      listLines(
        buildEntry('Kit', 'active', { colorHex: null, yardsNeeded: 150 }),
      ),
    ).toEqual([[150, 'Kit']]);
  });

  test('does not add up colors that are yet to be chosen', () => {
    const yarn = { colorHex: null, yardsNeeded: 150 };
    expect(
      listLines(
        buildEntry('Hat', 'queued', yarn, 1),
        buildEntry('Scarf', 'queued', yarn, 2),
      ),
    ).toEqual([
      [150, 'Hat'],
      [150, 'Scarf'],
    ]);
  });

  test.each(['active', 'finished', 'frogged'])(
    'leaves out a yarn from outside the stash once its entry is %s',
    status => {
      expect(
        listLines(buildEntry('Hat', status, { yardsNeeded: 150 })),
      ).toEqual([]);
    },
  );
});

test('a drag gives the queue its new order, even among equal positions', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(4), { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (positions, from, to) => {
        const queue = positions
          .map((queuePosition, index) => ({
            id: `entry ${index}`,
            queuePosition,
          }))
          .sort(compareQueueItems);
        const [fromIndex, toIndex] = [from % queue.length, to % queue.length];
        const expected = queue.map(item => item.id);
        expected.splice(toIndex, 0, ...expected.splice(fromIndex, 1));

        const moves = getQueueMoves(queue, fromIndex, toIndex);
        const movedQueue = queue.map(
          item => moves.find(({ id }) => id === item.id) ?? item,
        );
        expect(movedQueue.sort(compareQueueItems).map(item => item.id)).toEqual(
          expected,
        );
      },
    ),
  );
});
