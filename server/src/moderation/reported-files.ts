import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { kalSteps } from '../kals/steps.table.ts';
import { PatternFileAccess } from '../pattern-files/pattern-file-access.ts';
import { moderationCases } from './moderation.table.ts';

/** Lets a moderator read a step's pattern file only while the step or its KAL is reported or removed. */
@Injectable()
export class ReportedFiles implements OnModuleInit {
  constructor(private readonly files: PatternFileAccess) {}

  onModuleInit(): void {
    const { targetId, targetType, openedAt, removed } = moderationCases;
    this.files.registerHolder({
      column: kalSteps.patternFileId,
      isReadable: (viewer, fileId) =>
        viewer.moderator
          ? sql`exists (select from ${kalSteps}
              join ${moderationCases} on ${targetId} in (${kalSteps.id}, ${kalSteps.kalId})
              where ${kalSteps.patternFileId} = ${fileId} and ${targetType} in ('step', 'kal')
                and (${openedAt} is not null or ${removed}))`
          : undefined,
    });
  }
}
