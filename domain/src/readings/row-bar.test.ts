import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeBar, createBar, getBarTop, moveBar } from './row-bar.ts';

const chart = { area: { x: 0, y: 0.2, width: 1, height: 0.4 }, rowCount: 4 };
const bar = createBar({ id: 'bar', page: 1 }, 0.9, [chart]);

const listTops = (rowBar, counts) =>
  counts.map(count => Number(getBarTop(rowBar, count).toFixed(3)));

test('a bar climbs a chart from its bottom row, and wraps', () => {
  expect(listTops(bar, [0, 1, 2, 3, 4])).toEqual([0.5, 0.4, 0.3, 0.2, 0.5]);
});

test('a downward bar wraps to the top row', () => {
  const downward = changeBar(bar, 0, { direction: 'down' });
  expect(listTops(downward, [0, 1, 2])).toEqual([0.5, 0.2, 0.3]);
});

test('counting back from the first row wraps to the last', () => {
  const linked = changeBar(bar, 0, { counterId: 'rows' }, 41);
  expect(listTops(linked, [41, 40])).toEqual([0.5, 0.2]);
});

test('a bar dropped on a chart takes that row and its height', () => {
  const free = createBar({ id: 'bar', page: 1 }, 0.9, []);
  const moved = moveBar(free, 7, 0.33, [chart]);
  expect([...listTops(moved, [7]), moved.rowHeight]).toEqual([0.3, 0.1]);
});

test('a bar with no repeat stops at the edge of the page', () => {
  const free = createBar({ id: 'bar', page: 1 }, 0.9, []);
  expect(listTops(free, [500])).toEqual([0.982]);
});

const settingsArbitrary = fc.record({
  direction: fc.constantFrom('up', 'down'),
  rowCount: fc.option(fc.integer({ min: 1, max: 40 })),
});

test('a change of settings or of counter leaves the bar where it is', () => {
  fc.assert(
    fc.property(
      settingsArbitrary,
      settingsArbitrary,
      fc.nat(99),
      fc.nat(99),
      (first, second, count, nextCount) => {
        const before = changeBar(bar, 0, first);
        const after = changeBar(before, count, second, nextCount);
        expect(getBarTop(after, nextCount)).toBeCloseTo(
          getBarTop(before, count),
        );
      },
    ),
  );
});

test('a dropped bar covers the point where it was dropped', () => {
  fc.assert(
    fc.property(
      settingsArbitrary,
      fc.nat(99),
      fc.nat(999),
      (settings, count, permille) => {
        const y = (permille + 0.5) / 1000;
        const moved = moveBar(changeBar(bar, 0, settings), count, y, [chart]);
        const distance = y - getBarTop(moved, count);
        expect(distance > 0 && distance < moved.rowHeight).toBe(true);
      },
    ),
  );
});
