import { Injectable } from '@nestjs/common';
import type { KalUpdate } from '@woolgather/domain/kals/events';
import type { KalMembership } from '@woolgather/domain/kals/records';
import { and, eq } from 'drizzle-orm';
import { screenContent } from '../blocks/content-screening.ts';
import { isUserActive } from '../blocks/visibility.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import {
  getVisibleHistogram,
  toAnnouncement,
  toSharedKalFields,
  toSteps,
  type StepReader,
} from './kal-mappers.ts';
import { kals } from './kals.table.ts';
import { selectInvisibleProgress } from './members.queries.ts';
import { listSteps } from './steps.queries.ts';

type DetailChange = Pick<KalUpdate, 'deletedStepId' | 'isStale'> & {
  stepIds?: string[];
};

/** Tells a KAL's members what its host or its calendar changed. */
@Injectable()
export class KalBroadcaster {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly broadcaster: Broadcaster,
  ) {}

  /** As `broadcastDetails`, after text that the host wrote, which moderation may hold for review. */
  async broadcastEdit(
    transaction: Transaction,
    kalId: string,
    change?: DetailChange,
  ): Promise<void> {
    await screenContent(this.events, transaction, 'kal', kalId);
    await this.broadcastDetails(transaction, kalId, change);
  }

  /** Sends the fields that all members share, and the steps in `stepIds`. */
  async broadcastDetails(
    transaction: Transaction,
    kalId: string,
    { stepIds = [], ...flags }: DetailChange = {},
  ): Promise<void> {
    const [view] = await transaction
      .select({
        kal: kals,
        host: userSummaryColumns,
        invisibleProgress: selectInvisibleProgress(kals.hostId),
      })
      .from(kals)
      .leftJoin(users, and(eq(users.id, kals.hostId), isUserActive()))
      .where(eq(kals.id, kalId));
    if (view.kal.hidden) {
      return this.broadcaster.emitToThread(transaction, kalId, 'kal:updated', {
        kalId,
        isStale: true,
      });
    }
    const steps = stepIds.length > 0 ? await listSteps(transaction, kalId) : [];
    const changes = {
      ...toSharedKalFields(view, this.mediaUrls, this.clock.now()),
      supplies: view.kal.supplies,
      announcement: toAnnouncement(view),
    };
    const createUpdate = (reader: StepReader): KalUpdate => ({
      kalId,
      changes,
      steps: toSteps(changes, steps, reader, this.mediaUrls).filter(step =>
        stepIds.includes(step.id),
      ),
      ...flags,
    });
    await this.broadcaster.emitToThread(
      transaction,
      kalId,
      'kal:updated',
      createUpdate({ role: 'member' }),
      {
        variants: [
          {
            userIds: view.host ? [view.host.id] : [],
            payload: createUpdate({
              role: 'host',
              histogram: getVisibleHistogram(view),
            }),
          },
        ],
      },
    );
  }

  /** Reaches the member's own phones. */
  broadcastMembership(
    transaction: Transaction,
    kalId: string,
    userId: string,
    membership: Partial<KalMembership>,
  ): void {
    this.broadcaster.emitToUsers(transaction, [userId], 'kal:updated', {
      kalId,
      membership,
    });
  }
}
