import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import { PublicTextSavedEvent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { InvalidInputError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { UserCreatedEvent } from '../users/users.events.ts';
import { CasesService } from './cases.service.ts';
import { findMatchingTerms } from './filter-terms.service.ts';
import { hasTarget, isActiveAction } from './moderation.queries.ts';
import {
  moderationActions,
  moderationCases,
  reports,
} from './moderation.table.ts';
import { findTargetContent } from './report-targets.ts';

/** Holds public text that matches a filter term, by reporting it on behalf of the filter. */
@Injectable()
export class ContentScreener implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly cases: CasesService,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(PublicTextSavedEvent, async (event, transaction) => {
      event.isHeld = await this.screenTarget(transaction, event);
    });
    // A username cannot be hidden, so a matching one is refused.
    this.events.subscribe(
      UserCreatedEvent,
      async ({ username }, transaction) => {
        const terms = await findMatchingTerms(
          transaction,
          username.replace(/\d+/g, ' $& '),
        );
        if (terms.length > 0) {
          throw new InvalidInputError({ username: 'Choose another username' });
        }
      },
    );
  }

  /** Returns whether the target is hidden. */
  private async screenTarget(
    transaction: Transaction,
    target: TargetReference,
  ): Promise<boolean> {
    const content = await findTargetContent(transaction, target);
    if (!content) {
      return false;
    }
    const terms = await findMatchingTerms(transaction, content.text);
    if (
      terms.length === 0 &&
      (await transaction.$count(
        moderationCases,
        and(hasTarget(target), moderationCases.hidden),
      )) === 0
    ) {
      return false;
    }
    const moderationCase = await this.cases.openCase(
      transaction,
      target,
      content,
    );
    if (target.targetType === 'bio') {
      await this.expireRemoval(transaction, moderationCase.id);
    } else if (moderationCase.removed) {
      return true;
    }
    await this.replaceFilterReports(transaction, moderationCase.id, terms);
    return (await this.cases.refreshCase(transaction, moderationCase)).hidden;
  }

  /** A member has only one bio, so a removal applies to its text and not to the next. */
  private async expireRemoval(
    transaction: Transaction,
    caseId: string,
  ): Promise<void> {
    await transaction
      .update(moderationActions)
      .set({ undoneAt: this.clock.now() })
      .where(and(eq(moderationActions.caseId, caseId), isActiveAction('hide')));
  }

  /** Editing a term out withdraws its report. A term that a moderator has dismissed for this target is not reported again. */
  private async replaceFilterReports(
    transaction: Transaction,
    caseId: string,
    terms: string[],
  ): Promise<void> {
    const isFilterReport = and(
      eq(reports.caseId, caseId),
      isNotNull(reports.matchedTerm),
    );
    await transaction
      .delete(reports)
      .where(
        and(
          isFilterReport,
          eq(reports.status, 'open'),
          notInArray(reports.matchedTerm, terms),
        ),
      );
    const existingReports = await transaction
      .select()
      .from(reports)
      .where(isFilterReport);
    const newTerms = terms.filter(
      term =>
        !existingReports.some(
          report => report.matchedTerm === term && report.status !== 'actioned',
        ),
    );
    if (newTerms.length > 0) {
      const values = {
        caseId,
        reason: 'other',
        note: '',
        status: 'open',
        counted: false,
        createdAt: this.clock.now(),
      } as const;
      await transaction
        .insert(reports)
        .values(newTerms.map(matchedTerm => ({ ...values, matchedTerm })));
    }
  }
}
