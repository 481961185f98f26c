const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

export const MAX_PATTERN_FILE_BYTES = 50 * MEGABYTE;
export const MAX_PATTERN_PAGES = 200;
export const MAX_PATTERN_PHOTO_EDGE_PIXELS = 2600;
export const MAX_FREE_FILES = 10;
export const MAX_PREMIUM_FILES = 2000;
export const MAX_LIBRARY_GIGABYTES = 5;

export const FILE_TOO_LARGE_MESSAGE = `A pattern can be up to ${MAX_PATTERN_FILE_BYTES / MEGABYTE} MB`;
export const TOO_MANY_PAGES_MESSAGE = `A pattern can have up to ${MAX_PATTERN_PAGES} pages`;

/** Returns a message that names the limit which a library of this size exceeds, if any. */
export function findExceededLimit(
  { fileCount, byteCount }: { fileCount: number; byteCount: number },
  isPremium: boolean,
): string | undefined {
  const premiumFileCount = MAX_PREMIUM_FILES.toLocaleString('en-US');
  if (!isPremium && fileCount > MAX_FREE_FILES) {
    return `A free library holds ${MAX_FREE_FILES} patterns. Delete one, or get Premium for ${premiumFileCount}`;
  }
  if (fileCount > MAX_PREMIUM_FILES) {
    return `A library holds ${premiumFileCount} patterns. Delete one first`;
  }
  if (byteCount > MAX_LIBRARY_GIGABYTES * GIGABYTE) {
    return `A library holds ${MAX_LIBRARY_GIGABYTES} GB. Delete a pattern first`;
  }
  return undefined;
}
