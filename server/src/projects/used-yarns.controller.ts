import { Controller, Get } from '@nestjs/common';
import {
  usedYarnListSchema,
  type YarnProduct,
} from '@woolgather/domain/projects/yarn-products';
import { desc, eq, ne } from 'drizzle-orm';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { Returns } from '../core/http/decorators.ts';
import { projects, projectYarns } from './projects.table.ts';

const RECENT_PROJECT_COUNT = 300;

@Controller('me/used-yarns')
export class UsedYarnsController {
  constructor(private readonly database: Database) {}

  /** Each yarn name in the viewer's latest projects, as they last described it. */
  @Get()
  @Access('member')
  @Returns(usedYarnListSchema)
  async listUsedYarns(
    @CurrentViewer() viewer: Viewer,
  ): Promise<{ items: YarnProduct[] }> {
    const { name, weight, fiber } = projectYarns;
    const recentProjects = this.database
      .select({ id: projects.id, createdAt: projects.createdAt })
      .from(projects)
      .where(eq(projects.ownerId, viewer.id))
      .orderBy(desc(projects.createdAt))
      .limit(RECENT_PROJECT_COUNT)
      .as('recent_projects');
    const items = await this.database
      .selectDistinctOn([name], { name, weight, fiber })
      .from(projectYarns)
      .innerJoin(recentProjects, eq(recentProjects.id, projectYarns.projectId))
      .where(ne(name, ''))
      .orderBy(name, desc(recentProjects.createdAt));
    return { items };
  }
}
