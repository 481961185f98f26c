import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleInit,
} from '@nestjs/common';
import { and, eq, gte } from 'drizzle-orm';
import {
  Database,
  type Executor,
  type Transaction,
} from '../database/database.ts';
import { acquireLock, runTransaction } from '../database/transactions.ts';
import { indexVersions } from './index-versions.table.ts';
import { JobQueue, type JobType } from './job-queue.ts';

const REBUILD_JOB: JobType<{ name: string }> = { name: 'rebuild_index' };
const REBUILD_PRIORITY = 100;

export interface DerivedIndex {
  name: string;
  version: number;
}

/** Rewrites the next few entries. Starts with no cursor, and returns the next one, or null at the end. */
type BatchRebuilder = (
  transaction: Transaction,
  cursor: string | undefined,
) => Promise<string | null>;

/** Undefined until a rebuild to this version, or a later one, has begun. */
async function findProgress(
  executor: Executor,
  { name, version }: DerivedIndex,
): Promise<typeof indexVersions.$inferSelect | undefined> {
  const [progress] = await executor
    .select()
    .from(indexVersions)
    .where(
      and(eq(indexVersions.name, name), gte(indexVersions.version, version)),
    );
  return progress;
}

export async function isIndexCurrent(
  executor: Executor,
  index: DerivedIndex,
): Promise<boolean> {
  return (await findProgress(executor, index))?.isComplete ?? false;
}

/** Rebuilds each outdated index in place, one job for each batch, so a rebuild survives restarts and yields to other jobs. */
@Injectable()
export class IndexRebuilder implements OnModuleInit, OnApplicationBootstrap {
  private readonly logger = new Logger(IndexRebuilder.name);
  private readonly indexes = new Map<
    string,
    DerivedIndex & { rebuildBatch: BatchRebuilder }
  >();

  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(REBUILD_JOB, ({ name }) =>
      this.rebuildNextBatch(name),
    );
    this.jobs.registerSweep('find_outdated_indexes', () =>
      this.enqueueOutdatedIndexes(),
    );
  }

  onApplicationBootstrap(): Promise<void> {
    return this.enqueueOutdatedIndexes();
  }

  registerIndex(index: DerivedIndex, rebuildBatch: BatchRebuilder): void {
    this.indexes.set(index.name, { ...index, rebuildBatch });
  }

  async rebuildNextBatch(name: string): Promise<void> {
    const index = this.indexes.get(name);
    if (!index) {
      throw new Error(`Index "${name}" is not registered`);
    }
    const { version, rebuildBatch } = index;
    await runTransaction(this.database, async transaction => {
      const earlier = await findProgress(transaction, index);
      await acquireLock(transaction, `index ${name}`);
      const progress = await findProgress(transaction, index);
      // The job that held the lock has queued the next one. A later version belongs to a newer process.
      const isRedundant =
        progress &&
        (progress.isComplete ||
          progress.cursor !== earlier?.cursor ||
          progress.version > version);
      if (isRedundant) {
        return;
      }
      const cursor = await rebuildBatch(
        transaction,
        progress?.cursor ?? undefined,
      );
      const state = { name, version, cursor, isComplete: cursor === null };
      await transaction
        .insert(indexVersions)
        .values(state)
        .onConflictDoUpdate({ target: indexVersions.name, set: state });
      if (state.isComplete) {
        this.logger.log(`Index ${name} is at version ${version}`);
      } else {
        await this.enqueueBatch(transaction, name);
      }
    });
  }

  private async enqueueOutdatedIndexes(): Promise<void> {
    for (const index of this.indexes.values()) {
      if (!(await isIndexCurrent(this.database, index))) {
        await this.enqueueBatch(this.database, index.name);
      }
    }
  }

  private enqueueBatch(executor: Executor, name: string): Promise<void> {
    return this.jobs.enqueue(
      executor,
      REBUILD_JOB,
      { name },
      { key: `rebuild ${name}`, priority: REBUILD_PRIORITY },
    );
  }
}
