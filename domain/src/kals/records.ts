import { craftSchema } from '../projects/schemas.ts';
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
import { kalSuppliesSchema } from './supplies.ts';

const progressFields = {
  progress: countSchema,
  completedAt: makeNullable(timestampSchema),
};

const membershipSchema = defineObject({
  ...progressFields,
  finishedProjectId: makeNullable(uuidSchema),
  showsSpoilers: booleanSchema,
  muted: booleanSchema,
  archived: booleanSchema,
  unreadCount: countSchema,
  /** `unreadCount` covers the chat's messages after `lastReadSequence`, up to `lastSequence`. */
  lastReadSequence: countSchema,
  lastSequence: countSchema,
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
  /** Null also when the viewer may not see the target project, or it would spoil a mystery. */
  project: makeNullable(projectSummarySchema),
  /** The viewer has not joined, and their stash covers the target project. */
  coveredByStash: booleanSchema,
  /** The same, counting the lengths that their notebook has set aside. */
  coveredWithReserved: booleanSchema,
  coverUrl: makeNullable(stringSchema),
  /** The thumbnail of the cover, or else of the target project unless that would spoil a mystery. */
  thumbUrl: makeNullable(stringSchema),
  startDate: daySchema,
  /** The day on which it really closed, if the host closed it early. */
  endDate: daySchema,
  /** The last day on which a finish enters the prize draws. */
  finishByDate: makeNullable(daySchema),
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
  /** Only the clue's number while it is `locked`. */
  title: stringSchema,
  date: daySchema,
  targetPercent: countSchema,
  /** A clue before its day, for everyone but the host. */
  locked: booleanSchema,
  /** The notes, photos and file are absent outside the KAL and while `locked`. */
  notes: makeNullable(stringSchema),
  photos: defineArray(
    defineObject({ url: stringSchema, thumbUrl: stringSchema }),
  ),
  patternFileId: makeNullable(uuidSchema),
  correctedAt: makeNullable(timestampSchema),
  /** Hidden by moderation. Only the host gets its content. */
  hidden: booleanSchema,
  /** The members at `targetPercent` or beyond. Null except for the host. */
  reachedCount: makeNullable(countSchema),
});
export type KalStep = Infer<typeof kalStepSchema>;

export const kalDrawSchema = defineObject({
  id: uuidSchema,
  prize: stringSchema,
  /** Null when the viewer may not see the winner. */
  winner: makeNullable(userSummarySchema),
  entrantCount: countSchema,
  createdAt: timestampSchema,
});
export type KalDraw = Infer<typeof kalDrawSchema>;

export const kalDetailSchema = defineObject({
  ...summaryFields,
  supplies: kalSuppliesSchema,
  steps: defineArray(kalStepSchema),
  /** Oldest first. Empty outside the KAL. */
  draws: defineArray(kalDrawSchema),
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
  /** The thumbnail of their 100 % milestone. */
  thumbUrl: makeNullable(stringSchema),
  /** A project or photo exists, and both are withheld from the viewer. */
  spoiler: booleanSchema,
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
  thumbUrl: makeNullable(stringSchema),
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
