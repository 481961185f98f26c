import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntryContent } from '@woolgather/domain/notebook/records';
import { OPEN_STATUSES } from '@woolgather/domain/notebook/statuses';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { settleDeduction } from '../stash/stash-deduction.ts';
import { StashYarnsAddedEvent } from '../stash/stash.events.ts';
import { stashYarns } from '../stash/stash.table.ts';
import { notebookEntries } from './notebook.table.ts';

type YarnHolder = Pick<EntryContent, 'status' | 'yarns'>;

/** Recomputes `reservedYards` from the open entries of `ownerId`. The caller holds `lockStash`. */
async function refreshReservations(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  await transaction.execute(sql`
    with totals as (
      select yarn_id, sum(yards) as yards
      from (
        select yarn."stashYarnId" as yarn_id, yarn."yardsNeeded" as yards
        from ${notebookEntries},
          jsonb_to_recordset(${notebookEntries.yarns}) as yarn("stashYarnId" uuid, "yardsNeeded" numeric)
        where ${notebookEntries.ownerId} = ${ownerId} and ${inArray(notebookEntries.status, OPEN_STATUSES)}
        union all
        select ${stashYarns.id}, 0 from ${stashYarns}
        where ${stashYarns.ownerId} = ${ownerId} and ${stashYarns.reservedYards} > 0
      ) as reservations
      group by yarn_id
    )
    update ${stashYarns} set reserved_yards = totals.yards
    from totals
    where ${stashYarns.id} = totals.yarn_id
      and ${stashYarns.ownerId} = ${ownerId}
      and ${stashYarns.reservedYards} <> totals.yards`);
}

function getClaimKey({ status, yarns }: YarnHolder): string {
  return yarns
    .filter(yarn => yarn.stashYarnId !== null)
    .map(yarn => `${status} ${yarn.stashYarnId} ${yarn.yardsNeeded}`)
    .join();
}

/** Keeps the stash in step with the notebook: an open entry reserves its lengths, and a finished one deducts them. */
@Injectable()
export class EntryStash implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly broadcaster: Broadcaster,
  ) {}

  onModuleInit(): void {
    // An entry can name a yarn before the stash has it: one bought offline, or one whose deletion is undone.
    this.events.subscribe(StashYarnsAddedEvent, ({ ownerId }, transaction) =>
      refreshReservations(transaction, ownerId),
    );
  }

  /** Runs after the entry's row is written. */
  async settleEntry(
    transaction: Transaction,
    ownerId: string,
    entryId: string,
    previous: YarnHolder,
    current: YarnHolder,
  ): Promise<void> {
    if (getClaimKey(previous) === getClaimKey(current)) {
      return;
    }
    await settleDeduction(
      transaction,
      ownerId,
      entryId,
      current.status === 'finished' ? current.yarns : [],
      this.clock.now(),
    );
    await refreshReservations(transaction, ownerId);
    const yarnIds = [...previous.yarns, ...current.yarns].flatMap(
      yarn => yarn.stashYarnId ?? [],
    );
    const amounts = await transaction
      .select({
        id: stashYarns.id,
        skeins: stashYarns.skeins,
        reservedYards: stashYarns.reservedYards,
      })
      .from(stashYarns)
      .where(
        and(eq(stashYarns.ownerId, ownerId), inArray(stashYarns.id, yarnIds)),
      );
    this.broadcaster.emitToUsers(
      transaction,
      [ownerId],
      'notebook:stash-amounts',
      amounts,
    );
  }
}
