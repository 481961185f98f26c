import type { MessageTopic } from '@woolgather/domain/kals/spoilers';
import type { Viewer } from '../access/viewer.ts';
import type { Executor, Transaction } from '../core/database/database.ts';

/** How one thread treats messages about a step, for one viewer. */
export interface SpoilerRules {
  isWithheld(stepId: string | null): boolean;
  /** Returns the step of a message that the viewer sends. */
  resolveStepId(topic: MessageTopic): string | null;
  /** The members from whom a message about `stepId` is not withheld, or null if that is all of them. */
  listReaderIds(stepId: string | null): Promise<string[] | null>;
}

export const NO_SPOILERS: SpoilerRules = {
  isWithheld: () => false,
  resolveStepId: () => null,
  listReaderIds: async () => null,
};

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
  loadSpoilerRules?(
    executor: Executor,
    viewer: Viewer,
    threadId: string,
  ): Promise<SpoilerRules>;
}
