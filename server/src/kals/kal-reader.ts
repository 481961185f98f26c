import { Injectable } from '@nestjs/common';
import type {
  KalDetail,
  KalStep,
  KalSummary,
} from '@woolgather/domain/kals/records';
import type { ListKalsQuery } from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { findCoverage } from '../suggestions/coverage.queries.ts';
import { listDraws } from './draws.queries.ts';
import { KalNotFoundError } from './kal-access.ts';
import {
  toKalDetail,
  toKalSummary,
  type MappingContext,
} from './kal-mappers.ts';
import { findProjects } from './kal-projects.queries.ts';
import { listKalViews, type KalView } from './kal-views.queries.ts';
import { matchesKalQuery } from './kals.queries.ts';
import { kals } from './kals.table.ts';
import { getStepById, listSteps } from './steps.queries.ts';

@Injectable()
export class KalReader {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
  ) {}

  /** `mine` is ordered by end, latest first, which puts the open KALs before the closed ones. */
  async listKals(
    viewer: Viewer,
    query: ListKalsQuery,
  ): Promise<Page<KalSummary>> {
    const now = this.clock.now();
    const sortKey = query.scope === 'discover' ? 'createdAt' : 'endsAt';
    const keyset = createTimeKeyset(
      { createdAt: kals[sortKey], id: kals.id },
      query,
    );
    const views = await listKalViews(this.database, viewer.id, {
      ...keyset,
      condition: and(keyset.condition, matchesKalQuery(query, now)),
    });
    const context = await this.loadContext(viewer, views, now);
    const page = keyset.toPage(
      views.map(view => ({
        id: view.kal.id,
        createdAt: view.kal[sortKey],
        view,
      })),
    );
    return mapPage(page, ({ view }) => toKalSummary(view, context));
  }

  async getKal(viewer: Viewer, kalId: string): Promise<KalDetail> {
    const [[view], steps] = await Promise.all([
      listKalViews(this.database, viewer.id, {
        condition: eq(kals.id, kalId),
        order: [],
        fetchCount: 1,
      }),
      listSteps(this.database, kalId),
    ]);
    if (!view) {
      throw new KalNotFoundError();
    }
    const [context, draws] = await Promise.all([
      this.loadContext(viewer, [view], this.clock.now()),
      view.member && view.hasDraws
        ? listDraws(this.database, viewer.id, kalId, this.mediaUrls)
        : [],
    ]);
    return toKalDetail(view, { steps, draws }, context);
  }

  async getStep(
    viewer: Viewer,
    kalId: string,
    stepId: string,
  ): Promise<KalStep> {
    const { steps } = await this.getKal(viewer, kalId);
    return getStepById(steps, stepId);
  }

  private async loadContext(
    viewer: Viewer,
    views: KalView[],
    now: Date,
  ): Promise<MappingContext> {
    const { database, mediaUrls } = this;
    const projects = await findProjects(
      database,
      viewer.id,
      views.map(view => view.kal.projectId),
      mediaUrls,
    );
    const unjoinedProjectIds = views
      .filter(view => !view.member)
      .flatMap(view => projects.get(view.kal.projectId)?.id ?? []);
    const coverage = await findCoverage(
      database,
      viewer.id,
      unjoinedProjectIds,
    );
    return { projects, coverage, mediaUrls, now };
  }
}
