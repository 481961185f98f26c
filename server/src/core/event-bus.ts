import { Injectable } from '@nestjs/common';
import type { Transaction } from './database/database.ts';

type EventClass<Event> = new (...parameters: never[]) => Event;
type Listener<Event> = (event: Event, transaction: Transaction) => unknown;

/**
 * Lets a feature react to an earlier one without an import cycle. Listeners run inside the emitter's transaction, so
 * an event and its effects commit together.
 */
@Injectable()
export class EventBus {
  private readonly listeners = new Map<unknown, Listener<never>[]>();

  subscribe<Event>(
    eventClass: EventClass<Event>,
    listener: Listener<Event>,
  ): void {
    this.listeners.set(eventClass, [
      ...(this.listeners.get(eventClass) ?? []),
      listener,
    ]);
  }

  async emit(transaction: Transaction, event: object): Promise<void> {
    for (const listener of this.listeners.get(event.constructor) ?? []) {
      await listener(event as never, transaction);
    }
  }
}
