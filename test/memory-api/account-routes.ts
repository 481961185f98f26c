import { randomInt, randomUUID } from 'node:crypto';
import { createReportSchema } from '@woolgather/domain/moderation/reports';
import { platformSignInSchema } from '@woolgather/domain/users/platform-sign-in';
import {
  loginSchema,
  registerSchema,
  sendCodeSchema,
  updateProfileSchema,
  verifyCodeSchema,
} from '@woolgather/domain/users/requests';
import {
  createPage,
  findAccount,
  isVisible,
  parseInput,
  summarizeUser,
  throwError,
  throwInvalid,
  throwNotFound,
  throwUnauthorized,
} from './state.ts';

function startSession(state, account) {
  const session = {
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    deviceToken: randomUUID(),
    user: account.user,
  };
  state.accountsByToken
    .set(session.accessToken, account)
    .set(session.refreshToken, account);
  return session;
}

function createAccount(state, { username, password, identityToken }) {
  if (findAccount(state, username)) {
    throwError(409, 'username_taken', 'Username taken');
  }
  const account = {
    password,
    identityToken,
    blockedIds: new Set(),
    user: {
      id: randomUUID(),
      username,
      avatarUrl: null,
      bio: '',
      bioHidden: false,
      verified: false,
      createdAt: new Date().toISOString(),
      role: 'member',
      premiumUntil: null,
      premium: false,
      email: null,
      suspended: false,
      hasPassword: password !== undefined,
    },
  };
  state.accounts.push(account);
  return account;
}

export const guestRoutes = {
  'GET /health/live': () => ({ status: 'ok' }),

  'POST /auth/register': ({ state, body }) =>
    startSession(state, createAccount(state, parseInput(registerSchema, body))),

  'POST /auth/login': ({ state, body }) => {
    const { username, password } = parseInput(loginSchema, body);
    const account = findAccount(state, username);
    return account?.password === password
      ? startSession(state, account)
      : throwUnauthorized('Wrong username or password');
  },

  'GET /auth/platform': () => ({ available: false }),

  // Any identity token is accepted, and identifies its user.
  'POST /auth/platform': ({ state, body }) => {
    const { identityToken, username } = parseInput(platformSignInSchema, body);
    const account = state.accounts.find(
      candidate => candidate.identityToken === identityToken,
    );
    if (!account && !username) {
      throwError(409, 'username_required', 'Choose a username');
    }
    const session = startSession(
      state,
      account ?? createAccount(state, { username, identityToken }),
    );
    session.user.verified = true;
    return session;
  },

  'POST /auth/refresh': ({ state, body }) =>
    startSession(
      state,
      state.accountsByToken.get(body.refreshToken) ?? throwUnauthorized(),
    ),

  'POST /auth/logout': ({ state, body }) => {
    state.accountsByToken.delete(body.refreshToken);
  },
};

export const accountRoutes = {
  'GET /auth/code': () => ({ channel: null, email: null }),

  'POST /auth/code': ({ viewer, body }) => {
    const { email, keepEmail } = parseInput(sendCodeSchema, body);
    if (!email) {
      throwError(
        409,
        'email_required',
        'Enter an email address to get your code',
      );
    }
    viewer.verification = {
      code: String(randomInt(100_000, 1_000_000)),
      email,
      keepEmail,
    };
    return { channel: 'mail' };
  },

  'POST /auth/verify': ({ viewer, body }) => {
    const { code, email, keepEmail } = viewer.verification ?? {};
    if (parseInput(verifyCodeSchema, body).code !== code) {
      throwInvalid({ code: 'That code isn’t right' });
    }
    return Object.assign(
      viewer.user,
      { verified: true },
      keepEmail && { email },
    );
  },

  'GET /me': ({ viewer }) => viewer.user,

  'PATCH /me': ({ viewer, body }) =>
    Object.assign(viewer.user, parseInput(updateProfileSchema, body)),

  'GET /users/:id': ({ state, viewer, id }) => {
    const account = findAccount(state, id);
    if (!account || !isVisible(account, viewer)) {
      throwNotFound();
    }
    const { bio, verified, createdAt } = account.user;
    const projectCount = state.projects.filter(
      project => project.owner === account,
    ).length;
    return {
      ...summarizeUser(account),
      bio,
      verified,
      createdAt,
      projectCount,
      categories: [],
      followerCount: 0,
      followingCount: 0,
      followed: false,
    };
  },

  'GET /blocks': ({ state, viewer }) =>
    createPage(
      state.accounts
        .filter(({ user }) => viewer.blockedIds.has(user.id))
        .map(summarizeUser),
    ),

  'PUT /blocks/:id': ({ viewer, id }) => {
    viewer.blockedIds.add(id);
  },

  'DELETE /blocks/:id': ({ viewer, id }) => {
    viewer.blockedIds.delete(id);
  },

  'POST /reports': ({ state, body }) => {
    const report = {
      id: randomUUID(),
      ...parseInput(createReportSchema, body),
    };
    state.reports.push(report);
    return report;
  },
};
