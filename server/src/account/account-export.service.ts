import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { selectRecords, type ExportSection } from './export-query.ts';
import { ACCOUNT_SECTION, LIST_SECTIONS } from './export-sections.ts';

const EXPORT_VERSION = 1;

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Spools the JSON to a temporary file, so that a slow download holds neither memory nor a database connection. */
  async exportAccount(userId: string): Promise<Readable> {
    await this.rateLimiter.consumeAttempt(
      `export:${userId}`,
      RATE_LIMITS.accountExports,
    );
    const path = join(tmpdir(), `woolgather-export-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    try {
      // The data then lasts only until the stream closes the handle, even after a crash.
      await unlink(path);
      await runTransaction(
        this.database,
        transaction => writeFile(file, this.generateJson(transaction, userId)),
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
      );
      return file.createReadStream({ start: 0 });
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  private async *generateJson(
    transaction: Transaction,
    userId: string,
  ): AsyncGenerator<string> {
    yield `{"version":${EXPORT_VERSION},"exportedAt":${JSON.stringify(this.clock.now())},"account":`;
    yield* this.generateRecords(transaction, ACCOUNT_SECTION, userId);
    for (const [name, section] of Object.entries(LIST_SECTIONS)) {
      yield `,"${name}":[`;
      yield* this.generateRecords(transaction, section, userId);
      yield ']';
    }
    yield '}';
  }

  /** Yields the section's JSON objects, separated by commas. */
  private async *generateRecords(
    transaction: Transaction,
    section: ExportSection,
    userId: string,
  ): AsyncGenerator<string> {
    const query = selectRecords(section, userId, this.mediaUrls.getUrl(''));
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
