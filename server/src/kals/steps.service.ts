import { Injectable } from '@nestjs/common';
import { getDayInTimeZone } from '@woolgather/domain/kals/calendar';
import {
  MAX_KAL_STEPS,
  type CreateStepRequest,
  type UpdateStepRequest,
} from '@woolgather/domain/kals/requests';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import {
  ConflictError,
  IdConflictError,
  InvalidInputError,
} from '../core/errors.ts';
import { KalAccess } from './kal-access.ts';
import { KalRoster } from './kal-roster.ts';
import type { KalRow } from './kals.table.ts';
import { getReleaseColumns, getStepById, listSteps } from './steps.queries.ts';
import { kalSteps } from './steps.table.ts';

function assertWithinKal(kal: KalRow, date: string): void {
  if (date < kal.startDate || date > kal.endDate) {
    throw new InvalidInputError({
      date: 'Choose a day within the KAL’s dates',
    });
  }
}

@Injectable()
export class StepsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly access: KalAccess,
    private readonly roster: KalRoster,
  ) {}

  /** Returns the step's id. */
  createStep(
    viewer: Viewer,
    kalId: string,
    request: CreateStepRequest,
  ): Promise<string> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockEditableKal(transaction, viewer, kalId);
      const steps = await listSteps(transaction, kalId);
      const retriedStep = steps.find(step => step.id === request.id);
      if (retriedStep) {
        return retriedStep.id;
      }
      if (steps.length >= MAX_KAL_STEPS) {
        throw new ConflictError(
          'too_many_steps',
          `A KAL can have up to ${MAX_KAL_STEPS} steps`,
        );
      }
      assertWithinKal(kal, request.date);
      const now = this.clock.now();
      const step = {
        ...request,
        kalId,
        releaseAnnounced: request.date < getDayInTimeZone(now, kal.timeZone),
      };
      const [created] = await transaction
        .insert(kalSteps)
        .values({ ...step, ...getReleaseColumns(step, kal.timeZone, now) })
        .onConflictDoNothing()
        .returning({ id: kalSteps.id });
      if (!created) {
        throw new IdConflictError();
      }
      await this.roster.broadcastUpdate(transaction, kalId);
      return created.id;
    });
  }

  updateStep(
    viewer: Viewer,
    kalId: string,
    stepId: string,
    changes: UpdateStepRequest,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockEditableKal(transaction, viewer, kalId);
      const steps = await listSteps(transaction, kalId);
      const step = { ...getStepById(steps, stepId), ...changes };
      assertWithinKal(kal, step.date);
      await transaction
        .update(kalSteps)
        .set({
          ...changes,
          ...getReleaseColumns(step, kal.timeZone, this.clock.now()),
        })
        .where(eq(kalSteps.id, stepId));
      await this.roster.broadcastUpdate(transaction, kalId);
    });
  }

  deleteStep(viewer: Viewer, kalId: string, stepId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await this.access.lockEditableKal(transaction, viewer, kalId);
      await transaction
        .delete(kalSteps)
        .where(and(eq(kalSteps.id, stepId), eq(kalSteps.kalId, kalId)));
      await this.roster.broadcastUpdate(transaction, kalId);
    });
  }
}
