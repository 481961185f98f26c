import { randomInt, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { getDayEnd } from '@woolgather/domain/kals/calendar';
import type { KalDraw } from '@woolgather/domain/kals/records';
import {
  MAX_KAL_DRAWS,
  type CreateDrawRequest,
} from '@woolgather/domain/kals/requests';
import { isDrawOpen } from '@woolgather/domain/kals/schedule';
import { and, lt, ne, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { isUserActive } from '../blocks/visibility.ts';
import { listBlockedMemberIds } from '../chat/threads.queries.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError, IdConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import {
  toUserSummary,
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { listDraws } from './draws.queries.ts';
import { kalDraws } from './draws.table.ts';
import {
  assertHost,
  assertNotHidden,
  KalAccess,
  type VisibleKal,
} from './kal-access.ts';
import { KalPrizeDrawnEvent } from './kals.events.ts';
import { isMembership } from './members.queries.ts';
import { kalMembers } from './members.table.ts';

/** The members who finished in time, other than the host and earlier winners. */
function listEntrants(
  transaction: Transaction,
  kal: VisibleKal,
  hostId: string,
): Promise<UserSummaryRow[]> {
  const deadline = kal.finishByDate
    ? getDayEnd(kal.finishByDate, kal.timeZone)
    : kal.endsAt;
  return transaction
    .select(userSummaryColumns)
    .from(users)
    .innerJoin(kalMembers, isMembership(kal.id, users.id))
    .where(
      and(
        lt(kalMembers.completedAt, deadline),
        ne(users.id, hostId),
        isUserActive(),
        sql`not exists (select from ${kalDraws} where ${kalDraws.kalId} = ${kal.id} and ${kalDraws.winnerId} = ${users.id})`,
      ),
    );
}

function assertCanDraw(kal: VisibleKal, drawCount: number): void {
  assertNotHidden(kal);
  if (!isDrawOpen(kal)) {
    throw new ConflictError(
      'draw_not_open',
      'Prizes are drawn after the finish-by date, or once the KAL has closed',
    );
  }
  if (drawCount >= MAX_KAL_DRAWS) {
    throw new ConflictError(
      'too_many_draws',
      `A KAL can have up to ${MAX_KAL_DRAWS} prizes`,
    );
  }
}

@Injectable()
export class DrawsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly broadcaster: Broadcaster,
    private readonly access: KalAccess,
  ) {}

  /** A repeated `id` returns the first result, so a retry cannot draw again. */
  drawPrize(
    viewer: Viewer,
    kalId: string,
    { id = randomUUID(), prize }: CreateDrawRequest,
  ): Promise<KalDraw> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockJoinedKal(transaction, viewer, kalId);
      assertHost(kal, viewer);
      const draws = await listDraws(
        transaction,
        viewer.id,
        kalId,
        this.mediaUrls,
      );
      const retriedDraw = draws.find(draw => draw.id === id);
      if (retriedDraw) {
        return retriedDraw;
      }
      assertCanDraw(kal, draws.length);
      const entrants = await listEntrants(transaction, kal, viewer.id);
      if (entrants.length === 0) {
        throw new ConflictError(
          'no_entrants',
          draws.length > 0
            ? 'Everyone who finished in time has won a prize'
            : 'No one finished in time',
        );
      }
      const winner = toUserSummary(
        entrants[randomInt(entrants.length)],
        this.mediaUrls,
      );
      const fields = { id, prize, entrantCount: entrants.length };
      const createdAt = this.clock.now();
      const { rowCount } = await transaction
        .insert(kalDraws)
        .values({ ...fields, kalId, winnerId: winner.id, createdAt })
        .onConflictDoNothing();
      if (!rowCount) {
        throw new IdConflictError();
      }
      const draw = { ...fields, winner, createdAt: createdAt.toISOString() };
      await this.events.emit(transaction, new KalPrizeDrawnEvent(kalId, id));
      if (await screenContent(this.events, transaction, 'kal', kalId)) {
        return draw;
      }
      const anonymousVariant = {
        userIds: await listBlockedMemberIds(transaction, kalId, winner.id),
        payload: { kalId, draw: { ...draw, winner: null } },
      };
      await this.broadcaster.emitToThread(
        transaction,
        kalId,
        'kal:updated',
        { kalId, draw },
        { variants: [anonymousVariant] },
      );
      return draw;
    });
  }
}
