import { createAxiosApi } from '../../src/services/axiosApi.ts';
import { getQueryKey } from '../../src/services/cache/query.ts';
import { ApiError, NETWORK_ERROR_CODE } from '../../src/services/errors.ts';
import { createSocketRealtime } from '../../src/services/socketRealtime.ts';
import { selectRequestState } from '../../src/store/cache/cacheSelectors.ts';
import { createQueryStateSelector } from '../../src/store/cache/queryState.ts';
import { watchQuery } from '../../src/store/cache/watchQuery.ts';
import { startSessionManager } from '../../src/store/sessionManager.ts';
import { writeStoredSession } from '../../src/store/storage/storedSession.ts';
import { getBody, type TestUser } from './api-client.ts';
import { createMemoryDevice } from './memory-device.ts';
import { waitUntil } from './wait-until.ts';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

export function throwNetworkError(): never {
  throw new ApiError({ code: NETWORK_ERROR_CODE, message: 'Simulated fault' });
}

/** The app's real store, API client and socket, with no screens. */
export class HeadlessPhone {
  device = createMemoryDevice();
  store;
  /** Each request as `GET /path`, and each sent message as `message:send`. */
  requestLog: string[] = [];
  /** Every request and sent message passes through this. A test can replace it. */
  intercept = (_name: string, send: () => Promise<unknown>) => send();

  private baseUrl: string;
  private stopSessionManager;
  private watches: { query; stopWatching: () => void }[] = [];

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  get state() {
    return this.store.getState();
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  /** Runs an RTK Query mutation, and rejects with its failure. */
  runMutation(endpoint, argument?) {
    return this.dispatch(endpoint.initiate(argument)).unwrap();
  }

  /** Resolves once the store is ready and, for a member who is online, the socket has connected or been refused. */
  async launchApp() {
    const { baseUrl, device } = this;
    const api = createAxiosApi({
      baseUrl,
      createFormData({ uri, name, type }) {
        const formData = new FormData();
        formData.set(
          'file',
          new Blob([device.files.contents.get(uri)], { type }),
          name,
        );
        return formData;
      },
    });
    const realtime = createSocketRealtime(baseUrl, api);
    let hasConnected = false;
    realtime.subscribe('connect', () => (hasConnected = true));

    this.stopSessionManager = await startSessionManager(
      {
        device,
        api: {
          ...api,
          request: request =>
            this.sendRequest(`${request.method ?? 'GET'} ${request.url}`, () =>
              api.request(request),
            ),
        },
        realtime: {
          ...realtime,
          sendMessage: request =>
            this.sendRequest('message:send', () =>
              realtime.sendMessage(request),
            ),
        },
      },
      store => (this.store = store),
    );
    await this.waitUntil(
      () =>
        hasConnected ||
        !this.state.session.viewer ||
        !device.connectivity.isOnline(),
    );
  }

  async closeApp() {
    this.closeQueries();
    await this.stopSessionManager();
  }

  /** No query is open afterwards. */
  async restartApp() {
    await this.closeApp();
    await this.launchApp();
  }

  setOnline(isOnline: boolean) {
    this.device.connectivity.setOnline(isOnline);
  }

  /** Fails the next `count` requests whose name starts with `prefix`. With `isDelivered` the server still receives them. */
  failRequests(
    prefix: string,
    { count = 1, isDelivered = false, failure = undefined } = {},
  ) {
    let remainingCount = count;
    this.intercept = async (name, send) => {
      if (!name.startsWith(prefix) || remainingCount-- <= 0) {
        return send();
      }
      if (isDelivered) {
        await send();
      }
      if (failure) {
        throw new ApiError(failure);
      }
      throwNetworkError();
    };
  }

  countRequests(name: string) {
    return this.requestLog.filter(logged => logged === name).length;
  }

  /** What a screen with this query would be given. */
  getQueryState(query) {
    return createQueryStateSelector(query)(this.state);
  }

  getData(query) {
    return this.getQueryState(query).data;
  }

  /** Puts the queries in view, as a screen does, and resolves once none is being fetched. */
  async openQueries(...queries) {
    for (const query of queries) {
      this.watches.push({ query, stopWatching: watchQuery(this.store, query) });
    }
    // An outdated result is fetched again on a timer.
    await new Promise(resolve => setTimeout(resolve));
    await this.waitUntil(() =>
      queries.every(query => !this.getQueryState(query).isFetching),
    );
  }

  /** Takes every query out of view. Their results stay cached. */
  closeQueries() {
    this.watches.splice(0).forEach(watch => watch.stopWatching());
  }

  /** `openQueries` for a screen that the user then leaves. */
  async visitQueries(...queries) {
    await this.openQueries(...queries);
    this.watches.splice(-queries.length).forEach(watch => watch.stopWatching());
  }

  /** Resolves once no write is left to send. */
  waitForOutbox() {
    return this.waitUntil(() =>
      this.state.outbox.writes.every(write => write.status === 'failed'),
    );
  }

  /** Resolves once no write is left to send, and every query in view is current. */
  async waitUntilSettled() {
    await this.waitForOutbox();
    await this.waitUntil(() =>
      this.watches.every(({ query }) => {
        const request = selectRequestState(this.state, getQueryKey(query));
        return request?.status === 'fulfilled' && !request.data?.isExpired;
      }),
    );
  }

  waitUntil(condition: () => unknown) {
    return waitUntil(condition, TIMEOUT_MS, POLL_INTERVAL_MS);
  }

  private async sendRequest(name: string, send: () => Promise<unknown>) {
    if (!this.device.connectivity.isOnline()) {
      throwNetworkError();
    }
    this.requestLog.push(name);
    return this.intercept(name, send);
  }
}

/** Launches a phone with a session of its own for `user`. `deviceFields` replace parts of its device. */
export async function launchPhone(user: TestUser, deviceFields = {}) {
  const phone = new HeadlessPhone(user.baseUrl);
  Object.assign(phone.device, deviceFields);
  const { username, password } = user;
  await writeStoredSession(
    phone.device.storage,
    await getBody(user.post('/auth/login', { username, password })),
  );
  await phone.launchApp();
  return phone;
}
