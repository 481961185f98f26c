import { craftSchema } from '../projects/crafts.ts';
import { projectSummarySchema } from '../projects/records.ts';
import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
  countSchema,
  numberSchema,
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
import { daySchema } from './requests.ts';
import { KAL_STATUSES } from './status.ts';

const progressFields = {
  progress: countSchema,
  completedAt: makeNullable(timestampSchema),
};

const membershipSchema = defineObject({
  ...progressFields,
  finishedProjectId: makeNullable(uuidSchema),
  showsSpoilers: booleanSchema,
  muted: booleanSchema,
  unreadCount: countSchema,
});
export type KalMembership = Infer<typeof membershipSchema>;

const summaryFields = {
  id: uuidSchema,
  name: stringSchema,
  description: stringSchema,
  craft: craftSchema,
  hostId: makeNullable(uuidSchema),
  /** Null when the host is suspended or has deleted their account. */
  host: makeNullable(userSummarySchema),
  projectId: makeNullable(uuidSchema),
  /** Null also when the viewer may not see the target project. */
  project: makeNullable(projectSummarySchema),
  /** The viewer has not joined, and their stash covers the target project. */
  coveredByStash: booleanSchema,
  coverUrl: makeNullable(stringSchema),
  /** The thumbnail of the cover, or else of the target project unless that would spoil a mystery. */
  thumbUrl: makeNullable(stringSchema),
  startDate: daySchema,
  endDate: daySchema,
  timeZone: stringSchema,
  /** The current day in `timeZone`, by the server's clock. */
  today: daySchema,
  status: defineEnum(KAL_STATUSES),
  premiumOnly: booleanSchema,
  mystery: booleanSchema,
  /** Under review by a moderator, and seen only by the host. */
  hidden: booleanSchema,
  memberCount: countSchema,
  finisherCount: countSchema,
  groupProgress: countSchema,
  /** Null unless the viewer has joined. */
  membership: makeNullable(membershipSchema),
  createdAt: timestampSchema,
};

export const kalSummarySchema = defineObject(summaryFields);
export type KalSummary = Infer<typeof kalSummarySchema>;

export const kalStepSchema = defineObject({
  id: uuidSchema,
  title: stringSchema,
  date: daySchema,
  targetPercent: countSchema,
  /** Null outside the KAL and, except for the host, before a clue's day. */
  notes: makeNullable(stringSchema),
  /** The members at `targetPercent` or beyond. Null except for the host. */
  reachedCount: makeNullable(countSchema),
});
export type KalStep = Infer<typeof kalStepSchema>;

export const kalDetailSchema = defineObject({
  ...summaryFields,
  steps: defineArray(kalStepSchema),
  /** Null outside the KAL. */
  announcement: makeNullable(
    defineObject({ body: stringSchema, pinnedAt: timestampSchema }),
  ),
  /** The host removed the viewer, who cannot join again. */
  removed: booleanSchema,
});
export type KalDetail = Infer<typeof kalDetailSchema>;

export const kalMemberSchema = defineObject({
  ...progressFields,
  kalId: uuidSchema,
  userId: uuidSchema,
  user: userSummarySchema,
});
export type KalMember = Infer<typeof kalMemberSchema>;

export const kalFinisherSchema = defineObject({
  /** The user's id. */
  id: uuidSchema,
  user: userSummarySchema,
  completedAt: timestampSchema,
  project: makeNullable(projectSummarySchema),
  /** The thumbnail of their 100 % milestone, unless it would spoil a mystery. */
  thumbUrl: makeNullable(stringSchema),
});
export type KalFinisher = Infer<typeof kalFinisherSchema>;

export const milestoneSchema = defineObject({
  id: uuidSchema,
  kalId: uuidSchema,
  userId: uuidSchema,
  user: userSummarySchema,
  percent: countSchema,
  note: makeNullable(stringSchema),
  photoUrl: makeNullable(stringSchema),
  /** A note or photo exists, and both are withheld from the viewer. */
  spoiler: booleanSchema,
  /** Under review by a moderator, and seen only by its author. */
  hidden: booleanSchema,
  cheerCount: countSchema,
  cheered: booleanSchema,
  createdAt: timestampSchema,
});
export type Milestone = Infer<typeof milestoneSchema>;

export const timeZoneOptionSchema = defineObject({
  name: stringSchema,
  /** Such as "Pacific Time". */
  commonName: stringSchema,
  country: stringSchema,
  cities: defineArray(stringSchema),
  offsetMinutes: numberSchema,
});
export type TimeZoneOption = Infer<typeof timeZoneOptionSchema>;
