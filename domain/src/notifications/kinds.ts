/** Each has a switch in Settings. */
export const NOTIFICATION_CATEGORIES = [
  'messages',
  'mentions',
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

/** A kind without a category cannot be switched off. */
export const CATEGORIES_BY_KIND = {
  like: 'likes',
  comment: 'comments',
  gift: 'gifts',
  cheer: 'cheers',
  announcement: 'announcements',
  clue: 'clues',
  clue_corrected: 'clues',
  mention: 'mentions',
  reply: 'mentions',
  finisher: 'finishers',
  kal_started: 'kalStatus',
  kal_ended: 'kalStatus',
  kal_ending: 'kalStatus',
  kal_host: 'kalStatus',
  kal_paused: 'kalStatus',
  prize: 'kalStatus',
  content_review: null,
  content_removed: null,
  content_restored: null,
  report_decided: null,
} as const satisfies Record<string, NotificationCategory | null>;
export type NotificationKind = keyof typeof CATEGORIES_BY_KIND;

export const NOTIFICATION_KINDS = Object.keys(
  CATEGORIES_BY_KIND,
) as NotificationKind[];

export const DIGEST_INTERVAL_MINUTES = 15;
