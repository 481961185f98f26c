import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
  countSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';

/** Only its owner receives a video that is not published. */
export const VIDEO_STATUSES = [
  'processing',
  'failed',
  'published',
  'hidden',
] as const;

/** `url` identifies the upload to `POST /videos`, and is never served. */
export const clipSchema = defineObject({
  url: stringSchema,
  durationSec: countSchema,
});
export type Clip = Infer<typeof clipSchema>;

/** Until the clip is transcoded, the URLs are null and the size and duration are 0. */
export const videoSchema = defineObject({
  id: uuidSchema,
  ownerId: uuidSchema,
  owner: userSummarySchema,
  url: makeNullable(stringSchema),
  thumbUrl: makeNullable(stringSchema),
  width: countSchema,
  height: countSchema,
  durationSec: countSchema,
  caption: stringSchema,
  status: defineEnum(VIDEO_STATUSES),
  likeCount: countSchema,
  commentCount: countSchema,
  giftTokenTotal: countSchema,
  liked: booleanSchema,
  createdAt: timestampSchema,
});
export type Video = Infer<typeof videoSchema>;
