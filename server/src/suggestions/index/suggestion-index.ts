import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import pLimit from 'p-limit';
import { Database } from '../../core/database/database.ts';
import { UnavailableError } from '../../core/errors.ts';
import { EventBus } from '../../core/event-bus.ts';
import { ProjectSavedEvent } from '../../projects/projects.events.ts';
import { TimeSlicer } from '../time-slicer.ts';
import { loadBlock, splitRange } from './block-loader.ts';
import { createBlock, findBlock, type Block } from './block.ts';
import { listChanges, recordChange } from './change-log.ts';
import { FilterEncoder } from './filter-columns.ts';

/** PostgreSQL reads one block while this process packs another. */
const LOAD_CONCURRENCY = 2;

const logger = new Logger('SuggestionIndex');

/** A copy of every project's yarns in this process's memory. It is built from the projects' own tables at each start. */
@Injectable()
export class SuggestionIndex
  implements OnModuleInit, BeforeApplicationShutdown
{
  readonly filterEncoder = new FilterEncoder();

  /** Replaced, never changed, so that a running search keeps a consistent list. */
  private blocks = [
    createBlock({ startMs: -Infinity, endMs: Infinity }, [], []),
  ];
  private snapshot: string | null = null;
  private lastRefresh: Promise<unknown> = Promise.resolve();
  private waitingRefresh: Promise<Block[]> | undefined;
  private readonly shutdown = new AbortController();

  constructor(
    private readonly database: Database,
    private readonly events: EventBus,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(ProjectSavedEvent, ({ projectId }, transaction) =>
      recordChange(transaction, projectId),
    );
    // A process that only runs jobs or a command never builds the index.
    this.adapterHost.listen$.subscribe(() => {
      this.getCurrentBlocks().catch(error =>
        logger.warn('The index will be built on first use', error),
      );
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    if (this.snapshot === null) {
      this.shutdown.abort(
        new UnavailableError('Woolgather is restarting. Try again in a moment'),
      );
      await this.lastRefresh;
    }
  }

  /** Newest first, with every save that was committed before the call. Callers share a refresh that has not started. */
  getCurrentBlocks(): Promise<Block[]> {
    if (!this.waitingRefresh) {
      this.waitingRefresh = this.lastRefresh.then(() => {
        this.waitingRefresh = undefined;
        return this.refreshBlocks();
      });
      // The callers receive the error, and the next refresh starts from the same snapshot.
      this.lastRefresh = this.waitingRefresh.catch(() => {});
    }
    return this.waitingRefresh;
  }

  private async refreshBlocks(): Promise<Block[]> {
    const { snapshot, times } = await listChanges(this.database, this.snapshot);
    const outdatedBlocks = new Set(
      this.snapshot === null
        ? this.blocks
        : times.map(time => findBlock(this.blocks, time)),
    );
    for (const block of outdatedBlocks) {
      const replacements = await this.reloadBlock(block);
      this.blocks = this.blocks.flatMap(other =>
        other === block ? replacements : other,
      );
    }
    this.snapshot = snapshot;
    return this.blocks;
  }

  private async reloadBlock(block: Block): Promise<Block[]> {
    const slicer = new TimeSlicer(this.shutdown.signal);
    const limitConcurrency = pLimit(LOAD_CONCURRENCY);
    return limitConcurrency
      .map(await splitRange(this.database, block), range =>
        loadBlock(this.database, range, this.filterEncoder, slicer),
      )
      .finally(() => limitConcurrency.clearQueue());
  }
}
