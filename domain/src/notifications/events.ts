/** A change to the member's Activity. An entry is named by its `key`. */
export type ActivityChange =
  | { type: 'added'; key: string }
  /** One of the entry's events was undone. The entry is gone, or reads differently. */
  | { type: 'retracted'; key: string; isUnread: boolean }
  | { type: 'read'; unreadKeys: string[] };

export function applyActivityChange(
  unreadKeys: string[],
  change: ActivityChange,
): string[] {
  if (change.type === 'read') {
    return change.unreadKeys;
  }
  const otherKeys = unreadKeys.filter(key => key !== change.key);
  return change.type === 'added' || change.isUnread
    ? [change.key, ...otherKeys]
    : otherKeys;
}
