import { VIDEO_STATUSES } from '@woolgather/domain/videos/records';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isPublished } from '../blocks/content-visibility.ts';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineEngagementCounters } from '../engagement/engagement.table.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { users } from '../users/users.table.ts';

export const videoStatus = pgEnum('video_status', VIDEO_STATUSES);

export const videos = pgTable(
  'videos',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineTimestamp().notNull(),
    status: videoStatus().notNull(),
    caption: text().notNull(),
    /** The file as uploaded. Set only while the video is processing. */
    clipKey: defineUploadKey(),
    /** When a worker may next claim the clip. Set only while the video is processing. */
    transcodeAt: defineTimestamp(),
    transcodeAttemptCount: integer().notNull().default(0),
    /** The transcoded copy. */
    key: defineUploadKey(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationSec: integer().notNull().default(0),
    ...defineEngagementCounters(),
    giftTokenTotal: integer().notNull().default(0),
  },
  table => [
    index('videos_newest_index')
      .on(table.createdAt, table.id)
      .where(isPublished(table)),
    index('videos_owner_index').on(table.ownerId, table.createdAt, table.id),
    index('videos_transcode_index')
      .on(table.transcodeAt)
      .where(sql`${table.transcodeAt} is not null`),
    index('videos_clip_key_index').on(table.clipKey),
    index('videos_key_index').on(table.key),
    check(
      'videos_playable_has_key',
      sql`(${table.status} in ('published', 'hidden')) = (${table.key} is not null)`,
    ),
    check(
      'videos_processing_has_clip',
      sql`num_nonnulls(${table.clipKey}, ${table.transcodeAt}) = case when ${table.status} = 'processing' then 2 else 0 end`,
    ),
  ],
);

export type VideoRow = typeof videos.$inferSelect;
