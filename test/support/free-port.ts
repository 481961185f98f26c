import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds and releases `port` on loopback. Returns the bound port, which the system chooses when `port` is 0. */
async function probePort(port: number) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort() {
  return probePort(0);
}

export function isPortFree(port: number) {
  return probePort(port).then(
    () => true,
    () => false,
  );
}
