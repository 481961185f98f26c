import { stringSchema } from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';
import { REPORT_REASONS } from './reports.ts';

/** Reports or a filter term put an item under review. Only a moderator removes it. */
export const MODERATION_STATES = [
  'visible',
  'under_review',
  'removed',
] as const;
export type ModerationState = (typeof MODERATION_STATES)[number];

/** How long a removed item's files are kept, and so how long its removal can be undone. */
export const APPEAL_DAYS = 90;

export const contentStatusSchema = defineObject({
  state: defineEnum(MODERATION_STATES),
  /** The most frequent reason of the standing reports. Only the owner gets it, and a filter term gives none. */
  reason: makeNullable(defineEnum(REPORT_REASONS)),
  /** The first line of the item. Empty for anyone but its owner. */
  excerpt: stringSchema,
});
export type ContentStatus = Infer<typeof contentStatusSchema>;
