import { Injectable } from '@nestjs/common';
import { getDayInTimeZone } from '@woolgather/domain/kals/calendar';
import {
  getKalStatus,
  getReadOnlyReason,
  type KalStatus,
} from '@woolgather/domain/kals/status';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import type { Executor, Transaction } from '../core/database/database.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  PremiumRequiredError,
} from '../core/errors.ts';
import { users } from '../users/users.table.ts';
import { isKalVisible, lockKals } from './kals.queries.ts';
import { kals, type KalRow } from './kals.table.ts';
import { isMembership, lockMember } from './members.queries.ts';
import { kalMembers, type KalMemberRow } from './members.table.ts';

export interface VisibleKal extends KalRow {
  status: KalStatus;
  today: string;
  /** The viewer's membership. */
  member: KalMemberRow | null;
}

export interface JoinedKal extends VisibleKal {
  member: KalMemberRow;
}

export class KalNotFoundError extends NotFoundError {
  constructor() {
    super('This KAL isn’t available');
  }
}

export class HostCannotLeaveError extends ConflictError {
  constructor() {
    super(
      'host_cannot_leave',
      'Hand the KAL to another member before you leave',
    );
  }
}

export function assertNotHidden(kal: KalRow): void {
  if (kal.hidden) {
    throw new ConflictError(
      'kal_under_review',
      'This KAL can’t change while it’s hidden',
    );
  }
}

export function assertOpen(kal: VisibleKal): void {
  if (kal.status === 'closed') {
    throw new ConflictError('kal_closed', 'This KAL is closed');
  }
  assertNotHidden(kal);
}

export function assertWritable(kal: VisibleKal, viewer: Viewer): void {
  assertOpen(kal);
  if (getReadOnlyReason(kal, viewer) === 'premium_lapsed') {
    throw new PremiumRequiredError('This KAL is for Premium members');
  }
}

export function assertHost(kal: VisibleKal, viewer: Viewer): void {
  if (kal.hostId !== viewer.id) {
    throw new ForbiddenError('Only the host can do that');
  }
}

function toJoinedKal({ member, ...kal }: VisibleKal): JoinedKal {
  if (!member) {
    throw new ForbiddenError('Join this KAL first');
  }
  return { ...kal, member };
}

/** Loads a KAL on behalf of a viewer, and refuses one who may not read or change it. */
@Injectable()
export class KalAccess {
  constructor(private readonly clock: Clock) {}

  /** For reading what only members see, which does not exist for anyone else. */
  async getJoinedKal(
    executor: Executor,
    viewer: Viewer,
    kalId: string,
  ): Promise<JoinedKal> {
    const { member, ...kal } = await this.getVisibleKal(
      executor,
      viewer,
      kalId,
    );
    if (!member) {
      throw new NotFoundError('Join this KAL to see inside it');
    }
    return { ...kal, member };
  }

  /** Locks before it reads, so the result includes every change that committed during the wait. */
  async lockVisibleKal(
    transaction: Transaction,
    viewer: Viewer,
    kalId: string,
  ): Promise<VisibleKal> {
    await lockKals(transaction, eq(kals.id, kalId));
    return this.getVisibleKal(transaction, viewer, kalId);
  }

  async lockJoinedKal(
    transaction: Transaction,
    viewer: Viewer,
    kalId: string,
  ): Promise<JoinedKal> {
    return toJoinedKal(await this.lockVisibleKal(transaction, viewer, kalId));
  }

  /** Locks only the viewer's membership, so that members can post at the same time. */
  async lockMembership(
    transaction: Transaction,
    viewer: Viewer,
    kalId: string,
  ): Promise<JoinedKal> {
    await lockMember(transaction, kalId, viewer.id);
    return toJoinedKal(await this.getVisibleKal(transaction, viewer, kalId));
  }

  /** The viewer is the host, and the KAL is not read-only for them. */
  async lockEditableKal(
    transaction: Transaction,
    viewer: Viewer,
    kalId: string,
  ): Promise<VisibleKal> {
    const kal = await this.lockVisibleKal(transaction, viewer, kalId);
    assertHost(kal, viewer);
    assertWritable(kal, viewer);
    return kal;
  }

  private async getVisibleKal(
    executor: Executor,
    viewer: Viewer,
    kalId: string,
  ): Promise<VisibleKal> {
    const [row] = await executor
      .select({ kal: kals, member: kalMembers })
      .from(kals)
      .leftJoin(users, eq(users.id, kals.hostId))
      .leftJoin(kalMembers, isMembership(kals.id, viewer.id))
      .where(and(eq(kals.id, kalId), isKalVisible(viewer.id)));
    if (!row) {
      throw new KalNotFoundError();
    }
    return {
      ...row.kal,
      status: getKalStatus(row.kal, this.clock.now()),
      today: getDayInTimeZone(this.clock.now(), row.kal.timeZone),
      member: row.member,
    };
  }
}
