import { addYears } from 'date-fns/addYears';
import type { DevServer } from '../../dev/server/create-dev-server.ts';
import { SessionsService } from '../../server/src/access/sessions.service.ts';
import { hashPassword } from '../../server/src/auth/password-hashing.ts';
import { Database } from '../../server/src/core/database/database.ts';
import { insertUser } from '../../server/src/users/users.queries.ts';
import { generateUsername, TEST_PASSWORD, TestUser } from './api-client.ts';

// Argon2 is slow by design, so all fixture users share one hash.
const passwordHashPromise = hashPassword(TEST_PASSWORD);

export interface UserOptions {
  username?: string;
  verified?: boolean;
  premium?: boolean;
  moderator?: boolean;
}

/** Inserts a signed-in user on a server in this process. For another process, use `registerUser`. */
export async function createUser(
  { app, clock, url }: DevServer,
  {
    username = generateUsername(),
    verified = true,
    premium,
    moderator,
  }: UserOptions = {},
) {
  const row = await insertUser(app.get(Database), {
    username,
    verified,
    passwordHash: await passwordHashPromise,
    premiumUntil: premium ? addYears(clock.now(), 1) : null,
    role: moderator ? 'moderator' : 'member',
    createdAt: clock.now(),
  });
  const user = new TestUser(url);
  user.setSession(await app.get(SessionsService).startSession(row));
  return user;
}
