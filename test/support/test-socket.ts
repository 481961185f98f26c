import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import type { ApiClient } from './api-client.ts';

/** Opens a socket that records every event. A refused handshake rejects, with the error body as `data`. */
export async function connectSocket(user: ApiClient, baseUrl = user.baseUrl) {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    auth: { token: user.accessToken },
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: ReturnType<typeof JSON.parse> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const disconnection = new Promise(resolve =>
    socket.once('disconnect', resolve),
  );
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
    // A server that dies during the handshake causes neither event. A refusal is a forced close, then `connect_error`.
    socket.io.once('close', reason => {
      if (reason !== 'forced close') {
        reject(new Error(`The handshake ended with ${reason}`));
      }
    });
  });

  const getPayloads = (name: string) =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    socket,
    events,
    close: () => socket.close(),
    waitForDisconnect: () => disconnection,

    /** Returns the acknowledgement. */
    sendMessage: (request: object) =>
      socket.emitWithAck('message:send', { id: randomUUID(), ...request }),

    /** Returns the first matching payload, whether it has already arrived or not. */
    async waitForEvent(
      name: string,
      predicate: (
        payload: (typeof events)[number]['payload'],
      ) => boolean = () => true,
    ) {
      while (!getPayloads(name).some(predicate)) {
        await new Promise(resolve => socket.once(name, resolve));
      }
      return getPayloads(name).find(predicate);
    },

    /**
     * Returns the payloads received after one round trip to the server. A broadcast can arrive after the response to
     * its request, so first wait for it on this socket or, to show that it was withheld, on another.
     */
    async listEvents(name: string) {
      if (socket.connected) {
        await socket.emitWithAck('message:send', {});
      }
      return getPayloads(name);
    },
  };
}

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;
