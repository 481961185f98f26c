import { Injectable } from '@nestjs/common';
import { isStaffUsername } from '@woolgather/domain/users/usernames';
import { TombstonesService } from '../access/tombstones.service.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { UserCreatedEvent } from '../users/users.events.ts';
import { insertUser, UsernameTakenError } from '../users/users.queries.ts';
import type { UserRow } from '../users/users.table.ts';

/** Applies the rules for a new username, whichever way the account signs in. */
@Injectable()
export class UserCreator {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly tombstones: TombstonesService,
  ) {}

  async createUser(
    transaction: Transaction,
    values: Pick<UserRow, 'username'> & Partial<UserRow>,
  ): Promise<UserRow> {
    const { username } = values;
    if (
      isStaffUsername(username) ||
      (await this.tombstones.isUsernameReserved(transaction, username))
    ) {
      throw new UsernameTakenError();
    }
    const user = await insertUser(transaction, {
      ...values,
      createdAt: this.clock.now(),
    });
    await this.events.emit(transaction, new UserCreatedEvent(username));
    return user;
  }
}
