import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { runAfterCommit } from '../core/database/transactions.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { COMMAND_CHANNEL, Relay } from './relay.ts';

/** Applies to each socket in `targetRoom`. */
export type SocketCommand =
  | { action: 'join' | 'leave'; targetRoom: string; room: string }
  | { action: 'disconnect'; targetRoom: string };

/**
 * Changes what sockets hear, on every process. Unlike a broadcast, a command is part of its transaction, so the
 * other processes get it even if this one dies right after the commit.
 */
@Injectable()
export class SocketCommands implements OnModuleInit {
  private readonly senderId = randomUUID();

  constructor(
    private readonly gateway: RealtimeGateway,
    private readonly relay: Relay,
  ) {}

  onModuleInit(): void {
    this.relay.on('command', payload => {
      const { senderId, command } = JSON.parse(payload);
      if (senderId !== this.senderId) {
        this.applyCommand(command);
      }
    });
  }

  async sendCommand(
    transaction: Transaction,
    command: SocketCommand,
  ): Promise<void> {
    const payload = JSON.stringify({ senderId: this.senderId, command });
    runAfterCommit(transaction, () => this.applyCommand(command));
    await transaction.execute(
      sql`select pg_notify(${COMMAND_CHANNEL}, ${payload})`,
    );
  }

  private applyCommand(command: SocketCommand): void {
    const sockets = this.gateway.server.local.in(command.targetRoom);
    switch (command.action) {
      case 'join':
        return sockets.socketsJoin(command.room);
      case 'leave':
        return sockets.socketsLeave(command.room);
      case 'disconnect':
        return sockets.disconnectSockets(true);
    }
  }
}
