import type { Counter, CounterUnit, Reminder } from './records.ts';

export interface ReminderOccurrence {
  reminder: Reminder;
  unit: CounterUnit;
  /** The rows until it falls. 0 on its own row. */
  distance: number;
  /** Counted from 1. */
  ordinal: number;
}

function findNextOccurrence(
  reminder: Reminder,
  { count, unit }: Counter,
): ReminderOccurrence | null {
  const { firstCount, interval, occurrenceCount } = reminder;
  if (count <= firstCount) {
    return { reminder, unit, distance: firstCount - count, ordinal: 1 };
  }
  if (interval === null) {
    return null;
  }
  const passedCount = Math.ceil((count - firstCount) / interval);
  if (passedCount >= (occurrenceCount ?? Infinity)) {
    return null;
  }
  const distance = firstCount + passedCount * interval - count;
  return { reminder, unit, distance, ordinal: passedCount + 1 };
}

/** The next occurrence of each reminder of `counters`, on the current row or after it. Nearest first. */
export function listNextReminders(
  counters: readonly Counter[],
): ReminderOccurrence[] {
  return counters
    .flatMap(counter =>
      counter.reminders.flatMap(
        reminder => findNextOccurrence(reminder, counter) ?? [],
      ),
    )
    .sort((first, second) => first.distance - second.distance);
}
