import type { Socket } from 'socket.io';

export function getHandshakeToken(socket: Socket): string {
  const { token } = socket.handshake.auth;
  return typeof token === 'string' ? token : '';
}
