import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addDaysToDay } from '@woolgather/domain/kals/calendar';
import type {
  CreateKalRequest,
  UpdateKalRequest,
} from '@woolgather/domain/kals/requests';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Viewer } from '../access/viewer.ts';
import { ThreadsService } from '../chat/threads.service.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { InvalidInputError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { KalAccess } from './kal-access.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import {
  assertCanHost,
  assertEditAllowed,
  deriveKalColumns,
  getScheduleShiftDays,
} from './kal-changes.ts';
import { findProjects } from './kal-projects.queries.ts';
import { KalRoster } from './kal-roster.ts';
import { updateKal } from './kals.queries.ts';
import { kals, type KalRow } from './kals.table.ts';
import { rescheduleSteps } from './steps.queries.ts';
import { kalReceipts } from './receipts.table.ts';

@Injectable()
export class KalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
    private readonly uploads: UploadsService,
    private readonly threads: ThreadsService,
    private readonly access: KalAccess,
    private readonly roster: KalRoster,
    private readonly broadcaster: KalBroadcaster,
  ) {}

  /** Returns the KAL's id. */
  createKal(viewer: Viewer, request: CreateKalRequest): Promise<string> {
    const { id = randomUUID(), coverUrl, ...fields } = request;
    return runTransaction(this.database, async transaction => {
      const now = this.clock.now();
      const { isRetry } = await recordCreate(
        transaction,
        kalReceipts,
        RATE_LIMITS.kals,
        { id, userId: viewer.id, createdAt: now },
      );
      if (isRetry) {
        return id;
      }
      assertCanHost(viewer, fields);
      const derivedColumns = deriveKalColumns(fields, now);
      await this.assertProjectVisible(transaction, viewer, fields.projectId);
      await this.threads.createThread(transaction, { id, kind: 'kal' });
      await transaction.insert(kals).values({
        ...fields,
        ...derivedColumns,
        id,
        hostId: viewer.id,
        coverKey: await this.uploads.getOwnPhotoKey(
          transaction,
          viewer.id,
          coverUrl,
          'coverUrl',
        ),
        startAnnounced: derivedColumns.startsAt <= now,
        createdAt: now,
      });
      await this.roster.addMember(transaction, id, viewer.id);
      await this.broadcaster.broadcastEdit(transaction, id);
      return id;
    });
  }

  updateKal(
    viewer: Viewer,
    kalId: string,
    { coverUrl, ...fields }: UpdateKalRequest,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockEditableKal(transaction, viewer, kalId);
      const now = this.clock.now();
      const shiftDays = await getScheduleShiftDays(
        transaction,
        kal,
        fields.startDate,
      );
      const shiftedFields = {
        endDate: addDaysToDay(kal.endDate, shiftDays),
        finishByDate:
          kal.finishByDate && addDaysToDay(kal.finishByDate, shiftDays),
        ...fields,
      };
      const derivedColumns = deriveKalColumns(
        { ...kal, ...shiftedFields },
        now,
      );
      const changes: Partial<KalRow> = {
        ...shiftedFields,
        endReminded: kal.endReminded && shiftedFields.endDate === kal.endDate,
        ...derivedColumns,
        startAnnounced: kal.startAnnounced && derivedColumns.startsAt <= now,
      };
      // An unchanged cover may be a previous host's upload.
      if (
        coverUrl !== undefined &&
        coverUrl !== this.mediaUrls.getOptionalUrl(kal.coverKey)
      ) {
        changes.coverKey = await this.uploads.getOwnPhotoKey(
          transaction,
          viewer.id,
          coverUrl,
          'coverUrl',
        );
      }
      // A target project that the host cannot see reads as null, and the edit form sends that back.
      if (
        fields.projectId === null &&
        (await this.isProjectInvisible(transaction, viewer, kal.projectId))
      ) {
        changes.projectId = kal.projectId;
      }
      const updatedKal = { ...kal, ...changes };
      assertCanHost(viewer, updatedKal);
      await assertEditAllowed(transaction, kal, updatedKal, now);
      await this.assertProjectVisible(transaction, viewer, fields.projectId);
      const stepIds = await rescheduleSteps(
        transaction,
        updatedKal,
        shiftDays,
        now,
      );
      await updateKal(transaction, kalId, changes);
      await this.uploads.releaseUploads(transaction, [kal.coverKey]);
      const hasChanged = (...names: (keyof KalRow)[]) =>
        names.some(name => updatedKal[name] !== kal[name]);
      await this.broadcaster.broadcastEdit(transaction, kalId, {
        stepIds: hasChanged('startDate', 'timeZone', 'mystery') ? stepIds : [],
        isStale:
          hasChanged('projectId', 'mystery') ||
          (hasChanged('coverKey') && !updatedKal.coverKey),
      });
    });
  }

  private async isProjectInvisible(
    transaction: Transaction,
    viewer: Viewer,
    projectId: string | null,
  ): Promise<boolean> {
    const projects = await findProjects(
      transaction,
      viewer.id,
      [projectId],
      this.mediaUrls,
    );
    return projectId !== null && !projects.has(projectId);
  }

  private async assertProjectVisible(
    transaction: Transaction,
    viewer: Viewer,
    projectId: string | null = null,
  ): Promise<void> {
    if (await this.isProjectInvisible(transaction, viewer, projectId)) {
      throw new InvalidInputError({
        projectId: 'This project isn’t available',
      });
    }
  }
}
