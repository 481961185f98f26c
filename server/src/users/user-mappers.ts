import type {
  CurrentUser,
  PublicUser,
  UserSummary,
} from '@woolgather/domain/users/records';
import { collapseBlankLines } from '@woolgather/domain/validation/text';
import type { MediaUrls } from '../core/media-urls.ts';
import { users, type UserRow } from './users.table.ts';

export const userSummaryColumns = {
  id: users.id,
  username: users.username,
  avatarKey: users.avatarKey,
};

export type UserSummaryRow = Pick<UserRow, keyof typeof userSummaryColumns>;

export function hasPremium(
  user: Pick<UserRow, 'premiumUntil'>,
  now: Date,
): boolean {
  return user.premiumUntil !== null && user.premiumUntil > now;
}

export function toUserSummary(
  user: UserSummaryRow,
  mediaUrls: MediaUrls,
): UserSummary {
  return {
    id: user.id,
    username: user.username,
    avatarUrl: mediaUrls.getOptionalThumbnailUrl(user.avatarKey),
  };
}

export function toPublicUser(
  user: UserRow,
  viewerId: string,
  mediaUrls: MediaUrls,
): PublicUser {
  return {
    id: user.id,
    username: user.username,
    avatarUrl: mediaUrls.getOptionalUrl(user.avatarKey),
    bio:
      user.bioHidden && user.id !== viewerId
        ? ''
        : collapseBlankLines(user.bio),
    verified: user.verified,
    createdAt: user.createdAt.toISOString(),
  };
}

export function toCurrentUser(
  user: UserRow,
  mediaUrls: MediaUrls,
  now: Date,
): CurrentUser {
  return {
    ...toPublicUser(user, user.id, mediaUrls),
    bioHidden: user.bioHidden,
    role: user.role,
    suspended: user.suspended,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    premium: hasPremium(user, now),
    email: user.email,
    hasPassword: user.passwordHash !== null,
  };
}
