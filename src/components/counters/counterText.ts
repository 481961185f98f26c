import { getRepeatPosition } from '@woolgather/domain/notebook/counters';
import type {
  Counter,
  CounterUnit,
  Reminder,
} from '@woolgather/domain/notebook/records';
import type { ReminderOccurrence } from '@woolgather/domain/notebook/reminders';
import { formatNumber, joinFacts, t, tPlural } from '../../i18n';

/** English sentences, to be passed to `t`. */
export const UNIT_SENTENCES = {
  row: {
    plural: 'Rows',
    suffix: 'rows',
    firstCount: 'Starting on row',
    count: 'Row {{value}}',
    repeat: 'Row {{row}} of {{length}} · repeat {{repeat}}',
    due: 'This row: {{text}}',
    next: 'Next row: {{text}}',
    later: '{{text}} in {{count}} rows',
    once: 'On row {{first}}',
    every: 'Every row from row {{first}}',
    everyFew: 'Every {{count}} rows from row {{first}}',
  },
  round: {
    plural: 'Rounds',
    suffix: 'rounds',
    firstCount: 'Starting on round',
    count: 'Round {{value}}',
    repeat: 'Round {{row}} of {{length}} · repeat {{repeat}}',
    due: 'This round: {{text}}',
    next: 'Next round: {{text}}',
    later: '{{text}} in {{count}} rounds',
    once: 'On round {{first}}',
    every: 'Every round from round {{first}}',
    everyFew: 'Every {{count}} rounds from round {{first}}',
  },
} satisfies Record<CounterUnit, Record<string, string>>;

/** A counter that repeats shows its row within the repeat. */
export function formatCount(counter: Counter): string {
  return formatNumber(getRepeatPosition(counter)?.row ?? counter.count);
}

/** "Chart · 6". */
export function formatCounter(counter: Counter): string {
  return joinFacts([counter.name, formatCount(counter)]);
}

/** "Row 6 of 14 · repeat 3". */
export function formatRepeat(counter: Counter): string | undefined {
  const position = getRepeatPosition(counter);
  return position
    ? t(UNIT_SENTENCES[counter.unit].repeat, {
        ...position,
        length: counter.repeatLength ?? 0,
      })
    : undefined;
}

export function formatGoal({ count, goal }: Counter): string | undefined {
  if (goal === null) {
    return undefined;
  }
  return count < goal
    ? t('of {{goal}} · {{remaining}} to go', {
        goal: formatNumber(goal),
        remaining: formatNumber(goal - count),
      })
    : t('Goal of {{goal}} reached', { goal: formatNumber(goal) });
}

/** "Decrease in 2 rounds", or "This round: Decrease (3 of 10)". */
export function formatOccurrence({
  reminder: { text, occurrenceCount },
  unit,
  distance,
  ordinal,
}: ReminderOccurrence): string {
  const { due, next, later } = UNIT_SENTENCES[unit];
  if (distance > 0) {
    return tPlural(distance, next, later, { text });
  }
  return t(due, {
    text:
      occurrenceCount && occurrenceCount > 1
        ? t('{{text}} ({{ordinal}} of {{occurrenceCount}})', {
            text,
            ordinal,
            occurrenceCount,
          })
        : text,
  });
}

/** "Every 8 rounds from round 12 · 10 times". */
export function formatSchedule(
  { firstCount: first, interval, occurrenceCount }: Reminder,
  unit: CounterUnit,
): string {
  const { once, every, everyFew } = UNIT_SENTENCES[unit];
  if (interval === null) {
    return t(once, { first });
  }
  return joinFacts([
    tPlural(interval, every, everyFew, { first }),
    occurrenceCount !== null &&
      tPlural(occurrenceCount, 'once', '{{count}} times'),
  ]);
}

/** What a screen reader says after a tap. */
export function describeCount(
  counter: Counter,
  reminders: ReminderOccurrence[],
): string {
  return [
    t('{{name}}: {{value}}', {
      name: counter.name,
      value: formatRepeat(counter) ?? formatCount(counter),
    }),
    ...reminders.filter(({ distance }) => distance <= 1).map(formatOccurrence),
  ]
    .filter(Boolean)
    .join('. ');
}

/** "Round 42 · Decrease in 2", for a single line. */
export function summarizeCount(
  counter: Counter,
  occurrence?: ReminderOccurrence,
): string {
  const position = t(UNIT_SENTENCES[counter.unit].count, {
    value: formatCount(counter),
  });
  if (!occurrence) {
    return formatRepeat(counter) ?? joinFacts([position, formatGoal(counter)]);
  }
  const {
    reminder: { text },
    distance,
  } = occurrence;
  return joinFacts([
    position,
    distance === 0 ? text : t('{{text}} in {{distance}}', { text, distance }),
  ]);
}
