import type { CurrentUser } from './records.ts';

/** Whether forgetting the password would lose the account. */
export function isUnrecoverable({ hasPassword, email }: CurrentUser): boolean {
  return hasPassword && email === null;
}
