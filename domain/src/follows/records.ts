import { userSummaryFields } from '../users/records.ts';
import { booleanSchema } from '../validation/scalars.ts';
import { defineObject, type Infer } from '../validation/schema.ts';

export const MAX_FOLLOWED_USERS = 5000;

/** A row of a followers or following list. `followed` is whether the viewer follows that user. */
export const followListItemSchema = defineObject({
  ...userSummaryFields,
  followed: booleanSchema,
});
export type FollowListItem = Infer<typeof followListItemSchema>;
