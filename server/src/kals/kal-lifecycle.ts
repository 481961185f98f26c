import { Injectable, type OnModuleInit } from '@nestjs/common';
import { END_REMINDER_DAY_COUNT } from '@woolgather/domain/kals/schedule';
import { getKalStatus } from '@woolgather/domain/kals/status';
import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { and, eq, lte, not, or } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { ThreadsService } from '../chat/threads.service.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import {
  KalEndedEvent,
  KalEndingEvent,
  KalStartedEvent,
  KalStepReleasedEvent,
} from './kals.events.ts';
import { lockKals, updateKal } from './kals.queries.ts';
import { kals, type KalRow } from './kals.table.ts';
import { kalMembers } from './members.table.ts';
import { kalSteps } from './steps.table.ts';

function isReleaseDue(now: Date) {
  return and(not(kalSteps.releaseAnnounced), lte(kalSteps.releasesAt, now));
}

function isReminderDue(kal: KalRow, now: Date): boolean {
  return !kal.endReminded && kal.endsAt <= addDays(now, END_REMINDER_DAY_COUNT);
}

/**
 * Announces a KAL's start, steps and end. Each is marked in the transaction that emits its event, so it is announced
 * exactly once. Status never depends on this: it follows the clock.
 */
@Injectable()
export class KalLifecycle implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly broadcaster: Broadcaster,
    private readonly threads: ThreadsService,
    private readonly kalBroadcaster: KalBroadcaster,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('announce_kal_dates', () =>
      this.announceDueDates(),
    );
  }

  /** The caller holds the KAL's lock. */
  async endKal(
    transaction: Transaction,
    kal: KalRow,
    actorId: string | null,
  ): Promise<void> {
    if (kal.endAnnounced) {
      return;
    }
    await updateKal(transaction, kal.id, {
      endsAt: min([kal.endsAt, this.clock.now()]),
      startAnnounced: true,
      endAnnounced: true,
    });
    await transaction
      .update(kalSteps)
      .set({ releaseAnnounced: true })
      .where(eq(kalSteps.kalId, kal.id));
    await this.events.emit(transaction, new KalEndedEvent(kal.id, actorId));
    await this.kalBroadcaster.broadcastDetails(transaction, kal.id);
    await this.broadcaster.emitToThread(transaction, kal.id, 'kal:closed', {
      kalId: kal.id,
    });
  }

  /** Returns false, and keeps the KAL, if it has any member, even a dormant one. */
  async deleteIfEmpty(
    transaction: Transaction,
    kalId: string,
  ): Promise<boolean> {
    if (
      (await transaction.$count(kalMembers, eq(kalMembers.kalId, kalId))) > 0
    ) {
      return false;
    }
    await transaction.delete(kals).where(eq(kals.id, kalId));
    await this.threads.deleteThread(transaction, kalId);
    return true;
  }

  async announceDueDates(): Promise<void> {
    const now = this.clock.now();
    const dueKals = await union(
      this.database
        .select({ id: kals.id })
        .from(kals)
        .where(and(not(kals.startAnnounced), lte(kals.startsAt, now))),
      this.database
        .select({ id: kals.id })
        .from(kals)
        .where(
          and(
            not(kals.endAnnounced),
            lte(kals.endsAt, addDays(now, END_REMINDER_DAY_COUNT)),
            or(lte(kals.endsAt, now), not(kals.endReminded)),
          ),
        ),
      this.database
        .select({ id: kalSteps.kalId })
        .from(kalSteps)
        .where(isReleaseDue(now)),
    );
    for (const { id } of dueKals) {
      await runTransaction(this.database, async transaction => {
        for (const kal of await lockKals(transaction, eq(kals.id, id))) {
          await this.announceKalDates(transaction, kal, now);
        }
      });
    }
  }

  private async announceKalDates(
    transaction: Transaction,
    kal: KalRow,
    now: Date,
  ): Promise<void> {
    const status = getKalStatus(kal, now);
    if (status === 'closed') {
      return this.endKal(transaction, kal, null);
    }
    if (status === 'active' && !kal.startAnnounced) {
      await updateKal(transaction, kal.id, { startAnnounced: true });
      await this.events.emit(transaction, new KalStartedEvent(kal.id));
    }
    if (isReminderDue(kal, now) && kal.hostId) {
      await updateKal(transaction, kal.id, { endReminded: true });
      await this.events.emit(
        transaction,
        new KalEndingEvent(kal.id, kal.hostId),
      );
    }
    const releasedSteps = await transaction
      .update(kalSteps)
      .set({ releaseAnnounced: true })
      .where(and(eq(kalSteps.kalId, kal.id), isReleaseDue(now)))
      .returning({ id: kalSteps.id });
    for (const step of releasedSteps) {
      await this.events.emit(
        transaction,
        new KalStepReleasedEvent(kal.id, step.id),
      );
    }
    await this.kalBroadcaster.broadcastDetails(transaction, kal.id, {
      stepIds: releasedSteps.map(step => step.id),
    });
  }
}
