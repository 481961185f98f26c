import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  getChatPercent,
  isSpoiler,
  resolveMessageStepId,
} from '@woolgather/domain/kals/spoilers';
import type { Viewer } from '../access/viewer.ts';
import type { SpoilerRules } from '../chat/thread-policy.ts';
import { ThreadsService } from '../chat/threads.service.ts';
import type { Executor } from '../core/database/database.ts';
import { InvalidInputError } from '../core/errors.ts';
import { assertHost, assertWritable, KalAccess } from './kal-access.ts';
import { listUnspoiledMemberIds } from './members.queries.ts';
import { listSchedule } from './steps.queries.ts';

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
      loadSpoilerRules: (executor, viewer, kalId) =>
        this.loadSpoilerRules(executor, viewer, kalId),
    });
  }

  private async loadSpoilerRules(
    executor: Executor,
    viewer: Viewer,
    kalId: string,
  ): Promise<SpoilerRules> {
    const kal = await this.access.getJoinedKal(executor, viewer, kalId);
    const schedule = { ...kal, steps: await listSchedule(executor, kalId) };
    return {
      isWithheld: stepId =>
        isSpoiler(kal, getChatPercent(schedule, stepId), kal.member),
      resolveStepId: topic => {
        const { stepId, parentStepId } = topic;
        if (
          stepId &&
          stepId !== parentStepId &&
          !schedule.steps.some(step => step.id === stepId)
        ) {
          throw new InvalidInputError({ stepId: 'This clue isn’t available' });
        }
        return resolveMessageStepId(schedule, kal.member.progress, topic);
      },
      listReaderIds: stepId =>
        listUnspoiledMemberIds(executor, kal, getChatPercent(schedule, stepId)),
    };
  }
}
