const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_STASH_IMPORT_BODY_BYTES = 10 * MEGABYTE;
export const MAX_STASH_FILE_BYTES = 5 * MEGABYTE;
export const MAX_PHOTO_BYTES = 25 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_CLIP_BYTES = 100 * MEGABYTE;
export const MAX_CLIP_SECONDS = 60;

export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const RATE_LIMITS = {
  publishes: { maxCount: 10, windowSeconds: 3600 },
  messages: { maxCount: 30, windowSeconds: 60 },
  comments: { maxCount: 30, windowSeconds: 60 },
  reports: { maxCount: 100, windowSeconds: 3600 },
  uploads: { maxCount: 200, windowSeconds: 3600 },
  clips: { maxCount: 30, windowSeconds: 3600 },
  kals: { maxCount: 30, windowSeconds: 3600 },
  milestones: { maxCount: 30, windowSeconds: 60 },
  /** Entries and journal notes together. */
  notebookCreates: { maxCount: 5000, windowSeconds: 3600 },
  accountExports: { maxCount: 5, windowSeconds: 3600 },
  /** Each costs a call to the store, whose quota all users share. */
  purchaseSubmissions: { maxCount: 120, windowSeconds: 60 },
  failedSignIns: { maxCount: 10, windowSeconds: 900 },
  /** All the phones on which an account has signed in, together. */
  failedKnownDeviceSignIns: { maxCount: 50, windowSeconds: 900 },
  codes: { maxCount: 5, windowSeconds: 3600 },
  mailboxCodes: { maxCount: 10, windowSeconds: 3600 },
} satisfies Record<string, RateLimit>;

export function convertToMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
