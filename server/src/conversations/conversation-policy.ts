import type { Viewer } from '../access/viewer.ts';
import type { ThreadPolicy } from '../chat/thread-policy.ts';
import type { Executor } from '../core/database/database.ts';
import { ForbiddenError, NotFoundError } from '../core/errors.ts';
import { hasVisiblePeer } from './conversations.queries.ts';

async function assertPeerVisible(
  executor: Executor,
  viewer: Viewer,
  conversationId: string,
): Promise<void> {
  if (!(await hasVisiblePeer(executor, viewer.id, conversationId))) {
    throw new NotFoundError();
  }
}

export const conversationPolicy: ThreadPolicy = {
  assertCanRead: assertPeerVisible,
  assertCanSend: assertPeerVisible,
  async assertCanDelete(_transaction, viewer, { senderId }) {
    if (senderId !== viewer.id) {
      throw new ForbiddenError('You can delete only your own messages');
    }
  },
};
