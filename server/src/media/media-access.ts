import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Photo } from '@woolgather/domain/media/records';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { and, not, or, sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { createBatchLoader } from '../core/database/batch-loader.ts';
import { Database } from '../core/database/database.ts';
import { KeyedHasher } from '../core/keyed-hasher.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { users } from '../users/users.table.ts';
import { listSourceKeys } from './media-keys.ts';
import { buildUsedCondition, isUploadRemoved } from './upload-usage.ts';
import { uploads } from './uploads.table.ts';

async function prepareServedKeysQuery(database: Database) {
  return database
    .select({ key: uploads.key })
    .from(uploads)
    .where(
      and(
        // The subquery hides the number of keys from the planner, which then reuses one plan.
        sql`${uploads.key} = any((select ${sql.placeholder('keys')}::text[])::text[])`,
        or(not(uploads.attached), await buildUsedCondition(database)),
        not(isUploadRemoved()),
        sql`(select ${users.deletedAt} from ${users} where ${users.id} = ${uploads.ownerId}) is null`,
      ),
    )
    .prepare('served_upload_keys');
}

/** Decides which files `GET /media/:key` serves. Nothing is cached, so a removal applies to the next request. */
@Injectable()
export class MediaAccess {
  private servedKeysQuery?: Awaited<ReturnType<typeof prepareServedKeysQuery>>;

  private readonly servedLoader = createBatchLoader(async keys => {
    this.servedKeysQuery ??= await prepareServedKeysQuery(this.database);
    const rows = await this.servedKeysQuery.execute({
      keys: keys.flatMap(listSourceKeys),
    });
    const servedKeys = new Set(rows.map(row => row.key));
    return keys.map(key =>
      listSourceKeys(key).some(sourceKey => servedKeys.has(sourceKey)),
    );
  });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hasher: KeyedHasher,
    private readonly mediaUrls: MediaUrls,
  ) {}

  /** A file and its thumbnail are served from the upload until no record uses the file or a moderator removes it. */
  isServed(key: string): Promise<boolean> {
    return this.servedLoader.load(key);
  }

  /** For moderators. Works for one to two hours whatever `isServed` says, and is the same throughout an hour. */
  getSignedUrl(key: string): string {
    const expiresAtMs = addHours(startOfHour(this.clock.now()), 2).getTime();
    return `${this.mediaUrls.getUrl(key)}?signature=${this.signKey(key, expiresAtMs)}`;
  }

  signPhoto<SourcePhoto extends Photo>(photo: SourcePhoto): SourcePhoto {
    return {
      ...photo,
      url: this.getSignedUrl(this.mediaUrls.getKey(photo.url)),
      thumbUrl: this.getSignedUrl(this.mediaUrls.getKey(photo.thumbUrl)),
    };
  }

  isSignatureValid(key: string, signature: string): boolean {
    const expiresAtMs = Number.parseInt(signature, 10);
    const actual = Buffer.from(signature);
    const expected = Buffer.from(this.signKey(key, expiresAtMs));
    return (
      expiresAtMs > this.clock.now().getTime() &&
      actual.length === expected.length &&
      timingSafeEqual(actual, expected)
    );
  }

  private signKey(key: string, expiresAtMs: number): string {
    return `${expiresAtMs}-${this.hasher.hashValue('media', `${key}:${expiresAtMs}`)}`;
  }
}
