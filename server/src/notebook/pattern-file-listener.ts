import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { PatternFileDeletedEvent } from '../pattern-files/pattern-files.events.ts';
import { EntriesService } from './entries.service.ts';
import { notebookEntries } from './notebook.table.ts';

@Injectable()
export class PatternFileListener implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly entries: EntriesService,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(PatternFileDeletedEvent, (event, transaction) =>
      this.detachFile(transaction, event),
    );
  }

  private async detachFile(
    transaction: Transaction,
    { ownerId, fileId }: PatternFileDeletedEvent,
  ): Promise<void> {
    const rows = await transaction
      .select({ id: notebookEntries.id })
      .from(notebookEntries)
      .where(
        and(
          eq(notebookEntries.ownerId, ownerId),
          eq(notebookEntries.patternFileId, fileId),
        ),
      );
    for (const { id } of rows) {
      await this.entries.applyChange(transaction, ownerId, id, {
        patternFileId: null,
      });
    }
  }
}
