import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  and,
  eq,
  exists,
  lte,
  ne,
  not,
  or,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { PatternFileAccess } from '../pattern-files/pattern-file-access.ts';
import { kals } from './kals.table.ts';
import { isMembership } from './members.queries.ts';
import { kalMembers } from './members.table.ts';
import { kalStepReaders, kalSteps } from './steps.table.ts';

/** The SQL form of `isStepReleased`. */
function isReleased(now: Date): SQL | undefined {
  return or(not(kals.mystery), lte(kalSteps.releasesAt, now));
}

/** Shares a step's pattern file with the KAL's members, from its day, and also after the KAL has closed. */
@Injectable()
export class StepFiles implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: PatternFileAccess,
  ) {}

  onModuleInit(): void {
    this.files.registerHolder({
      column: kalSteps.patternFileId,
      isReadable: (viewer, fileId) =>
        exists(this.selectReadableSteps(viewer, fileId)),
      recordOpening: async (viewer, fileId) => {
        await this.database
          .insert(kalStepReaders)
          .select(
            this.selectReadableSteps(
              viewer,
              fileId,
              ne(kals.hostId, viewer.id),
            ),
          )
          .onConflictDoNothing();
      },
    });
  }

  private selectReadableSteps(
    viewer: Viewer,
    fileId: string | SQLWrapper,
    condition?: SQL,
  ) {
    return this.database
      .select({ stepId: kalSteps.id, userId: kalMembers.userId })
      .from(kalSteps)
      .innerJoin(kals, eq(kals.id, kalSteps.kalId))
      .innerJoin(kalMembers, isMembership(kals.id, viewer.id))
      .where(
        and(
          eq(kalSteps.patternFileId, fileId),
          or(
            eq(kals.hostId, viewer.id),
            and(
              not(kals.hidden),
              not(kalSteps.hidden),
              isReleased(this.clock.now()),
            ),
          ),
          condition,
        ),
      );
  }
}
