import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { ConflictError, NotFoundError } from '../core/errors.ts';
import { users, type UserRow } from './users.table.ts';

export class UserNotFoundError extends NotFoundError {
  constructor() {
    super('This member isn’t available');
  }
}

export class UsernameTakenError extends ConflictError {
  constructor() {
    super('username_taken', 'Username taken');
  }
}

/** Matches without regard to case. */
export function hasUsername(username: string): SQL {
  return sql`lower(${users.username}) = ${username.toLowerCase()}`;
}

export async function getUser(
  executor: Executor,
  userId: string,
): Promise<UserRow> {
  const [user] = await executor
    .select()
    .from(users)
    .where(eq(users.id, userId));
  if (!user) {
    throw new UserNotFoundError();
  }
  return user;
}

/** Finds a suspended account too, but not a deleted one. */
export async function findUserByUsername(
  executor: Executor,
  username: string,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .select()
    .from(users)
    .where(sql`${hasUsername(username)} and ${users.deletedAt} is null`);
  return user;
}

export async function insertUser(
  executor: Executor,
  values: typeof users.$inferInsert,
): Promise<UserRow> {
  const [user] = await executor
    .insert(users)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (!user) {
    throw new UsernameTakenError();
  }
  return user;
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  // Setting the id keeps the statement valid when `changes` is empty.
  const [user] = await executor
    .update(users)
    .set({ ...changes, id: userId })
    .where(eq(users.id, userId))
    .returning();
  if (!user) {
    throw new UserNotFoundError();
  }
  return user;
}
