import { setTimeout } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import type { KalUpdate } from '@woolgather/domain/kals/events';
import {
  countMembers,
  getKalCounts,
  type ProgressHistogram,
} from '@woolgather/domain/kals/progress';
import { Database, type Transaction } from '../core/database/database.ts';
import {
  runAfterCommit,
  runTransaction,
} from '../core/database/transactions.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import {
  loadVisibleHistograms,
  type VisibleHistograms,
} from './kal-counts.queries.ts';

/** After a round, a KAL of 50 pauses for 100 ms, and one of 1,000 or more for 2 s. */
const PAUSE_MS_PER_MEMBER = 2;
const MAX_PAUSE_MS = 2000;
/** In one round, a KAL of 50 sends up to 20 events of a kind, and one of 1,000 or more only the latest. */
const MAX_DELIVERIES_PER_KIND = 1000;

export interface CrowdEvent {
  /** A deletion is never dropped. */
  kind: 'milestone' | 'cheer' | 'deletion';
  emit(transaction: Transaction): Promise<void>;
}

function listDroppedEvents(
  events: CrowdEvent[],
  memberCount: number,
): Set<CrowdEvent> {
  const maxCount = Math.ceil(MAX_DELIVERIES_PER_KIND / memberCount);
  return new Set(
    ['milestone', 'cheer'].flatMap(kind =>
      events.filter(event => event.kind === kind).slice(0, -maxCount),
    ),
  );
}

/**
 * Sends what any member can cause (joins, milestones, cheers) in rounds. A quiet KAL's round goes out at once. Whatever
 * happens during the pause that follows shares the next round, so a crowd's cost does not grow with its activity.
 */
@Injectable()
export class CrowdBroadcaster implements OnModuleDestroy {
  private readonly logger = new Logger('KALs');
  private readonly shutdown = new AbortController();
  private readonly waitingEvents = new Map<string, CrowdEvent[]>();
  private readonly activeSenders = new Map<string, Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly broadcaster: Broadcaster,
  ) {}

  /** The round carries `events`, and then the KAL's counts. */
  scheduleRound(
    transaction: Transaction,
    kalId: string,
    ...events: CrowdEvent[]
  ): void {
    runAfterCommit(transaction, () => {
      this.waitingEvents.set(kalId, [
        ...(this.waitingEvents.get(kalId) ?? []),
        ...events,
      ]);
      if (!this.activeSenders.has(kalId)) {
        this.activeSenders.set(kalId, this.sendRounds(kalId));
      }
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.activeSenders.values());
  }

  private async sendRounds(kalId: string): Promise<void> {
    // A signal of its own, because Node warns of more than ten listeners on one.
    const signal = AbortSignal.any([this.shutdown.signal]);
    let events: CrowdEvent[] | undefined;
    while ((events = this.waitingEvents.get(kalId))) {
      this.waitingEvents.delete(kalId);
      try {
        const memberCount = await this.sendRound(kalId, events);
        const pauseMs = Math.min(
          memberCount * PAUSE_MS_PER_MEMBER,
          MAX_PAUSE_MS,
        );
        await setTimeout(pauseMs, null, { signal });
      } catch (error) {
        if (!signal.aborted) {
          this.logger.warn(`The broadcast to KAL ${kalId} failed`, error);
        }
      }
    }
    this.activeSenders.delete(kalId);
  }

  /** Returns the number of members. */
  private sendRound(kalId: string, events: CrowdEvent[]): Promise<number> {
    return runTransaction(this.database, async transaction => {
      const histograms = await loadVisibleHistograms(transaction, kalId);
      if (!histograms) {
        return 0;
      }
      const memberCount = countMembers(histograms.common);
      const droppedEvents = listDroppedEvents(events, memberCount);
      for (const { emit } of events.filter(
        event => !droppedEvents.has(event),
      )) {
        await emit(transaction);
      }
      await this.emitCounts(transaction, histograms, {
        kalId,
        hasUnsentMilestones: [...droppedEvents].some(
          event => event.kind === 'milestone',
        ),
      });
      return memberCount;
    });
  }

  /** Members whose blocks give them the same counts share one packet. */
  private emitCounts(
    transaction: Transaction,
    { hostId, common, byUserId }: VisibleHistograms,
    update: KalUpdate,
  ): Promise<void> {
    const createUpdate = (histogram: ProgressHistogram) => ({
      ...update,
      changes: getKalCounts(histogram),
    });
    const variants = new Map<
      string,
      { userIds: string[]; payload: KalUpdate }
    >();
    if (hostId) {
      const progressHistogram = byUserId.get(hostId) ?? common;
      variants.set(hostId, {
        userIds: [hostId],
        payload: { ...createUpdate(progressHistogram), progressHistogram },
      });
    }
    for (const [userId, histogram] of byUserId) {
      const payload = createUpdate(histogram);
      const key = JSON.stringify(payload.changes);
      variants.set(key, {
        userIds: [...(variants.get(key)?.userIds ?? []), userId],
        payload,
      });
    }
    return this.broadcaster.emitToThread(
      transaction,
      update.kalId,
      'kal:updated',
      createUpdate(common),
      {
        variants: [...variants.values()],
      },
    );
  }
}
