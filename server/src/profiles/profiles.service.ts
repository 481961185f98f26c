import { Injectable } from '@nestjs/common';
import type {
  CurrentUser,
  UserProfile,
} from '@woolgather/domain/users/records';
import {
  usernameSchema,
  type UpdateProfileRequest,
} from '@woolgather/domain/users/requests';
import { and, count, desc, eq, isNull } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { isFollowedBy, selectFollowCount } from '../follows/follows.queries.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { projects } from '../projects/projects.table.ts';
import { toCurrentUser, toPublicUser } from '../users/user-mappers.ts';
import {
  getUser,
  hasUsername,
  updateUser,
  UserNotFoundError,
} from '../users/users.queries.ts';
import { users } from '../users/users.table.ts';

@Injectable()
export class ProfilesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly uploads: UploadsService,
  ) {}

  async getCurrentUser(viewer: Viewer): Promise<CurrentUser> {
    return toCurrentUser(
      await getUser(this.database, viewer.id),
      this.mediaUrls,
      this.clock.now(),
    );
  }

  updateProfile(
    viewer: Viewer,
    { bio, avatarUrl }: UpdateProfileRequest,
  ): Promise<CurrentUser> {
    return runTransaction(this.database, async transaction => {
      if (avatarUrl !== undefined) {
        await this.replaceAvatar(transaction, viewer.id, avatarUrl);
      }
      if (bio !== undefined) {
        await this.replaceBio(transaction, viewer.id, bio);
      }
      return toCurrentUser(
        await getUser(transaction, viewer.id),
        this.mediaUrls,
        this.clock.now(),
      );
    });
  }

  async getProfile(viewer: Viewer, username: string): Promise<UserProfile> {
    const isWellFormed = !usernameSchema.validate(username).error;
    const [row] = isWellFormed
      ? await this.selectProfile(viewer, username)
      : [];
    if (!row) {
      throw new UserNotFoundError();
    }
    const { id } = row.user;
    const [portfolio, [followCounts]] = await Promise.all([
      this.countPortfolio(viewer, id),
      this.database
        .select({
          followerCount: selectFollowCount(viewer.id, id, 'followers'),
          followingCount: selectFollowCount(viewer.id, id, 'following'),
        })
        .from(users)
        .where(eq(users.id, id)),
    ]);
    return {
      ...toPublicUser(row.user, viewer.id, this.mediaUrls),
      ...portfolio,
      ...followCounts,
      followed: row.followed,
    };
  }

  /** A moderator can open the profile of a member who is suspended or has blocked them. */
  private selectProfile(viewer: Viewer, username: string) {
    return this.database
      .select({ user: users, followed: isFollowedBy(viewer.id, users.id) })
      .from(users)
      .where(
        and(
          hasUsername(username),
          viewer.moderator ? isNull(users.deletedAt) : isUserVisible(viewer.id),
        ),
      );
  }

  private async countPortfolio(
    viewer: Viewer,
    userId: string,
  ): Promise<Pick<UserProfile, 'projectCount' | 'categories'>> {
    const rows = await this.database
      .select({ category: projects.category, projectCount: count() })
      .from(projects)
      .innerJoin(users, eq(users.id, projects.ownerId))
      .where(
        and(eq(users.id, userId), isContentVisibleOrOwn(viewer.id, projects)),
      )
      .groupBy(projects.category)
      .orderBy(desc(count()), projects.category);
    return {
      projectCount: rows.reduce((sum, row) => sum + row.projectCount, 0),
      categories: rows.flatMap(({ category, projectCount }) =>
        category ? { category, projectCount } : [],
      ),
    };
  }

  /** Saving the same text again must not end its removal, so only a new text is screened. */
  private async replaceBio(
    transaction: Transaction,
    userId: string,
    bio: string,
  ): Promise<void> {
    if (bio !== (await getUser(transaction, userId)).bio) {
      await updateUser(transaction, userId, { bio });
      await screenContent(this.events, transaction, 'bio', userId);
    }
  }

  private async replaceAvatar(
    transaction: Transaction,
    userId: string,
    avatarUrl: string | null,
  ): Promise<void> {
    const avatarKey = await this.uploads.getOwnPhotoKey(
      transaction,
      userId,
      avatarUrl,
      'avatarUrl',
    );
    const { avatarKey: previousKey } = await getUser(transaction, userId);
    await updateUser(transaction, userId, { avatarKey });
    await this.uploads.releaseUploads(transaction, [previousKey]);
  }
}
