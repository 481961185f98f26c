import { countSchema } from '../validation/scalars.ts';
import { defineObject, type Infer } from '../validation/schema.ts';
import { addDaysToDay } from './calendar.ts';
import { COMPLETE_PERCENT } from './progress.ts';
import { daySchema, MAX_KAL_STEPS } from './requests.ts';
import type { KalStatus } from './status.ts';

/** Most makers finish weeks after the last clue, so a KAL stays open this long after it by default. */
export const FINISHING_DAY_COUNT = 90;
/** Four weekly clues, and the time to finish. */
export const DEFAULT_KAL_DAY_COUNT = 21 + FINISHING_DAY_COUNT;
export const END_REMINDER_DAY_COUNT = 3;
export const EXTENSION_WEEK_COUNT = 4;

interface DatedTarget {
  date: string;
  targetPercent: number;
}

type IdentifiedTarget = DatedTarget & { id: string };

/** The order in which the server lists steps. */
export function compareSteps(
  first: IdentifiedTarget,
  second: IdentifiedTarget,
): number {
  return (
    first.date.localeCompare(second.date) ||
    first.targetPercent - second.targetPercent ||
    first.id.localeCompare(second.id)
  );
}

export const stepRunSchema = defineObject({
  firstDate: daySchema,
  stepCount: countSchema.min(1).max(MAX_KAL_STEPS),
  intervalDays: countSchema.min(1),
});
export type StepRun = Infer<typeof stepRunSchema>;

/** Spreads the targets evenly from `startPercent` to 100. */
export function planStepRun(
  { firstDate, stepCount, intervalDays }: StepRun,
  startPercent: number,
): DatedTarget[] {
  return Array.from({ length: stepCount }, (_item, index) => ({
    date: addDaysToDay(firstDate, index * intervalDays),
    targetPercent:
      startPercent +
      Math.ceil(((COMPLETE_PERCENT - startPercent) * (index + 1)) / stepCount),
  }));
}

/** Finds a step that comes earlier with a higher target than `step`, or later with a lower one. */
export function findTargetConflict<Step extends DatedTarget>(
  otherSteps: Step[],
  step: DatedTarget,
): Step | undefined {
  return otherSteps.find(
    other =>
      (other.date < step.date && other.targetPercent > step.targetPercent) ||
      (other.date > step.date && other.targetPercent < step.targetPercent),
  );
}

/** Prizes are drawn once no further finish can count. */
export function isDrawOpen(kal: {
  status: KalStatus;
  today: string;
  finishByDate: string | null;
}): boolean {
  return (
    kal.status === 'closed' ||
    (kal.finishByDate !== null && kal.finishByDate < kal.today)
  );
}
