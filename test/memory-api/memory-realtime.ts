import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  getRequestThread,
  sendMessageSchema,
} from '@woolgather/domain/chat/requests';
import { parseInput } from './state.ts';

/** The app's `Realtime` on an in-process emitter, with the server's event names. */
export class MemoryRealtime {
  private emitter = new EventEmitter().setMaxListeners(0);
  private connected = false;

  /** The stored messages, oldest first. */
  messages = [];

  /** Answers `message:send`. A test can replace it. */
  handleSend = async request => this.storeMessage(this.viewer, request);

  constructor(viewer?) {
    this.viewer = viewer;
  }

  connect() {
    this.connected = true;
    this.emit('connect');
  }

  disconnect() {
    this.connected = false;
  }

  subscribe(name, listener) {
    this.emitter.on(name, listener);
    return () => {
      this.emitter.off(name, listener);
    };
  }

  sendMessage(request) {
    return this.handleSend(request);
  }

  /** An event emitted while the app is disconnected is lost, as on a socket. */
  emit(name, payload?) {
    if (this.connected) {
      this.emitter.emit(name, payload);
    }
  }

  /** Stores a message once per id, and emits nothing. */
  storeMessage(sender, input) {
    const request = parseInput(sendMessageSchema, {
      id: randomUUID(),
      ...input,
    });
    const threadId = getRequestThread(request).id;
    if (!this.messages.some(message => message.id === request.id)) {
      this.messages.push({
        conversationId: null,
        kalId: null,
        photoUrl: null,
        thumbUrl: null,
        replyToId: null,
        replyTo: null,
        stepId: null,
        spoiler: false,
        ...request,
        threadId,
        sequence: this.getMessagePage(threadId).lastSequence + 1,
        senderId: sender.id,
        sender,
        status: 'sent',
        hidden: false,
        createdAt: new Date().toISOString(),
      });
    }
    return this.messages.find(message => message.id === request.id);
  }

  getMessagePage(threadId) {
    const items = this.messages
      .filter(message => message.threadId === threadId)
      .reverse();
    return {
      items,
      nextCursor: null,
      previousCursor: null,
      lastSequence: items.length,
      lastReadSequence: 0,
    };
  }
}
