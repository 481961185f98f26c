import { Injectable } from '@nestjs/common';
import type {
  ServerEventName,
  ServerEvents,
} from '@woolgather/domain/realtime/events';
import { eq } from 'drizzle-orm';
import { blocks } from '../blocks/blocks.table.ts';
import type { Transaction } from '../core/database/database.ts';
import { runAfterCommit } from '../core/database/transactions.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { getThreadRoom, getUserRoom } from './rooms.ts';
import { SocketCommands } from './socket-commands.ts';

export interface BroadcastOptions<Payload> {
  /** Users with a block to or from this user receive nothing. */
  authorId?: string;
  /** A member receives the first variant that lists them, in place of the default. List only the thread's members. */
  variants?: { userIds: string[]; payload: Payload }[];
}

async function listBlockedRooms(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, userId))
    .unionAll(
      transaction
        .select({ id: blocks.blockerId })
        .from(blocks)
        .where(eq(blocks.blockedId, userId)),
    );
  return rows.map(row => getUserRoom(row.id));
}

/** Reaches sockets on every process. A call with a `transaction` takes effect once that commits. */
@Injectable()
export class Broadcaster {
  constructor(
    private readonly gateway: RealtimeGateway,
    private readonly commands: SocketCommands,
  ) {}

  async emitToThread<Name extends ServerEventName>(
    transaction: Transaction,
    threadId: string,
    name: Name,
    payload: ServerEvents[Name],
    { authorId, variants = [] }: BroadcastOptions<ServerEvents[Name]> = {},
  ): Promise<void> {
    const blockedRooms = authorId
      ? await listBlockedRooms(transaction, authorId)
      : [];
    runAfterCommit(transaction, () => {
      let excludedRooms = blockedRooms;
      for (const variant of variants) {
        const rooms = variant.userIds.map(getUserRoom);
        this.emitToRooms(rooms, name, variant.payload, excludedRooms);
        excludedRooms = [...excludedRooms, ...rooms];
      }
      this.emitToRooms([getThreadRoom(threadId)], name, payload, excludedRooms);
    });
  }

  emitToUsers<Name extends ServerEventName>(
    transaction: Transaction,
    userIds: string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    runAfterCommit(transaction, () =>
      this.emitToRooms(userIds.map(getUserRoom), name, payload),
    );
  }

  emitImmediately<Name extends ServerEventName>(
    userId: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    this.emitToRooms([getUserRoom(userId)], name, payload);
  }

  joinThread(
    transaction: Transaction,
    threadId: string,
    userId: string,
  ): Promise<void> {
    return this.commands.sendCommand(transaction, {
      action: 'join',
      targetRoom: getUserRoom(userId),
      room: getThreadRoom(threadId),
    });
  }

  leaveThread(
    transaction: Transaction,
    threadId: string,
    userId: string,
  ): Promise<void> {
    return this.commands.sendCommand(transaction, {
      action: 'leave',
      targetRoom: getUserRoom(userId),
      room: getThreadRoom(threadId),
    });
  }

  clearThread(transaction: Transaction, threadId: string): Promise<void> {
    const room = getThreadRoom(threadId);
    return this.commands.sendCommand(transaction, {
      action: 'leave',
      targetRoom: room,
      room,
    });
  }

  private emitToRooms(
    rooms: string[],
    name: ServerEventName,
    payload: unknown,
    excludedRooms: string[] = [],
  ): void {
    // socket.io reads an empty list of rooms as every socket.
    if (rooms.length > 0) {
      this.gateway.server.to(rooms).except(excludedRooms).emit(name, payload);
    }
  }
}
