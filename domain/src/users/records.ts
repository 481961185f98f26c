import { categorySchema } from '../projects/schemas.ts';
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

export const USER_ROLES = ['member', 'moderator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const userSummaryFields = {
  id: uuidSchema,
  username: stringSchema,
  avatarUrl: makeNullable(stringSchema),
};

const publicFields = {
  ...userSummaryFields,
  bio: stringSchema,
  verified: booleanSchema,
  createdAt: timestampSchema,
};

/** The author shown beside a project, comment or message. Its avatar is the thumbnail. */
export const userSummarySchema = defineObject(userSummaryFields);
export type UserSummary = Infer<typeof userSummarySchema>;

/** A block, with the summary of the blocked user. */
export const blockSchema = defineObject({
  ...userSummaryFields,
  blockerId: uuidSchema,
  blockedId: uuidSchema,
});
export type Block = Infer<typeof blockSchema>;

export const userProfileSchema = defineObject({
  ...publicFields,
  projectCount: countSchema,
  /** The categories in the portfolio, most projects first. */
  categories: defineArray(
    defineObject({ category: categorySchema, projectCount: countSchema }),
  ),
  followerCount: countSchema,
  followingCount: countSchema,
  /** Whether the viewer follows this user. */
  followed: booleanSchema,
});
export type UserProfile = Infer<typeof userProfileSchema>;

export type PublicUser = Pick<UserProfile, keyof typeof publicFields>;

/** The signed-in member's own account. */
export const currentUserSchema = defineObject({
  ...publicFields,
  /** The bio is under review or removed, so other members receive an empty one. */
  bioHidden: booleanSchema,
  role: defineEnum(USER_ROLES),
  suspended: booleanSchema,
  premiumUntil: makeNullable(timestampSchema),
  /** Whether `premiumUntil` is ahead of the server's clock. */
  premium: booleanSchema,
  /** The address kept for password reset. */
  email: makeNullable(stringSchema),
  hasPassword: booleanSchema,
});
export type CurrentUser = Infer<typeof currentUserSchema>;

export const sessionSchema = defineObject({
  accessToken: stringSchema,
  refreshToken: stringSchema,
  /** Grants nothing. Sent with a later sign-in, it gives this phone its own limit of wrong passwords. */
  deviceToken: stringSchema,
  user: currentUserSchema,
});
export type Session = Infer<typeof sessionSchema>;

const codeChannelSchema = defineEnum(['push', 'mail']);

export const codeDeliverySchema = defineObject({ channel: codeChannelSchema });
export type CodeDelivery = Infer<typeof codeDeliverySchema>;

/** The newest verification code that can still be entered. */
export const pendingCodeSchema = defineObject({
  /** Null when there is none. */
  channel: makeNullable(codeChannelSchema),
  /** The address that confirming the code will keep. */
  email: makeNullable(stringSchema),
});
export type PendingCode = Infer<typeof pendingCodeSchema>;
