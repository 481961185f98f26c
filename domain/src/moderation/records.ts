import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
  countSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';
import { MODERATION_ACTIONS } from './actions.ts';
import {
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
} from './reports.ts';

const targetFields = {
  targetType: defineEnum(REPORT_TARGET_TYPES),
  targetId: uuidSchema,
};

const reportFields = {
  id: uuidSchema,
  /** Null once the reporter has deleted their account. */
  reporterId: makeNullable(uuidSchema),
  reason: defineEnum(REPORT_REASONS),
  note: stringSchema,
  status: defineEnum(REPORT_STATUSES),
  createdAt: timestampSchema,
};

export const reportSchema = defineObject({ ...reportFields, ...targetFields });
export type Report = Infer<typeof reportSchema>;

export const reportedMessageSchema = defineObject({
  fromReporter: booleanSchema,
  body: stringSchema,
  createdAt: timestampSchema,
});
export type ReportedMessage = Infer<typeof reportedMessageSchema>;

const reportedContentSchema = defineObject({
  text: stringSchema,
  photoUrls: defineArray(stringSchema),
  videoUrl: makeNullable(stringSchema),
});
export type ReportedContent = Infer<typeof reportedContentSchema>;

/** The open reports on one target. The top-level report fields are those of the oldest. */
export const reportGroupSchema = defineObject({
  ...reportFields,
  ...targetFields,
  /** Null for an ad. */
  owner: makeNullable(userSummarySchema),
  hidden: booleanSchema,
  /** Null once the owner has deleted it. */
  content: makeNullable(reportedContentSchema),
  /** The text at the time of the oldest open report, which outlives an edit or a deletion. */
  reportedText: stringSchema,
  reportCount: countSchema,
  reports: defineArray(
    defineObject({
      ...reportFields,
      reporter: makeNullable(userSummarySchema),
    }),
  ),
});
export type ReportGroup = Infer<typeof reportGroupSchema>;

export const moderationLogEntrySchema = defineObject({
  id: uuidSchema,
  action: defineEnum(MODERATION_ACTIONS),
  ...targetFields,
  reportedText: stringSchema,
  ownerUsername: makeNullable(stringSchema),
  moderatorUsername: makeNullable(stringSchema),
  undoneByUsername: makeNullable(stringSchema),
  undoneAt: makeNullable(timestampSchema),
  createdAt: timestampSchema,
});
export type ModerationLogEntry = Infer<typeof moderationLogEntrySchema>;
