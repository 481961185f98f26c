import { expect, jest, test } from '@jest/globals';
import { createAuthenticatedApi } from '../../src/services/authenticatedApi';
import { ApiError, NETWORK_ERROR_CODE } from '../../src/services/errors';
import { MemoryServer } from '../memory-api/memory-server';
import { PICKED_PHOTO } from './support/test-device';

function createApiWithExpiredToken() {
  const server = new MemoryServer();
  const session = server.createSession('yarnfox');
  server.state.accountsByToken.delete(session.accessToken);
  const api = createAuthenticatedApi(server.handleRequest);
  api.setCredentials(session);
  const eventTypes = [];
  api.subscribeToSession(event => eventTypes.push(event.type));
  return {
    server,
    api,
    eventTypes,
    refreshRoute: jest.spyOn(server.routes, 'POST /auth/refresh'),
  };
}

test('parallel requests share one refresh', async () => {
  const { api, refreshRoute } = createApiWithExpiredToken();

  await Promise.all([1, 2, 3].map(() => api.request({ url: '/me' })));

  expect(refreshRoute).toHaveBeenCalledTimes(1);
});

test.each([
  { code: NETWORK_ERROR_CODE, message: 'Network Error' },
  { code: 'unavailable', message: 'Try again in a moment', status: 503 },
  { code: 'rate_limited', message: 'Try again later', status: 429 },
])('a refresh that fails with $code keeps the session', async failure => {
  const { api, eventTypes, refreshRoute } = createApiWithExpiredToken();
  refreshRoute.mockRejectedValueOnce(new ApiError(failure));

  await expect(api.request({ url: '/me' })).rejects.toMatchObject({ failure });
  await api.request({ url: '/me' });

  expect(eventTypes).toEqual(['refreshed']);
});

test('a request pending across a change of account is not retried as the new account', async () => {
  const { server, api, eventTypes } = createApiWithExpiredToken();

  const request = api.request({ url: '/me' });
  api.setCredentials(server.createSession('fernloop'));

  await expect(request).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });
  expect(eventTypes).toEqual([]);
});

test('an upload with an old token is sent only once', async () => {
  const server = new MemoryServer();
  const transport = jest.fn(server.handleRequest);
  const api = createAuthenticatedApi(transport);
  api.setCredentials(server.createSession('yarnfox'));
  jest.advanceTimersByTime(3_600_000);

  await api.request({ url: '/media', method: 'POST', file: PICKED_PHOTO });

  expect(transport.mock.calls.map(([{ url }]) => url)).toEqual([
    '/auth/refresh',
    '/media',
  ]);
});
