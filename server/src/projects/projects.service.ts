import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Project } from '@woolgather/domain/projects/records';
import type {
  CreateProjectRequest,
  ProjectYarnInput,
  UpdateProjectRequest,
} from '@woolgather/domain/projects/requests';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ForbiddenError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { deleteEngagement } from '../engagement/engagement.queries.ts';
import type { StoredPhoto } from '../media/media-keys.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { StashService } from '../stash/stash.service.ts';
import { users } from '../users/users.table.ts';
import {
  deletePhotos,
  deleteYarns,
  getCoverColumns,
  getDateColumns,
  getYarnColumns,
  insertPhotos,
  insertYarns,
  listYarns,
} from './project-contents.ts';
import { ProjectNotFoundError, ProjectReader } from './project-reader.ts';
import {
  assertAlreadyFinished,
  assertNeedlesFitCraft,
} from './project-validation.ts';
import { EntryPublishedEvent, ProjectSavedEvent } from './projects.events.ts';
import {
  projects,
  publishReceipts,
  type ProjectRow,
} from './projects.table.ts';

async function lockOwnProject(
  transaction: Transaction,
  viewer: Viewer,
  projectId: string,
): Promise<ProjectRow> {
  const [row] = await transaction
    .select({ project: projects })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        eq(projects.id, projectId),
        isContentVisibleOrOwn(viewer.id, projects),
      ),
    )
    .for('no key update', { of: projects });
  if (!row) {
    throw new ProjectNotFoundError();
  }
  if (row.project.ownerId !== viewer.id) {
    throw new ForbiddenError('Only its maker can change a project');
  }
  return row.project;
}

@Injectable()
export class ProjectsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly uploads: UploadsService,
    private readonly reader: ProjectReader,
    private readonly stash: StashService,
  ) {}

  /** A retry returns the first project, or 404 if that was deleted. */
  async publishProject(
    viewer: Viewer,
    request: CreateProjectRequest,
  ): Promise<Project> {
    const {
      id = randomUUID(),
      photoUrls,
      yarns,
      deductFromStash: shouldDeduct,
      ...details
    } = request;
    await runTransaction(this.database, async transaction => {
      const createdAt = this.clock.now();
      const { isRetry } = await recordCreate(
        transaction,
        publishReceipts,
        RATE_LIMITS.publishes,
        { id, userId: viewer.id, createdAt },
      );
      if (isRetry) {
        return;
      }
      assertAlreadyFinished(details.finishedOn, createdAt);
      const photos = await this.getOwnPhotos(transaction, viewer, photoUrls);
      const [project] = await transaction
        .insert(projects)
        .values({
          ...details,
          ...getCoverColumns(photos),
          ...getYarnColumns(yarns, details.heldWeight),
          ...getDateColumns(createdAt, details.finishedOn),
          id,
          ownerId: viewer.id,
        })
        .returning();
      await insertPhotos(transaction, id, photos);
      await insertYarns(transaction, id, yarns);
      await this.deductYarns(transaction, project, shouldDeduct ? yarns : []);
      await this.events.emit(
        transaction,
        new ProjectSavedEvent(project, yarns),
      );
      await screenContent(this.events, transaction, 'project', id);
    });
    return this.reader.getProject(viewer.id, id);
  }

  async updateProject(
    viewer: Viewer,
    id: string,
    { photoUrls, yarns, stashDeducted, ...details }: UpdateProjectRequest,
  ): Promise<Project> {
    await runTransaction(this.database, async transaction => {
      const edited = {
        ...(await lockOwnProject(transaction, viewer, id)),
        ...details,
      };
      assertNeedlesFitCraft(edited);
      assertAlreadyFinished(details.finishedOn, this.clock.now());
      const photos =
        photoUrls && (await this.getOwnPhotos(transaction, viewer, photoUrls));
      if (photos) {
        await this.releasePhotos(transaction, id);
        await insertPhotos(transaction, id, photos);
      }
      if (yarns) {
        await deleteYarns(transaction, id);
        await insertYarns(transaction, id, yarns);
      }
      const currentYarns = yarns ?? (await listYarns(transaction, id));
      const [project] = await transaction
        .update(projects)
        .set({
          ...details,
          ...(photos && getCoverColumns(photos)),
          ...getYarnColumns(currentYarns, edited.heldWeight),
          ...getDateColumns(
            edited.publishedAt ?? edited.createdAt,
            edited.finishedOn,
          ),
        })
        .where(eq(projects.id, id))
        .returning();
      if (stashDeducted !== undefined) {
        await this.deductYarns(
          transaction,
          project,
          stashDeducted ? currentYarns : [],
        );
      }
      await this.events.emit(
        transaction,
        new ProjectSavedEvent(project, currentYarns),
      );
      await screenContent(this.events, transaction, 'project', id);
    });
    return this.reader.getProject(viewer.id, id);
  }

  deleteProject(viewer: Viewer, id: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await lockOwnProject(transaction, viewer, id);
      await this.deleteRows(transaction, id);
    });
  }

  /** Undoes the publish of `id` with its deduction and its share of the limit. If that request has yet to arrive, it will count as a retry. */
  withdrawPublish(viewer: Viewer, id: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      // A receipt dated before the limit's window keeps `id` spent, and is not counted.
      const createdAt = subSeconds(
        this.clock.now(),
        RATE_LIMITS.publishes.windowSeconds,
      );
      await recordCreate(transaction, publishReceipts, null, {
        id,
        userId: viewer.id,
        createdAt,
      });
      const [project] = await transaction
        .select({ id: projects.id })
        .from(projects)
        .where(and(eq(projects.id, id), eq(projects.ownerId, viewer.id)))
        .for('no key update');
      if (project) {
        await this.deleteRows(transaction, id);
        await transaction
          .update(publishReceipts)
          .set({ createdAt })
          .where(eq(publishReceipts.id, id));
      }
      await this.stash.deductUsages(transaction, viewer.id, id, []);
    });
  }

  private async deleteRows(
    transaction: Transaction,
    id: string,
  ): Promise<void> {
    await this.releasePhotos(transaction, id);
    await transaction.delete(projects).where(eq(projects.id, id));
    await deleteEngagement(transaction, { type: 'project', id });
  }

  /** Makes `yarns` the total that `project` has deducted. A project from the notebook leaves that to its entry. */
  private deductYarns(
    transaction: Transaction,
    project: ProjectRow,
    yarns: ProjectYarnInput[],
  ): Promise<void> {
    const { id, ownerId, notebookEntryId } = project;
    const usages = yarns.filter(yarn => yarn.stashYarnId);
    return notebookEntryId
      ? this.events.emit(
          transaction,
          new EntryPublishedEvent(project, notebookEntryId, usages),
        )
      : this.stash.deductUsages(transaction, ownerId, id, usages);
  }

  private getOwnPhotos(
    transaction: Transaction,
    viewer: Viewer,
    photoUrls: string[],
  ): Promise<StoredPhoto[]> {
    const urlsByField = Object.fromEntries(
      photoUrls.map((url, index) => [`photoUrls.${index}`, url]),
    );
    return this.uploads.getOwnUploads(transaction, viewer.id, urlsByField);
  }

  private async releasePhotos(
    transaction: Transaction,
    projectId: string,
  ): Promise<void> {
    await this.uploads.releaseUploads(
      transaction,
      await deletePhotos(transaction, projectId),
    );
  }
}
