import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
  countSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import { defineEnum, defineObject, type Infer } from '../validation/schema.ts';
import { ENGAGEMENT_TARGET_TYPES } from './targets.ts';

export const likeStateSchema = defineObject({
  liked: booleanSchema,
  likeCount: countSchema,
});
export type LikeState = Infer<typeof likeStateSchema>;

export const commentSchema = defineObject({
  id: uuidSchema,
  targetType: defineEnum(ENGAGEMENT_TARGET_TYPES),
  targetId: uuidSchema,
  authorId: uuidSchema,
  author: userSummarySchema,
  body: stringSchema,
  /** Under review. Only its author receives a hidden comment. */
  hidden: booleanSchema,
  createdAt: timestampSchema,
});
export type Comment = Infer<typeof commentSchema>;
