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

export async function isIndexCurrent(
  executor: Executor,
  { name, version }: DerivedIndex,
): Promise<boolean> {
  const isCurrent = and(
    eq(indexVersions.name, name),
    gte(indexVersions.version, version),
    indexVersions.isComplete,
  );
  return (await executor.$count(indexVersions, isCurrent)) > 0;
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
      await acquireLock(transaction, `index ${name}`);
      const [stored] = await transaction
        .select()
        .from(indexVersions)
        .where(
          and(
            eq(indexVersions.name, name),
            gte(indexVersions.version, version),
          ),
        );
      // A later version belongs to a newer process, as during a deployment.
      if (stored && (stored.isComplete || stored.version > version)) {
        return;
      }
      const cursor = await rebuildBatch(
        transaction,
        stored?.cursor ?? undefined,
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
