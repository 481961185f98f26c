import { APP_VERSION_HEADER } from '@woolgather/domain/app-version';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({ settings: { minAppVersion: '1.9.0' } });
const user = await server.createUser();

const REFUSAL = 'update_required';
const CASES = [
  ['1.1.0', REFUSAL],
  ['0.10.0', REFUSAL],
  ['1.9.0', undefined],
  ['1.10.0', undefined],
  [undefined, undefined],
  ['0-nightly', undefined],
];

test.each(CASES)(
  'a request of version %s gets the code %s',
  async (version, expected) => {
    const response = await fetch(`${server.url}/me`, {
      headers: {
        authorization: `Bearer ${user.accessToken}`,
        ...(version && { [APP_VERSION_HEADER]: version }),
      },
    });
    expect(response.status).toBe(expected ? 426 : 200);
    expect((await response.json()).code).toBe(expected);
  },
);

test.each(CASES)(
  'a socket of version %s gets the code %s',
  async (appVersion, expected) => {
    const socket = io(server.url, {
      transports: ['websocket'],
      auth: { token: user.accessToken, appVersion },
      forceNew: true,
    });
    const error = await new Promise(resolve =>
      socket.once('connect', resolve).once('connect_error', resolve),
    );
    socket.close();
    expect(error?.data.code).toBe(expected);
  },
);
