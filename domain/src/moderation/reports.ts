import { usernameLookupSchema } from '../users/requests.ts';
import { booleanSchema, uuidSchema } from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const REPORT_TARGET_TYPES = [
  'user',
  'project',
  'video',
  'comment',
  'message',
  'kal',
  'milestone',
  'ad',
  'bio',
  'step',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'nudity',
  'copyright',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'dismissed', 'actioned'] as const;

/** Reports from this many verified people put an item under review. */
export const REPORT_THRESHOLD = 3;

export const MAX_REPORT_NOTE_LENGTH = 500;

export const MAX_REPORTED_MESSAGES = 20;

export const targetFields = {
  targetType: defineEnum(REPORT_TARGET_TYPES),
  targetId: uuidSchema,
};

export const targetReferenceSchema = defineObject(targetFields);
export type TargetReference = Infer<typeof targetReferenceSchema>;

export const createReportSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...targetFields,
  reason: defineEnum(REPORT_REASONS),
  note: makeOptional(defineText(MAX_REPORT_NOTE_LENGTH).allow('')),
  /** Attaches the latest direct messages between the reporter and the target's owner. */
  includeMessages: makeOptional(booleanSchema),
});
export type CreateReportRequest = Infer<typeof createReportSchema>;

export const reportableMembersQuerySchema = defineObject({
  username: makeOptional(usernameLookupSchema),
});
export type ReportableMembersQuery = Infer<typeof reportableMembersQuerySchema>;
