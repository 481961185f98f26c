import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { sql } from 'drizzle-orm';
import type { Caller } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { spoolContent } from '../core/temporary-files.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import {
  selectRecords,
  type ExportContext,
  type ExportSection,
} from './export-query.ts';
import { ACCOUNT_SECTION, LIST_SECTIONS } from './export-sections.ts';

const EXPORT_VERSION = 1;

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly costlyWork: CostlyWork,
    private readonly mediaUrls: MediaUrls,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Returns the user's records as JSON, in which each media key follows `mediaUrlPrefix`. */
  async exportAccount(
    caller: Caller,
    mediaUrlPrefix: string = this.mediaUrls.getUrl(''),
  ): Promise<Readable> {
    await this.rateLimiter.consumeAttempt(
      `export:${caller.id}`,
      RATE_LIMITS.accountExports,
    );
    const context = { userId: caller.id, mediaUrlPrefix };
    return spoolContent(write =>
      this.costlyWork.runTask('exports', caller, signal =>
        runTransaction(
          this.database,
          transaction => write(this.generateJson(transaction, context)),
          {
            isolationLevel: 'repeatable read',
            accessMode: 'read only',
            signal,
          },
        ),
      ),
    );
  }

  private async *generateJson(
    transaction: Transaction,
    context: ExportContext,
  ): AsyncGenerator<string> {
    yield `{"version":${EXPORT_VERSION},"exportedAt":${JSON.stringify(this.clock.now())},"account":`;
    yield* this.generateRecords(transaction, ACCOUNT_SECTION, context);
    for (const [name, section] of Object.entries(LIST_SECTIONS)) {
      yield `,"${name}":[`;
      yield* this.generateRecords(transaction, section, context);
      yield ']';
    }
    yield '}';
  }

  /** Yields the section's JSON objects, separated by commas. */
  private async *generateRecords(
    transaction: Transaction,
    section: ExportSection,
    context: ExportContext,
  ): AsyncGenerator<string> {
    const query = selectRecords(section, context.userId, context);
    await transaction.execute(
      sql`declare records no scroll cursor for select record::text from (${query}) as section`,
    );
    for (let separator = ''; ; separator = ',') {
      const { rows } = await transaction.execute(sql`fetch 500 from records`);
      if (rows.length === 0) {
        break;
      }
      yield separator + rows.map(row => row.record).join(',');
    }
    await transaction.execute(sql`close records`);
  }
}
