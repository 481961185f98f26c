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
import { ENGAGEMENT_TARGET_TYPES } from './targets.ts';

export const likeStateSchema = defineObject({
  liked: booleanSchema,
  likeCount: countSchema,
});
export type LikeState = Infer<typeof likeStateSchema>;

const quotedFields = {
  id: uuidSchema,
  authorId: uuidSchema,
  author: userSummarySchema,
  body: stringSchema,
};

export const commentSchema = defineObject({
  ...quotedFields,
  targetType: defineEnum(ENGAGEMENT_TARGET_TYPES),
  targetId: uuidSchema,
  /** The comment that this one answers. Null also when the viewer may not see it. */
  replyTo: makeNullable(defineObject(quotedFields)),
  /** Under review. Only its author receives a hidden comment. */
  hidden: booleanSchema,
  createdAt: timestampSchema,
});
export type Comment = Infer<typeof commentSchema>;
