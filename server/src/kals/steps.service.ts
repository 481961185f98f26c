import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  MAX_KAL_STEPS,
  type CreateStepRequest,
  type UpdateStepRequest,
} from '@woolgather/domain/kals/requests';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import {
  ConflictError,
  IdConflictError,
  InvalidInputError,
} from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { PatternFileAccess } from '../pattern-files/pattern-file-access.ts';
import { KalAccess, type VisibleKal } from './kal-access.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { KalStepCorrectedEvent } from './kals.events.ts';
import type { KalRow } from './kals.table.ts';
import { StepPhotos } from './step-photos.ts';
import {
  getReleaseColumns,
  getStepById,
  listSchedule,
  listSteps,
} from './steps.queries.ts';
import { kalStepReaders, kalSteps } from './steps.table.ts';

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
    private readonly events: EventBus,
    private readonly access: KalAccess,
    private readonly files: PatternFileAccess,
    private readonly photos: StepPhotos,
    private readonly broadcaster: KalBroadcaster,
  ) {}

  /** Creates all of the steps or none, and returns their ids. */
  createSteps(
    viewer: Viewer,
    kalId: string,
    requests: CreateStepRequest[],
  ): Promise<string[]> {
    const steps = requests.map(request => ({
      ...request,
      id: request.id ?? randomUUID(),
    }));
    const stepIds = steps.map(step => step.id);
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockEditableKal(transaction, viewer, kalId);
      const storedSteps = await listSchedule(transaction, kalId);
      const newSteps = steps.filter(
        step => !storedSteps.some(({ id }) => id === step.id),
      );
      if (storedSteps.length + newSteps.length > MAX_KAL_STEPS) {
        throw new ConflictError(
          'too_many_steps',
          `A KAL can have up to ${MAX_KAL_STEPS} steps`,
        );
      }
      for (const step of newSteps) {
        await this.insertStep(transaction, viewer, kal, step);
        await screenContent(this.events, transaction, 'step', step.id);
      }
      if (newSteps.length > 0) {
        await this.broadcaster.broadcastDetails(transaction, kalId, {
          stepIds,
        });
      }
      return stepIds;
    });
  }

  /** A change to what members already have of a step is a correction. */
  updateStep(
    viewer: Viewer,
    kalId: string,
    stepId: string,
    { photoUrls, ...changes }: UpdateStepRequest,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockEditableKal(transaction, viewer, kalId);
      const previous = getStepById(await listSteps(transaction, kalId), stepId);
      const step = { ...previous, ...changes };
      assertWithinKal(kal, step.date);
      const hasNewFile = step.patternFileId !== previous.patternFileId;
      if (hasNewFile && step.patternFileId) {
        await this.files.assertOwnFile(
          transaction,
          viewer.id,
          step.patternFileId,
        );
      }
      const hasNewPhotos = await this.photos.replacePhotos(
        transaction,
        viewer,
        previous,
        photoUrls,
      );
      const isCorrection =
        (hasNewFile || hasNewPhotos || step.notes !== previous.notes) &&
        isStepReleased(kal, step) &&
        (await transaction.$count(
          kalStepReaders,
          eq(kalStepReaders.stepId, stepId),
        )) > 0;
      const now = this.clock.now();
      await transaction
        .update(kalSteps)
        .set({
          ...changes,
          ...getReleaseColumns(step, kal.timeZone, now),
          ...(isCorrection && { correctedAt: now }),
        })
        .where(eq(kalSteps.id, stepId));
      await screenContent(this.events, transaction, 'step', stepId);
      if (isCorrection) {
        await this.events.emit(
          transaction,
          new KalStepCorrectedEvent(kalId, stepId, viewer.id),
        );
      }
      await this.broadcaster.broadcastDetails(transaction, kalId, {
        stepIds: [stepId],
      });
    });
  }

  deleteStep(viewer: Viewer, kalId: string, stepId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await this.access.lockEditableKal(transaction, viewer, kalId);
      const step = (await listSteps(transaction, kalId)).find(
        ({ id }) => id === stepId,
      );
      if (!step) {
        return;
      }
      await this.photos.replacePhotos(transaction, viewer, step, []);
      await transaction.delete(kalSteps).where(eq(kalSteps.id, stepId));
      await this.broadcaster.broadcastDetails(transaction, kalId, {
        deletedStepId: stepId,
      });
    });
  }

  async markOpened(
    viewer: Viewer,
    kalId: string,
    stepId: string,
  ): Promise<void> {
    const kal = await this.access.getJoinedKal(this.database, viewer, kalId);
    const step = getStepById(await listSchedule(this.database, kalId), stepId);
    if (isStepReleased(kal, step) && viewer.id !== kal.hostId) {
      await this.database
        .insert(kalStepReaders)
        .values({ stepId, userId: viewer.id })
        .onConflictDoNothing();
    }
  }

  private async insertStep(
    transaction: Transaction,
    viewer: Viewer,
    kal: VisibleKal,
    { photoUrls, ...fields }: CreateStepRequest & { id: string },
  ): Promise<void> {
    assertWithinKal(kal, fields.date);
    if (fields.patternFileId) {
      await this.files.assertOwnFile(
        transaction,
        viewer.id,
        fields.patternFileId,
      );
    }
    const step = {
      ...fields,
      kalId: kal.id,
      releaseAnnounced: fields.date < kal.today,
    };
    const { rowCount } = await transaction
      .insert(kalSteps)
      .values({
        ...step,
        ...getReleaseColumns(step, kal.timeZone, this.clock.now()),
      })
      .onConflictDoNothing();
    if (!rowCount) {
      throw new IdConflictError();
    }
    await this.photos.replacePhotos(
      transaction,
      viewer,
      { id: step.id, photoKeys: [] },
      photoUrls,
    );
  }
}
