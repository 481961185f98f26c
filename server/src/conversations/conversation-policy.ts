import type { Viewer } from '../access/viewer.ts';
import type { ThreadPolicy } from '../chat/thread-policy.ts';
import type { Executor } from '../core/database/database.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../core/errors.ts';
import { findPeerStatus } from './conversations.queries.ts';

async function getPeerStatus(
  executor: Executor,
  viewer: Viewer,
  conversationId: string,
): Promise<{ isDeleted: boolean }> {
  const status = await findPeerStatus(executor, viewer.id, conversationId);
  if (!status) {
    throw new NotFoundError();
  }
  return status;
}

export const conversationPolicy: ThreadPolicy = {
  async assertCanRead(executor, viewer, conversationId) {
    await getPeerStatus(executor, viewer, conversationId);
  },
  async assertCanSend(transaction, viewer, conversationId) {
    const { isDeleted } = await getPeerStatus(
      transaction,
      viewer,
      conversationId,
    );
    if (isDeleted) {
      throw new ConflictError(
        'peer_deleted',
        'This member has deleted their account',
      );
    }
  },
  async assertCanDelete(_transaction, viewer, { senderId }) {
    if (senderId !== viewer.id) {
      throw new ForbiddenError('You can delete only your own messages');
    }
  },
};
