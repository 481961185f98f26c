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
import { ColorIndex } from './color-index.ts';
import { FilterEncoder } from './filter-columns.ts';

/** PostgreSQL takes about twice as long to read a block as this process takes to pack it. */
const LOAD_CONCURRENCY = 3;

/** Ready scans the blocks that changed after the color index was built. Past this share, it is built again. */
const MAX_UNINDEXED_SHARE = 0.01;

export interface IndexContents {
  /** Newest first. */
  blocks: Block[];
  colorIndex: ColorIndex;
}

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
  private waitingRefresh: Promise<IndexContents> | undefined;
  private colorIndex: ColorIndex | undefined;
  private colorIndexBuild: Promise<ColorIndex> | undefined;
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
      this.getContents().catch(error =>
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

  /** Includes every save that was committed before the call. Callers share a refresh that has not started. */
  getContents(): Promise<IndexContents> {
    if (!this.waitingRefresh) {
      this.waitingRefresh = this.lastRefresh.then(() => {
        this.waitingRefresh = undefined;
        return this.refreshContents();
      });
      // The callers receive the error, and the next refresh starts from the same snapshot.
      this.lastRefresh = this.waitingRefresh.catch(() => {});
    }
    return this.waitingRefresh;
  }

  private async refreshContents(): Promise<IndexContents> {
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
    return { blocks: this.blocks, colorIndex: await this.getColorIndex() };
  }

  /** Waits only for the first build. An outdated color index serves until its replacement is ready. */
  private async getColorIndex(): Promise<ColorIndex> {
    const { blocks, colorIndex } = this;
    const unindexedBlocks = blocks.filter(
      block => !colorIndex?.hasBlock(block),
    );
    if (
      colorIndex &&
      unindexedBlocks.length <= blocks.length * MAX_UNINDEXED_SHARE
    ) {
      return colorIndex;
    }
    this.colorIndexBuild ??= ColorIndex.build(blocks, new TimeSlicer()).then(
      newIndex => {
        this.colorIndex = newIndex;
        this.colorIndexBuild = undefined;
        return newIndex;
      },
    );
    return colorIndex ?? this.colorIndexBuild;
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
