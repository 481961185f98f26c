import { validateInput } from '@woolgather/domain/validation/validate';
import { ApiError } from '../../src/services/errors.ts';

export function createState() {
  return {
    accounts: [],
    accountsByToken: new Map(),
    uploads: [],
    projects: [],
    reports: [],
    productIdsByTransaction: new Map(),
    purchases: new Map(),
  };
}

export function throwError(status, code, message, fields?): never {
  throw new ApiError({ status, code, message, fields });
}

export function throwInvalid(fields): never {
  throwError(400, 'invalid', Object.values(fields)[0], fields);
}

export function throwUnauthorized(message = 'Sign in to continue'): never {
  throwError(401, 'unauthorized', message);
}

export function throwNotFound(): never {
  throwError(404, 'not_found', 'This isn’t available');
}

export function parseInput(schema, input = {}) {
  const { value, fields } = validateInput(schema, input);
  return fields ? throwInvalid(fields) : value;
}

export function createPage(items) {
  return { items, nextCursor: null };
}

export function summarizeUser({ user: { id, username, avatarUrl } }) {
  return { id, username, avatarUrl };
}

export function findAccount(state, username) {
  return state.accounts.find(
    ({ user }) => user.username.toLowerCase() === username.toLowerCase(),
  );
}

export function isVisible(account, viewer) {
  return (
    !account.blockedIds.has(viewer.user.id) &&
    !viewer.blockedIds.has(account.user.id)
  );
}
