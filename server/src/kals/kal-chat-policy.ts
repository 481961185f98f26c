import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ThreadsService } from '../chat/threads.service.ts';
import { assertHost, assertWritable, KalAccess } from './kal-access.ts';

/** Applies a KAL's rules to its chat thread. */
@Injectable()
export class KalChatPolicy implements OnModuleInit {
  constructor(
    private readonly threads: ThreadsService,
    private readonly access: KalAccess,
  ) {}

  onModuleInit(): void {
    this.threads.registerPolicy('kal', {
      assertCanRead: async (executor, viewer, kalId) => {
        await this.access.getJoinedKal(executor, viewer, kalId);
      },
      assertCanSend: async (transaction, viewer, kalId) => {
        const kal = await this.access.getJoinedKal(transaction, viewer, kalId);
        assertWritable(kal, viewer);
      },
      assertCanDelete: async (transaction, viewer, { threadId, senderId }) => {
        const kal = await this.access.getJoinedKal(
          transaction,
          viewer,
          threadId,
        );
        if (senderId !== viewer.id) {
          assertHost(kal, viewer);
        }
        assertWritable(kal, viewer);
      },
    });
  }
}
