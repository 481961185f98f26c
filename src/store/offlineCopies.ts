import { getAccountKeyPrefix, removeByKeyPrefix } from './storage';

export interface OfflineCopyOptions {
  name: string;
  /** Increment it when the value's shape changes. A copy of another version is ignored. */
  version: number;
  /** Whether the value can contain other users' content. A block discards such copies. */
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

export function removeMemberContentCopies(userId: string): Promise<void> {
  return removeByKeyPrefix(getKeyPrefix(userId, true));
}
