import { randomUUID } from 'node:crypto';
import type { Project } from '@woolgather/domain/projects/records';
import { secondsInDay } from 'date-fns/constants';
import type { Viewer } from '../../server/src/access/viewer.ts';
import { Database } from '../../server/src/core/database/database.ts';
import { UploadsService } from '../../server/src/media/uploads.service.ts';
import { hasPremium } from '../../server/src/users/user-mappers.ts';
import { findUserByUsername } from '../../server/src/users/users.queries.ts';
import type { DevServer } from '../server/create-dev-server.ts';
import { drawPicture, type Picture } from './pictures/draw-picture.ts';

/** What a seed step needs to act as the sample members, through the server's own services. */
export class SeedContext {
  readonly app: DevServer['app'];
  readonly projectsByTitle = new Map<string, Project>();

  constructor(readonly server: DevServer) {
    this.app = server.app;
  }

  async getViewer(username: string): Promise<Viewer> {
    const user = await findUserByUsername(this.app.get(Database), username);
    if (!user) {
      throw new Error(`No sample user has the username "${username}"`);
    }
    return {
      id: user.id,
      sessionId: randomUUID(),
      verified: user.verified,
      premium: hasPremium(user, this.server.clock.now()),
      moderator: user.role === 'moderator',
    };
  }

  getProject(title: string): Project {
    const project = this.projectsByTitle.get(title);
    if (!project) {
      throw new Error(`No sample project has the title "${title}"`);
    }
    return project;
  }

  /** Runs `work` with the server's clock set back. Calls must not overlap, since they share that clock. */
  async runDaysAgo<Result>(
    days: number,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const seconds = Math.round(days * secondsInDay);
    this.server.clock.advanceSeconds(-seconds);
    try {
      return await work();
    } finally {
      this.server.clock.advanceSeconds(seconds);
    }
  }

  /** Returns the URL of the uploaded photo. */
  async uploadPicture(username: string, picture: Picture): Promise<string> {
    const viewer = await this.getViewer(username);
    const photo = await this.app
      .get(UploadsService)
      .storePhoto(viewer.id, await drawPicture(picture));
    return photo.url;
  }
}
