import type { Viewer } from '../access/viewer.ts';
import type { Executor, Transaction } from '../core/database/database.ts';

/** The rules of the feature that owns a kind of thread. Each runs for members only, and refuses with an `ApiError`. */
export interface ThreadPolicy {
  assertCanRead(
    executor: Executor,
    viewer: Viewer,
    threadId: string,
  ): Promise<void>;
  assertCanSend(
    transaction: Transaction,
    viewer: Viewer,
    threadId: string,
  ): Promise<void>;
  assertCanDelete(
    transaction: Transaction,
    viewer: Viewer,
    message: { threadId: string; senderId: string },
  ): Promise<void>;
}
