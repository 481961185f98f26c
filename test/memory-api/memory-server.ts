import { randomUUID } from 'node:crypto';
import { serializeParams } from '../../src/services/queryParams.ts';
import { TEST_PASSWORD } from '../support/api-client.ts';
import { accountRoutes, guestRoutes } from './account-routes.ts';
import { projectRoutes } from './project-routes.ts';
import { purchaseRoutes } from './purchase-routes.ts';
import { createState, throwNotFound, throwUnauthorized } from './state.ts';

/**
 * Answers the basic account, project and purchase routes from memory, for the screen tests. Any other route answers 404.
 * test/server/api-contract.test.ts holds it to the real server.
 */
export class MemoryServer {
  state = createState();

  /** A test can add or replace a handler. `:id` matches one path segment. */
  routes = {
    ...guestRoutes,
    ...accountRoutes,
    ...projectRoutes,
    ...purchaseRoutes,
  };

  /** Has the signature of the app's `Transport`. */
  handleRequest = async (
    { method = 'GET', url, params, body },
    accessToken?,
  ) => {
    for (const [route, handleRoute] of Object.entries(this.routes)) {
      const match = `${method} ${url}`.match(
        `^${route.replace(':id', '([^/]+)')}$`,
      );
      if (match) {
        const viewer =
          route in guestRoutes
            ? undefined
            : (this.state.accountsByToken.get(accessToken) ??
              throwUnauthorized());
        const response = await handleRoute({
          state: this.state,
          viewer,
          id: match[1],
          query: serializeParams(params),
          body,
        });
        // A copy, as over HTTP: the store freezes what it receives.
        return JSON.parse(JSON.stringify(response ?? ''));
      }
    }
    throwNotFound();
  };

  /** Returns the session of a new user. `fields` override those of its `user`. */
  createSession(username, fields = {}) {
    const context = {
      state: this.state,
      body: { username, password: TEST_PASSWORD },
    };
    const session = guestRoutes['POST /auth/register'](context);
    Object.assign(session.user, { verified: true, ...fields });
    return session;
  }

  async publishProject({ accessToken }, fields = {}) {
    const photo = await this.handleRequest(
      { method: 'POST', url: '/media' },
      accessToken,
    );
    const body = {
      title: 'Ember beanie',
      difficulty: 'easy',
      needleMm: 4.5,
      photoUrls: [photo.url],
      yarns: [{ weight: 'aran', colorHex: '#B5502D', yardsNeeded: 120 }],
      ...fields,
    };
    return this.handleRequest(
      { method: 'POST', url: '/projects', body },
      accessToken,
    );
  }

  /** Returns the id of a paid transaction that has not been credited. */
  createStoreTransaction(productId) {
    const transactionId = randomUUID();
    this.state.productIdsByTransaction.set(transactionId, productId);
    return transactionId;
  }

  readCode(email) {
    return this.state.accounts.find(
      account => account.verification?.email === email,
    ).verification.code;
  }
}
