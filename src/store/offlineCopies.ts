import { getAccountKeyPrefix, listKeys, readText, removeText } from './storage';

export interface OfflineCopyOptions {
  name: string;
  /** Increment it when the value's shape changes. A copy of another version is ignored. */
  version: number;
  /** Whether the value can contain other users' content. Such a copy is discarded when a user in it is blocked. */
  hasMemberContent: boolean;
}

function getKeyPrefix(userId: string, hasMemberContent: boolean): string {
  return `${getAccountKeyPrefix(userId)}offline:${hasMemberContent ? 'shared' : 'own'}:`;
}

export function getOfflineCopyKey(
  userId: string,
  options: OfflineCopyOptions,
): string {
  return getKeyPrefix(userId, options.hasMemberContent) + options.name;
}

/** Other copies are kept, because a refetch that changes nothing would not save them again. */
export async function removeCopiesWithUser(
  viewerId: string,
  userId: string,
): Promise<void> {
  for (const key of await listKeys(getKeyPrefix(viewerId, true))) {
    if ((await readText(key))?.includes(userId)) {
      await removeText(key);
    }
  }
}
