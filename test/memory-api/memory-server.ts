import { serializeParams } from '../../src/services/queryParams.ts';
import { TEST_PASSWORD } from '../support/api-client.ts';
import { accountRoutes, guestRoutes } from './account-routes.ts';
import { projectRoutes } from './project-routes.ts';
import { createState, throwNotFound, throwUnauthorized } from './state.ts';

/**
 * Answers the basic account and project routes from memory, for the screen tests. Any other route answers 404.
 * test/server/api-contract.test.ts holds it to the real server.
 */
export class MemoryServer {
  state = createState();

  /** A test can add or replace a handler. `:id` matches one path segment. */
  routes = { ...guestRoutes, ...accountRoutes, ...projectRoutes };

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

  readCode(email) {
    return this.state.accounts.find(
      account => account.verification?.email === email,
    ).verification.code;
  }
}
