/** Each has a switch in Settings. */
export const NOTIFICATION_CATEGORIES = [
  'messages',
  'likes',
  'comments',
  'gifts',
  'cheers',
  'announcements',
  'clues',
  'finishers',
  'kalStatus',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const CATEGORIES_BY_KIND = {
  like: 'likes',
  comment: 'comments',
  gift: 'gifts',
  cheer: 'cheers',
  announcement: 'announcements',
  clue: 'clues',
  finisher: 'finishers',
  kal_started: 'kalStatus',
  kal_ended: 'kalStatus',
  kal_host: 'kalStatus',
} as const satisfies Record<string, NotificationCategory>;
export type NotificationKind = keyof typeof CATEGORIES_BY_KIND;

export const NOTIFICATION_KINDS = Object.keys(
  CATEGORIES_BY_KIND,
) as NotificationKind[];

export const DIGEST_INTERVAL_MINUTES = 15;
