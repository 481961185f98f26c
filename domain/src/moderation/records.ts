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
import { MODERATION_STATES } from './content-status.ts';
import { REPORT_REASONS, REPORT_STATUSES, targetFields } from './reports.ts';

const reportFields = {
  id: uuidSchema,
  /** Null for the term filter, and once the reporter has deleted their account. */
  reporterId: makeNullable(uuidSchema),
  reason: defineEnum(REPORT_REASONS),
  note: stringSchema,
  status: defineEnum(REPORT_STATUSES),
  createdAt: timestampSchema,
};

export const reportSchema = defineObject({ ...reportFields, ...targetFields });
export type Report = Infer<typeof reportSchema>;

/** Has no avatar, since there may be a block. */
const reportableMemberSchema = defineObject({
  id: uuidSchema,
  username: stringSchema,
});
export type ReportableMember = Infer<typeof reportableMemberSchema>;

export const reportableMembersSchema = defineObject({
  items: defineArray(reportableMemberSchema),
});
export type ReportableMembers = Infer<typeof reportableMembersSchema>;

const reportedMessageSchema = defineObject({
  fromReporter: booleanSchema,
  body: stringSchema,
  createdAt: timestampSchema,
});
export type ReportedMessage = Infer<typeof reportedMessageSchema>;

const reportedContentSchema = defineObject({
  text: stringSchema,
  photoUrls: defineArray(stringSchema),
  videoUrl: makeNullable(stringSchema),
  patternFileIds: defineArray(uuidSchema),
});
export type ReportedContent = Infer<typeof reportedContentSchema>;

/** The open reports on one target, or its closed ones if none is open. The top-level report fields are those of the oldest. */
export const reportGroupSchema = defineObject({
  ...reportFields,
  ...targetFields,
  /** Null for an ad. */
  owner: makeNullable(userSummarySchema),
  ownerSuspended: booleanSchema,
  hidden: booleanSchema,
  state: defineEnum(MODERATION_STATES),
  /** Null once the owner has deleted it. */
  content: makeNullable(reportedContentSchema),
  /** The text at the time of the oldest open report, which outlives an edit or a deletion. */
  reportedText: stringSchema,
  /** Every photo that the target showed when it was reported or removed. */
  reportedPhotoUrls: defineArray(stringSchema),
  reportedVideoUrl: makeNullable(stringSchema),
  /** Counts a member who reported twice once. */
  reportCount: countSchema,
  reports: defineArray(
    defineObject({
      ...reportFields,
      ...targetFields,
      reporter: makeNullable(userSummarySchema),
      /** Set on a report that the term filter made. */
      matchedTerm: makeNullable(stringSchema),
      messages: defineArray(reportedMessageSchema),
    }),
  ),
});
export type ReportGroup = Infer<typeof reportGroupSchema>;

export const moderationLogEntrySchema = defineObject({
  id: uuidSchema,
  action: defineEnum(MODERATION_ACTIONS),
  ...targetFields,
  reportedText: stringSchema,
  /** A report that the action closed, which opens the case. */
  reportId: makeNullable(uuidSchema),
  /** False once the action is undone, or once the files that it removed are erased. */
  undoable: booleanSchema,
  /** The owner's standing suspensions. Undoing one lifts them all. */
  ownerSuspensionCount: countSchema,
  ownerUsername: makeNullable(stringSchema),
  moderatorUsername: makeNullable(stringSchema),
  undoneByUsername: makeNullable(stringSchema),
  undoneAt: makeNullable(timestampSchema),
  createdAt: timestampSchema,
});
export type ModerationLogEntry = Infer<typeof moderationLogEntrySchema>;
