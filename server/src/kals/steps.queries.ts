import { getDayStart } from '@woolgather/domain/kals/calendar';
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../core/database/database.ts';
import { InvalidInputError, NotFoundError } from '../core/errors.ts';
import type { KalRow } from './kals.table.ts';
import { kalSteps, type KalStepRow } from './steps.table.ts';

export function listSteps(
  executor: Executor,
  kalId: string,
): Promise<KalStepRow[]> {
  return executor
    .select()
    .from(kalSteps)
    .where(eq(kalSteps.kalId, kalId))
    .orderBy(kalSteps.date, kalSteps.targetPercent, kalSteps.id);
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

/** Applies `kal`'s new time zone to its steps. Throws `InvalidInputError` if its new dates leave a step out. */
export async function rescheduleSteps(
  transaction: Transaction,
  kal: KalRow,
  now: Date,
): Promise<void> {
  for (const step of await listSteps(transaction, kal.id)) {
    if (step.date < kal.startDate || step.date > kal.endDate) {
      const field = step.date < kal.startDate ? 'startDate' : 'endDate';
      throw new InvalidInputError({
        [field]: `“${step.title}” would fall outside these dates. Move it first`,
      });
    }
    await transaction
      .update(kalSteps)
      .set(getReleaseColumns(step, kal.timeZone, now))
      .where(eq(kalSteps.id, step.id));
  }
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
