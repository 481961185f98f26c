import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SessionsEndedEvent } from '../access/access.events.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { UserDeletedEvent, UserSuspendedEvent } from '../users/users.events.ts';
import { getSessionRoom, getUserRoom } from './rooms.ts';
import { SocketCommands } from './socket-commands.ts';

/** Closes the open sockets of a session or an account that has lost access. */
@Injectable()
export class SocketRevoker implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly commands: SocketCommands,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(SessionsEndedEvent, ({ sessionIds }, transaction) =>
      this.disconnectRooms(transaction, sessionIds.map(getSessionRoom)),
    );
    for (const eventClass of [UserSuspendedEvent, UserDeletedEvent]) {
      this.events.subscribe(eventClass, ({ userId }, transaction) =>
        this.disconnectRooms(transaction, [getUserRoom(userId)]),
      );
    }
  }

  private async disconnectRooms(
    transaction: Transaction,
    rooms: string[],
  ): Promise<void> {
    for (const targetRoom of rooms) {
      await this.commands.sendCommand(transaction, {
        action: 'disconnect',
        targetRoom,
      });
    }
  }
}
