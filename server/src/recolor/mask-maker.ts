import { buffer } from 'node:stream/consumers';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { resolveModuleUrl } from '../core/work/module-urls.ts';
import { defineThreadTask } from '../core/work/thread-task.ts';
import { MediaStore } from '../media/media-store.ts';
import { listYarns } from '../projects/project-contents.ts';
import { ProjectSavedEvent } from '../projects/projects.events.ts';
import { projects, type ProjectRow } from '../projects/projects.table.ts';
import type { StatedYarn } from './analysis/analyze-photo.ts';
import type { createMask } from './mask.worker.ts';
import { recolorMasks } from './recolor-masks.table.ts';

const MASK_JOB: JobType<{ projectId: string }> = { name: 'make_recolor_mask' };
const MASK_TASK = defineThreadTask<typeof createMask>(
  resolveModuleUrl('mask.worker', import.meta.url),
  'createMask',
);

/** All masks take one turn on the thread, so that a member's import waits for one at most. */
const REQUESTER = { id: 'recolor-masks' };
const MASKS_PER_SWEEP = 20;
/** With more colors than this, yarns are mistaken for each other and for shadows. */
const MAX_COLOR_COUNT = 3;
const MIN_COVER_PIXELS = 240;

function describeSource({ coverKey }: ProjectRow, yarns: StatedYarn[]): string {
  return [coverKey, ...yarns.map(yarn => yarn.colorHex)].join();
}

/** Yarns of one color can't be told apart in a photo. */
function combineSameColors(yarns: StatedYarn[]): StatedYarn[] {
  const yardsByColor = new Map<string, number>();
  for (const { colorHex, yardsNeeded } of yarns) {
    yardsByColor.set(colorHex, (yardsByColor.get(colorHex) ?? 0) + yardsNeeded);
  }
  return [...yardsByColor].map(([colorHex, yardsNeeded]) => ({
    colorHex,
    yardsNeeded,
  }));
}

function selectProject(executor: Executor, projectId: string) {
  return executor.select().from(projects).where(eq(projects.id, projectId));
}

/** Analyzes each cover once. One job at most waits for the latest, and a sweep does the rest, newest first. */
@Injectable()
export class MaskMaker implements OnModuleInit {
  private readonly logger = new Logger(MaskMaker.name);

  constructor(
    private readonly database: Database,
    private readonly costlyWork: CostlyWork,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly store: MediaStore,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(ProjectSavedEvent, (event, transaction) =>
      this.requestMask(transaction, event),
    );
    this.jobs.registerHandler(MASK_JOB, ({ projectId }) =>
      this.makeMask(projectId),
    );
    this.jobs.registerSweep('make_pending_recolor_masks', () =>
      this.makePendingMasks(),
    );
  }

  async makeMask(projectId: string): Promise<void> {
    const [project] = await selectProject(this.database, projectId);
    if (project?.maskStatus !== 'pending') {
      return;
    }
    const yarns = await listYarns(this.database, projectId);
    const source = describeSource(project, yarns);
    const mask = await this.analyzeCover(project, combineSameColors(yarns));

    await runTransaction(this.database, async transaction => {
      const [current] = await selectProject(transaction, projectId).for(
        'no key update',
      );
      // An edit during the analysis has requested another.
      if (
        !current ||
        describeSource(current, await listYarns(transaction, projectId)) !==
          source
      ) {
        return;
      }
      const row = {
        projectId,
        source,
        layers: mask?.layers ?? [],
        image: mask ? Buffer.from(mask.image) : null,
      };
      await transaction
        .insert(recolorMasks)
        .values(row)
        .onConflictDoUpdate({ target: recolorMasks.projectId, set: row });
      await transaction
        .update(projects)
        .set({ maskStatus: mask ? 'ready' : 'declined' })
        .where(eq(projects.id, projectId));
    });
  }

  private async analyzeCover(
    { coverKey, coverWidth, coverHeight }: ProjectRow,
    yarns: StatedYarn[],
  ): ReturnType<typeof createMask> {
    const isEligible =
      yarns.length <= MAX_COLOR_COUNT &&
      Math.min(coverWidth, coverHeight) >= MIN_COVER_PIXELS;
    const file = isEligible ? await this.store.readFile(coverKey) : null;
    return file
      ? this.costlyWork.runInThread(REQUESTER, MASK_TASK, {
          photo: await buffer(file),
          yarns,
        })
      : undefined;
  }

  private async requestMask(
    transaction: Transaction,
    { project, projectId, yarns }: ProjectSavedEvent,
  ): Promise<void> {
    const hasProject = eq(recolorMasks.projectId, projectId);
    const [mask] = await transaction
      .select({ source: recolorMasks.source })
      .from(recolorMasks)
      .where(hasProject);
    if (mask?.source === describeSource(project, yarns)) {
      return;
    }
    if (mask) {
      await transaction.delete(recolorMasks).where(hasProject);
      await transaction
        .update(projects)
        .set({ maskStatus: 'pending' })
        .where(eq(projects.id, projectId));
    }
    await this.jobs.enqueue(
      transaction,
      MASK_JOB,
      { projectId },
      { key: MASK_JOB.name, priority: 50, maxAttempts: 1 },
    );
  }

  private async makePendingMasks(): Promise<void> {
    const rows = await this.database
      .select({ id: projects.id })
      .from(projects)
      .where(eq(projects.maskStatus, 'pending'))
      .orderBy(desc(projects.createdAt))
      .limit(MASKS_PER_SWEEP);
    for (const { id } of rows) {
      // One cover that fails must not hold up the others.
      await this.makeMask(id).catch(error =>
        this.logger.error(`The mask of project ${id} failed`, error),
      );
    }
  }
}
