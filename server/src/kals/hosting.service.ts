import { Injectable } from '@nestjs/common';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import {
  assertHost,
  assertOpen,
  HostCannotLeaveError,
  KalAccess,
} from './kal-access.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { KalLifecycle } from './kal-lifecycle.ts';
import { KalRoster } from './kal-roster.ts';
import {
  KalAnnouncementPinnedEvent,
  KalAnnouncementUnpinnedEvent,
} from './kals.events.ts';
import { updateKal } from './kals.queries.ts';
import { findEligibleHostId, hasSeveralMembers } from './members.queries.ts';
import { kalRemovals } from './members.table.ts';

/** A host's commands. Handing over, closing and deleting stay open to a host whose Premium has lapsed. */
@Injectable()
export class HostingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly access: KalAccess,
    private readonly roster: KalRoster,
    private readonly lifecycle: KalLifecycle,
    private readonly broadcaster: Broadcaster,
    private readonly kalBroadcaster: KalBroadcaster,
  ) {}

  /** A null `body` unpins the announcement. */
  setAnnouncement(
    viewer: Viewer,
    kalId: string,
    body: string | null,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockEditableKal(transaction, viewer, kalId);
      if (kal.announcement === body) {
        return;
      }
      await updateKal(transaction, kalId, {
        announcement: body,
        announcedAt: body ? this.clock.now() : null,
      });
      await this.events.emit(
        transaction,
        body
          ? new KalAnnouncementPinnedEvent(kalId, viewer.id)
          : new KalAnnouncementUnpinnedEvent(kalId),
      );
      await this.kalBroadcaster.broadcastEdit(transaction, kalId);
    });
  }

  /** Bars the user even if they have just left, so that leaving first does not avoid it. */
  removeMember(viewer: Viewer, kalId: string, userId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await this.access.lockEditableKal(transaction, viewer, kalId);
      if (userId === viewer.id) {
        throw new HostCannotLeaveError();
      }
      await transaction
        .insert(kalRemovals)
        .values({ kalId, userId })
        .onConflictDoNothing();
      await this.roster.removeMember(transaction, kalId, userId);
      await this.broadcaster.emitToThread(
        transaction,
        kalId,
        'kal:updated',
        { kalId, removedUserId: userId },
        { authorId: userId },
      );
    });
  }

  transferKal(viewer: Viewer, kalId: string, userId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockVisibleKal(transaction, viewer, kalId);
      assertHost(kal, viewer);
      assertOpen(kal);
      const hostId = await findEligibleHostId(
        transaction,
        kal,
        this.clock.now(),
        userId,
      );
      if (!hostId || hostId === viewer.id) {
        throw new ConflictError(
          'ineligible_host',
          kal.premiumOnly
            ? 'Choose another member who is verified and has Premium'
            : 'Choose another member who is verified',
        );
      }
      await this.roster.changeHost(transaction, kalId, hostId);
      this.broadcaster.emitToUsers(transaction, [viewer.id], 'kal:updated', {
        kalId,
        isStale: true,
      });
    });
  }

  closeKal(viewer: Viewer, kalId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockVisibleKal(transaction, viewer, kalId);
      assertHost(kal, viewer);
      await this.lifecycle.endKal(transaction, kal, viewer.id);
    });
  }

  deleteKal(viewer: Viewer, kalId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockVisibleKal(transaction, viewer, kalId);
      assertHost(kal, viewer);
      if (hasSeveralMembers(kal)) {
        throw new ConflictError(
          'kal_has_members',
          'Others have joined this KAL. Close it instead',
        );
      }
      await this.roster.removeMember(transaction, kalId, viewer.id);
      // Dormant members keep it, closed, for their return.
      if (!(await this.lifecycle.deleteIfEmpty(transaction, kalId))) {
        await this.lifecycle.endKal(transaction, kal, viewer.id);
      }
    });
  }
}
