import type { StashYarn } from './records.ts';
import type { BulkDeleteRequest, BulkUpdateRequest } from './requests.ts';

/** Each goes to every device of the stash's owner. */
export interface StashServerEvents {
  /** A yarn was added or changed. */
  'stash:yarn': StashYarn;
  'stash:updated': BulkUpdateRequest & Pick<StashYarn, 'updatedAt'>;
  'stash:deleted': BulkDeleteRequest;
  'stash:imported': { importedCount: number };
}
