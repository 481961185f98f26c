import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import type { ApiClient } from './api-client.ts';

/** Sends a request's head on a connection of its own. The caller decides what to send and read after that. */
export async function openRawRequest(
  { baseUrl, accessToken }: ApiClient,
  requestLine: string,
  headers: Record<string, string | number> = {},
): Promise<Socket> {
  const { protocol, hostname, port, host } = new URL(baseUrl);
  const address = { host: hostname, port: Number(port) };
  const socket = protocol === 'https:' ? connectTls(address) : connect(address);
  // The server may reset the connection at any time.
  socket.on('error', () => {});
  await once(socket, 'connect');
  const headerLines = Object.entries({
    host,
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...headers,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  socket.write(`${requestLine} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  return socket;
}

/** Sends all of a JSON body of `byteCount` bytes but the last. */
export async function openStalledJsonRequest(
  client: ApiClient,
  path: string,
  byteCount: number,
): Promise<Socket> {
  const socket = await openRawRequest(client, `POST ${path}`, {
    'content-type': 'application/json',
    'content-length': byteCount,
  });
  socket.write(Buffer.alloc(byteCount - 1, ' '));
  return socket;
}

export async function openStalledUpload(client: ApiClient): Promise<Socket> {
  const socket = await openRawRequest(client, 'POST /media', {
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': 1_000_000,
  });
  socket.write(
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
  );
  return socket;
}

/** Completes the WebSocket handshake, then neither reads nor answers. */
export async function openStalledWebSocket(client: ApiClient): Promise<Socket> {
  const socket = await openRawRequest(
    client,
    'GET /socket.io/?EIO=4&transport=websocket',
    {
      connection: 'Upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    },
  );
  await once(socket, 'readable');
  return socket;
}
