import { uuidSchema } from '../validation/scalars.ts';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const MAX_COMMENT_LENGTH = 500;

export const createCommentSchema = defineObject({
  id: makeOptional(uuidSchema),
  body: defineText(MAX_COMMENT_LENGTH).messages({
    'string.empty': 'Write a comment',
  }),
  replyToId: makeOptional(uuidSchema),
});
export type CreateCommentRequest = Infer<typeof createCommentSchema>;
