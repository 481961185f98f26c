import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { SessionsService } from '../access/sessions.service.ts';
import { type Transaction } from '../core/database/database.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { UserSuspendedEvent } from '../users/users.events.ts';
import { getUser, updateUser } from '../users/users.queries.ts';
import { isActiveAction } from './moderation.queries.ts';
import { moderationActions } from './moderation.table.ts';

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly events: EventBus,
    private readonly sessions: SessionsService,
  ) {}

  async suspendUser(
    transaction: Transaction,
    userId: string | null,
  ): Promise<void> {
    if (!userId) {
      throw new ConflictError('cannot_suspend', 'No member owns this');
    }
    const user = await getUser(transaction, userId);
    if (user.role === 'moderator') {
      throw new ConflictError(
        'cannot_suspend',
        'A moderator can’t be suspended',
      );
    }
    await updateUser(transaction, userId, { suspended: true });
    await this.events.emit(transaction, new UserSuspendedEvent(userId));
  }

  /** Sessions outlive a suspension only so that requests can answer `suspended`. They end here. */
  async reinstateUser(transaction: Transaction, userId: string): Promise<void> {
    const suspensionCount = await transaction.$count(
      moderationActions,
      and(eq(moderationActions.ownerId, userId), isActiveAction('suspend')),
    );
    if (suspensionCount === 0) {
      await updateUser(transaction, userId, { suspended: false });
      await this.sessions.endUserSessions(transaction, userId);
    }
  }
}
