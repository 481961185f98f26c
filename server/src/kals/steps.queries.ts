import { addDaysToDay, getDayStart } from '@woolgather/domain/kals/calendar';
import type { ClueSchedule } from '@woolgather/domain/kals/spoilers';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../core/database/database.ts';
import { InvalidInputError, NotFoundError } from '../core/errors.ts';
import type { KalRow } from './kals.table.ts';
import { kalStepPhotos, kalSteps, type KalStepRow } from './steps.table.ts';

export type StepWithPhotos = KalStepRow & { photoKeys: string[] };

const STEP_ORDER = [kalSteps.date, kalSteps.targetPercent, kalSteps.id];

export function listSteps(
  executor: Executor,
  kalId: string,
): Promise<StepWithPhotos[]> {
  return executor
    .select({
      ...getTableColumns(kalSteps),
      photoKeys: sql<
        string[]
      >`array(select key from ${kalStepPhotos} where step_id = ${kalSteps.id} order by position)`,
    })
    .from(kalSteps)
    .where(eq(kalSteps.kalId, kalId))
    .orderBy(...STEP_ORDER);
}

/** The steps without their content. */
export function listSchedule(
  executor: Executor,
  kalId: string,
): Promise<ClueSchedule['steps']> {
  const { id, date, targetPercent } = kalSteps;
  return executor
    .select({ id, date, targetPercent })
    .from(kalSteps)
    .where(eq(kalSteps.kalId, kalId))
    .orderBy(...STEP_ORDER);
}

/** A step that moves into the future is announced again on its new day. */
export function getReleaseColumns(
  step: Pick<KalStepRow, 'date' | 'releaseAnnounced'>,
  timeZone: string,
  now: Date,
): Pick<KalStepRow, 'releasesAt' | 'releaseAnnounced'> {
  const releasesAt = getDayStart(step.date, timeZone);
  return {
    releasesAt,
    releaseAnnounced: step.releaseAnnounced && releasesAt <= now,
  };
}

/**
 * Moves `kal`'s steps by `shiftDays` and applies its time zone. Returns their ids. Throws
 * `InvalidInputError` if one would fall after its end.
 */
export async function rescheduleSteps(
  transaction: Transaction,
  kal: KalRow,
  shiftDays: number,
  now: Date,
): Promise<string[]> {
  const steps = await listSteps(transaction, kal.id);
  for (const step of steps) {
    const date = addDaysToDay(step.date, shiftDays);
    if (date > kal.endDate) {
      throw new InvalidInputError({
        endDate: `“${step.title}” would come after this. End later`,
      });
    }
    await transaction
      .update(kalSteps)
      .set({ date, ...getReleaseColumns({ ...step, date }, kal.timeZone, now) })
      .where(eq(kalSteps.id, step.id));
  }
  return steps.map(step => step.id);
}

export function getStepById<Step extends { id: string }>(
  steps: Step[],
  stepId: string,
): Step {
  const step = steps.find(({ id }) => id === stepId);
  if (!step) {
    throw new NotFoundError('This step isn’t available');
  }
  return step;
}
