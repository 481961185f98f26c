import type { Chart } from '../pattern-files/records.ts';
import type { RowBar } from './records.ts';

// `count` is always that of the bar's counter, or 0 for a bar that has none.

export const MIN_ROW_HEIGHT = 0.002;
const MAX_ROW_HEIGHT = 0.25;
/** About one line of text. */
const DEFAULT_ROW_HEIGHT = 0.018;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(Math.min(value, maximum), minimum);
}

/** Counted from 0 in the bar's direction, within its repeat if it has one. */
export function getRowIndex(bar: RowBar, count: number): number {
  const index = count + bar.rowOffset;
  return bar.rowCount === null
    ? index
    : ((index % bar.rowCount) + bar.rowCount) % bar.rowCount;
}

/** Converts between an index in the bar's direction and one counted down from `top`. */
function flipIndex({ direction, rowCount }: RowBar, index: number): number {
  return direction === 'down' ? index : (rowCount ?? 1) - 1 - index;
}

/** A bar with no repeat stops at the page's edge. */
export function getBarTop(bar: RowBar, count: number): number {
  const top = bar.top + flipIndex(bar, getRowIndex(bar, count)) * bar.rowHeight;
  return clamp(top, 0, 1 - bar.rowHeight);
}

export function getBarCenter(bar: RowBar, count: number): number {
  return getBarTop(bar, count) + bar.rowHeight / 2;
}

function setRowIndex(bar: RowBar, count: number, index: number): RowBar {
  return { ...bar, rowOffset: index - count };
}

export function shiftBar(bar: RowBar, rowDelta: number): RowBar {
  return { ...bar, rowOffset: bar.rowOffset + rowDelta };
}

/** Takes the chart's row height and repeat, and goes to its first row. */
export function fitBarToChart(
  bar: RowBar,
  count: number,
  chart: Chart,
): RowBar {
  const { area, rowCount } = chart;
  const rowHeight = area.height / rowCount;
  return setRowIndex({ ...bar, top: area.y, rowHeight, rowCount }, count, 0);
}

function isInRepeat({ top, rowHeight, rowCount }: RowBar, y: number): boolean {
  return rowCount !== null && y >= top && y < top + rowCount * rowHeight;
}

/** Drops the bar's center at `y`: on a row of its repeat or of a chart there, or else on a first row of its own. */
export function moveBar(
  bar: RowBar,
  count: number,
  y: number,
  charts: readonly Chart[] = [],
): RowBar {
  const target = [
    bar,
    ...charts.map(chart => fitBarToChart(bar, count, chart)),
  ].find(candidate => isInRepeat(candidate, y));
  if (target) {
    const indexFromTop = Math.floor((y - target.top) / target.rowHeight);
    return setRowIndex(target, count, flipIndex(target, indexFromTop));
  }
  const top = y - (flipIndex(bar, 0) + 0.5) * bar.rowHeight;
  return setRowIndex({ ...bar, top }, count, 0);
}

/** Applies `changes` and leaves the bar where it is. `nextCount` is the count of its counter afterwards. */
export function changeBar(
  bar: RowBar,
  count: number,
  changes: Partial<RowBar>,
  nextCount: number = count,
): RowBar {
  const changed = { ...bar, ...changes };
  changed.rowHeight = clamp(changed.rowHeight, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
  const index = getRowIndex(bar, count);
  const isReversed = changed.direction !== bar.direction;
  const keptIndex =
    bar.rowCount === null ? 0 : isReversed ? bar.rowCount - 1 - index : index;
  const result = setRowIndex(changed, nextCount, keptIndex);
  const indexFromTop = flipIndex(result, getRowIndex(result, nextCount));
  return {
    ...result,
    top: getBarTop(bar, count) - indexFromTop * result.rowHeight,
  };
}

/** Starts on the first row of the chart nearest to `y`, or at `y` on a page with no chart. */
export function createBar(
  identity: Pick<RowBar, 'id' | 'page'>,
  y: number,
  charts: readonly Chart[],
): RowBar {
  const getDistance = ({ area }: Chart): number =>
    Math.abs(area.y + area.height / 2 - y);
  const [chart] = [...charts].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const bar: RowBar = {
    ...identity,
    direction: chart ? 'up' : 'down',
    rowCount: null,
    counterId: null,
    top: y,
    rowHeight: DEFAULT_ROW_HEIGHT,
    rowOffset: 0,
  };
  return chart ? fitBarToChart(bar, 0, chart) : bar;
}
