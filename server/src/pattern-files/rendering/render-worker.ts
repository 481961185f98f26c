import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { Database } from '../../core/database/database.ts';
import { JobQueue } from '../../core/jobs/job-queue.ts';
import { Settings } from '../../core/settings.ts';
import { runWithTemporaryFile } from '../../core/temporary-files.ts';
import { unsealPassword } from '../password-seal.ts';
import { listOriginals } from '../pattern-files.queries.ts';
import type {
  PatternFileRow,
  PatternOriginalRow,
} from '../pattern-files.table.ts';
import { PatternStorage } from '../pattern-storage.ts';
import { RENDER_JOB, RenderQueue } from './render-queue.ts';
import { RenderResults } from './render-results.ts';
import { RenderSandbox } from './render-sandbox.ts';

/** A page that ends its process this often is taken to be the cause. */
const MAX_RENDER_ATTEMPTS = 3;
const TURN_DURATION_MS = 5000;

/** Renders one page at a time in each process, which leaves the other job slots and cores free. */
@Injectable()
export class RenderWorker implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(RenderWorker.name);
  private readonly sandbox = new RenderSandbox();
  private isBusy = false;
  private hasMissedJob = false;
  private isStopping = false;

  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly settings: Settings,
    private readonly queue: RenderQueue,
    private readonly results: RenderResults,
    private readonly storage: PatternStorage,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep(RENDER_JOB.name, () => this.runJob());
  }

  onModuleDestroy(): void {
    this.isStopping = true;
    this.sandbox.stop();
  }

  /** Gives the next waiting file one turn. Resolves to false if none is waiting. */
  async renderNextFile(): Promise<boolean> {
    const file = await this.queue.claimFile();
    if (!file) {
      return false;
    }
    try {
      await this.runTurn(file);
      await this.queue.endTurn(file);
    } catch (error) {
      if (!this.isStopping) {
        this.logger.error(
          `Rendering pattern file ${file.id} failed, and is retried when its lease expires`,
          error,
        );
      }
    }
    return true;
  }

  private async runJob(): Promise<void> {
    if (this.isBusy || this.isStopping) {
      this.hasMissedJob = true;
      return;
    }
    this.isBusy = true;
    this.hasMissedJob = false;
    const hasRendered = await this.renderNextFile().finally(() => {
      this.isBusy = false;
    });
    if (hasRendered || this.hasMissedJob) {
      await this.queue.wakeWorker(this.database);
    }
  }

  private async runTurn(file: PatternFileRow): Promise<void> {
    const originals = await listOriginals(this.database, file.id);
    const original =
      originals[file.kind === 'pdf' ? 0 : file.renderedPageCount];
    await runWithTemporaryFile(
      await this.storage.readContent(original.key),
      path => this.renderPages(file, original, path),
    );
  }

  /** A turn ends early for a file that has no page yet, so that its owner soon has one to look at. */
  private async renderPages(
    file: PatternFileRow,
    original: PatternOriginalRow,
    path: string,
  ): Promise<void> {
    const { kind, sealedPassword } = file;
    const password = sealedPassword
      ? await unsealPassword(sealedPassword, this.settings.signingSecret)
      : '';
    const turnEnd = performance.now() + TURN_DURATION_MS;
    let pageNumber = file.renderedPageCount + 1;
    while (!this.isStopping) {
      const { page, failure } = await this.sandbox
        .renderPage({ kind, path, password, pageNumber })
        .catch(error => {
          if (
            file.renderAttemptCount < MAX_RENDER_ATTEMPTS ||
            this.isStopping
          ) {
            throw error;
          }
          return { page: undefined, failure: 'too_complex' } as const;
        });
      const saved = page
        ? await this.results.savePage(file, pageNumber, page)
        : await this.results.saveFailure(original, pageNumber, failure);
      if (
        kind === 'photos' ||
        saved?.status !== 'processing' ||
        performance.now() > turnEnd ||
        (await this.queue.isFirstPageWaiting())
      ) {
        return;
      }
      pageNumber++;
    }
  }
}
