import { Injectable } from '@nestjs/common';
import type { CurrentUser } from '@woolgather/domain/users/records';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toCurrentUser } from '../users/user-mappers.ts';
import { getUser } from '../users/users.queries.ts';

@Injectable()
export class ProfilesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async getCurrentUser(viewer: Viewer): Promise<CurrentUser> {
    return toCurrentUser(
      await getUser(this.database, viewer.id),
      this.mediaUrls,
      this.clock.now(),
    );
  }
}
