import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { YarnUsage } from '@woolgather/domain/stash/quantity';
import { and, eq, gt } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { EntryPublishedEvent } from '../projects/projects.events.ts';
import { settleDeduction } from '../stash/stash-deduction.ts';
import { deductionReceipts } from '../stash/stash-ledger.table.ts';
import { lockStash } from '../stash/stash.queries.ts';
import { EntriesService } from './entries.service.ts';
import {
  EntryNotFoundError,
  hasOwnEntry,
  lockEntryContent,
} from './entry-rows.ts';
import { notebookReceipts } from './notebook.table.ts';

function usesYarn(usages: YarnUsage[], { stashYarnId }: YarnUsage): boolean {
  return usages.some(usage => usage.stashYarnId === stashYarnId);
}

/** A project that comes from an entry deducts only through that entry, so that no yarn is deducted twice. */
@Injectable()
export class PublishListener implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly entries: EntriesService,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(EntryPublishedEvent, async (event, transaction) => {
      const { ownerId } = event.project;
      await lockStash(transaction, ownerId);
      if (await hasOwnEntry(transaction, ownerId, event.entryId)) {
        await this.finishEntry(transaction, event);
      } else {
        await this.deductForDeletedEntry(transaction, event);
      }
    });
  }

  /** A finished entry keeps its lengths. An unfinished one takes the project's. */
  private async finishEntry(
    transaction: Transaction,
    { project, entryId, deductedYarns }: EntryPublishedEvent,
  ): Promise<void> {
    const { ownerId } = project;
    const entry = await lockEntryContent(transaction, ownerId, entryId);
    const keptYarns = entry.yarns.filter(
      yarn => entry.status === 'finished' || !usesYarn(deductedYarns, yarn),
    );
    await this.entries.applyChange(transaction, ownerId, entryId, {
      status: 'finished',
      finishedOn: project.finishedOn ?? undefined,
      yarns: [
        ...keptYarns,
        ...deductedYarns.filter(yarn => !usesYarn(keptYarns, yarn)),
      ],
    });
    await this.entries.reviseEntry(transaction, ownerId, entryId, {
      publishedProjectId: project.id,
    });
  }

  /** A draft can outlive its entry. */
  private async deductForDeletedEntry(
    transaction: Transaction,
    { project: { ownerId }, entryId, deductedYarns }: EntryPublishedEvent,
  ): Promise<void> {
    const receiptCount = await transaction.$count(
      notebookReceipts,
      and(
        eq(notebookReceipts.id, entryId),
        eq(notebookReceipts.userId, ownerId),
      ),
    );
    if (receiptCount === 0) {
      throw new EntryNotFoundError();
    }
    const claims = await transaction
      .select({
        stashYarnId: deductionReceipts.yarnId,
        yardsNeeded: deductionReceipts.claimedYards,
      })
      .from(deductionReceipts)
      .where(
        and(
          eq(deductionReceipts.ownerId, ownerId),
          eq(deductionReceipts.sourceId, entryId),
          gt(deductionReceipts.claimedYards, 0),
        ),
      );
    await settleDeduction(
      transaction,
      ownerId,
      entryId,
      [...claims, ...deductedYarns.filter(yarn => !usesYarn(claims, yarn))],
      this.clock.now(),
    );
  }
}
