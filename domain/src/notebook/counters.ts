import type { Counter } from './records.ts';

export const MAX_COUNT = 99_999;

export interface CountDelta {
  counterId: string;
  delta: number;
}

/** Both are counted from 1. */
export interface RepeatPosition {
  row: number;
  repeat: number;
}

function clampCount(count: number): number {
  return Math.min(Math.max(count, 0), MAX_COUNT);
}

/** The counter with `counterId`, and every counter joined to it by links in either direction. */
export function listLinkedCounters(
  counters: readonly Counter[],
  counterId: string,
): Counter[] {
  const group = counters.filter(counter => counter.id === counterId);
  for (let index = 0; index < group.length; index++) {
    const { id, linkedCounterId } = group[index];
    group.push(
      ...counters.filter(
        other =>
          !group.includes(other) &&
          (other.id === linkedCounterId || other.linkedCounterId === id),
      ),
    );
  }
  return group;
}

/** The edits after which `counterId` moves with `linkedIds`, and with no other counter that it moves with now. */
export function listLinkEdits(
  counters: readonly Counter[],
  counterId: string,
  linkedIds: readonly string[],
): Pick<Counter, 'id' | 'linkedCounterId'>[] {
  const group = listLinkedCounters(counters, counterId);
  return counters
    .filter(
      counter => group.includes(counter) || linkedIds.includes(counter.id),
    )
    .map(({ id }) => ({
      id,
      linkedCounterId: linkedIds.includes(id) ? counterId : null,
    }));
}

/** What a tap really moves. Linked counters move no further than the tapped one, and negating the result undoes it. */
export function getTapDeltas(
  counters: readonly Counter[],
  counterId: string,
  delta: number,
): CountDelta[] {
  const group = listLinkedCounters(counters, counterId);
  const limitDelta = ({ count }: Counter, requestedDelta: number): number =>
    clampCount(count + requestedDelta) - count;
  return group
    .map(counter => ({
      counterId: counter.id,
      delta: limitDelta(counter, limitDelta(group[0], delta)),
    }))
    .filter(countDelta => countDelta.delta !== 0);
}

/** Returns one delta for each counter. */
export function sumCountDeltas(deltas: readonly CountDelta[]): CountDelta[] {
  const totals = new Map<string, number>();
  for (const { counterId, delta } of deltas) {
    totals.set(counterId, (totals.get(counterId) ?? 0) + delta);
  }
  return [...totals].map(([counterId, delta]) => ({ counterId, delta }));
}

export function applyCountDeltas(
  counters: readonly Counter[],
  deltas: readonly CountDelta[],
): Counter[] {
  const totals = sumCountDeltas(deltas);
  return counters.map(counter => {
    const total = totals.find(({ counterId }) => counterId === counter.id);
    return total
      ? { ...counter, count: clampCount(counter.count + total.delta) }
      : counter;
  });
}

/** Null for a counter that does not repeat, or has not started. */
export function getRepeatPosition({
  count,
  repeatLength,
}: Pick<Counter, 'count' | 'repeatLength'>): RepeatPosition | null {
  if (repeatLength === null || count === 0) {
    return null;
  }
  return {
    row: ((count - 1) % repeatLength) + 1,
    repeat: Math.ceil(count / repeatLength),
  };
}

/** The percentage reached of all the goals that drive progress, taken together. Null when none does. */
export function getGoalProgress(counters: readonly Counter[]): number | null {
  let reachedCount = 0;
  let goalCount = 0;
  for (const { count, goal, drivesProgress } of counters) {
    if (drivesProgress && goal !== null) {
      reachedCount += Math.min(count, goal);
      goalCount += goal;
    }
  }
  return goalCount === 0 ? null : Math.floor((100 * reachedCount) / goalCount);
}
