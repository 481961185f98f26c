import type { Server, Socket } from 'socket.io';

type Connection = Socket['conn'];

const CLOSE_TIMEOUT_MS = 1000;
const MAX_UNSENT_PACKETS = 2000;

/** ws would wait 30 s for the client to answer a close frame, and hold up a restart for as long. */
function limitClosingTime(connection: Connection): void {
  const { socket } = connection.request;
  connection.once('close', () =>
    setTimeout(() => socket.destroy(), CLOSE_TIMEOUT_MS).unref(),
  );
}

/** The app reconnects and catches up over HTTP. */
function limitUnsentPackets(connection: Connection): void {
  let unsentCount = 0;
  connection.on('flush', () => (unsentCount = 0));
  connection.on('packetCreate', () => {
    unsentCount++;
    if (unsentCount > MAX_UNSENT_PACKETS) {
      connection.request.socket.destroy();
    }
  });
}

/** Keeps a client that has stopped reading from holding memory or a restart. */
export function dropStalledSockets(server: Server): void {
  server.engine.on('connection', (connection: Connection) => {
    limitClosingTime(connection);
    limitUnsentPackets(connection);
  });
}
