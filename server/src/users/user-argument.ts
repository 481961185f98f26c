import type { Executor } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { findUserByUsername } from './users.queries.ts';
import type { UserRow } from './users.table.ts';

/** Resolves the `<username>` argument of an operator's command. */
export async function getUserArgument(
  executor: Executor,
  username: string,
): Promise<UserRow> {
  const user = await findUserByUsername(executor, username);
  if (!user) {
    throw new NotFoundError(`No account has the username "${username}"`);
  }
  return user;
}
