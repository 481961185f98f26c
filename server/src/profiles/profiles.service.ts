import { Injectable } from '@nestjs/common';
import type {
  CurrentUser,
  UserProfile,
} from '@woolgather/domain/users/records';
import {
  usernameSchema,
  type UpdateProfileRequest,
} from '@woolgather/domain/users/requests';
import { and, count, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { MediaUrls } from '../core/media-urls.ts';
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
      return toCurrentUser(
        await updateUser(transaction, viewer.id, { bio }),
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
    return {
      ...toPublicUser(row.user, this.mediaUrls),
      projectCount: row.projectCount,
    };
  }

  private selectProfile(viewer: Viewer, username: string) {
    return this.database
      .select({ user: users, projectCount: count(projects.id) })
      .from(users)
      .leftJoin(
        projects,
        and(
          eq(projects.ownerId, users.id),
          isContentVisibleOrOwn(viewer.id, projects),
        ),
      )
      .where(and(hasUsername(username), isUserVisible(viewer.id)))
      .groupBy(users.id);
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
