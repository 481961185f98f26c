import type { ContentStatus } from '@woolgather/domain/moderation/content-status';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { and, count, desc, eq, isNull, ne, or } from 'drizzle-orm';
import { isUnblocked } from '../blocks/visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { createExcerpt } from '../notifications/notification-text.ts';
import { getCaseState, hasTarget } from './moderation.queries.ts';
import { moderationCases, reports, type CaseRow } from './moderation.table.ts';
import { findTargetContent, type TargetContent } from './report-targets.ts';

export async function getOwnerStatus(
  executor: Executor,
  moderationCase: CaseRow,
  content: TargetContent,
): Promise<ContentStatus> {
  const [report] = await executor
    .select({ reason: reports.reason })
    .from(reports)
    .where(
      and(
        eq(reports.caseId, moderationCase.id),
        ne(reports.status, 'dismissed'),
        isNull(reports.matchedTerm),
      ),
    )
    .groupBy(reports.reason)
    .orderBy(desc(count()), reports.reason)
    .limit(1);
  return {
    state: getCaseState(moderationCase),
    reason: report?.reason ?? null,
    excerpt: createExcerpt(content.text.split('\n')[0]),
  };
}

/** An item that is deleted, or whose owner has a block with the viewer, answers as one that was never moderated. */
export async function getContentStatus(
  executor: Executor,
  viewerId: string,
  target: TargetReference,
): Promise<ContentStatus> {
  const [moderationCase] = await executor
    .select()
    .from(moderationCases)
    .where(
      and(
        hasTarget(target),
        or(
          isNull(moderationCases.ownerId),
          isUnblocked(viewerId, moderationCases.ownerId),
        ),
      ),
    );
  const content = moderationCase && (await findTargetContent(executor, target));
  if (content?.ownerId === viewerId) {
    return getOwnerStatus(executor, moderationCase, content);
  }
  return {
    state: content ? getCaseState(moderationCase) : 'visible',
    reason: null,
    excerpt: '',
  };
}
