import { randomUUID } from 'node:crypto';
import type { CreateReportRequest } from '@woolgather/domain/moderation/reports';
import { MessageSender } from '../../server/src/chat/message-sender.ts';
import { ConversationsService } from '../../server/src/conversations/conversations.service.ts';
import { Database } from '../../server/src/core/database/database.ts';
import { CommentsService } from '../../server/src/engagement/comments.service.ts';
import { FilterTermsService } from '../../server/src/moderation/filter-terms.service.ts';
import { ModeratorActionsService } from '../../server/src/moderation/moderator-actions.service.ts';
import { ReportsService } from '../../server/src/moderation/reports.service.ts';
import { insertUser } from '../../server/src/users/users.queries.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_USERNAMES } from './test-logins.ts';

const SPAMMER_USERNAME = 'yarn_deals_4u';

/** Gives the moderators a disputed project, a reported message, and comments that are under review, removed and held. */
export async function seedReports(context: SeedContext): Promise<void> {
  const { app } = context;

  async function addReport(
    username: string,
    daysAgo: number,
    report: CreateReportRequest,
  ): Promise<void> {
    const reporter = await context.getViewer(username);
    await context.runDaysAgo(daysAgo, () =>
      app.get(ReportsService).createReport(reporter, report),
    );
  }

  await addReport('fernloop', 1.2, {
    targetType: 'project',
    targetId: context.getProject('Ember beanie').id,
    reason: 'copyright',
    note: 'The lattice looks like a chart from a paid pattern. It may be a coincidence, but could you check?',
  });

  await insertUser(app.get(Database), {
    username: SPAMMER_USERNAME,
    verified: true,
    createdAt: context.server.clock.now(),
  });
  const spammer = await context.getViewer(SPAMMER_USERNAME);

  const comment = await context.runDaysAgo(0.4, () =>
    app.get(CommentsService).createComment(
      spammer,
      { type: 'project', id: context.getProject('Harbor yoke').id },
      {
        body: '90% OFF pure cashmere, today only!!! Message me for the link',
      },
    ),
  );
  for (const [index, username] of [
    'fernloop',
    'oddskein',
    'purl_jam',
  ].entries()) {
    await addReport(username, 0.3 - index / 10, {
      targetType: 'comment',
      targetId: comment.id,
      reason: 'spam',
    });
  }

  const conversation = await app
    .get(ConversationsService)
    .startConversation(spammer, { username: 'oddskein' });
  const message = await app.get(MessageSender).sendMessage(spammer, {
    conversationId: conversation.id,
    body: 'You won a yarn box! Send your card details to cover the shipping.',
  });
  await addReport('oddskein', 0, {
    targetType: 'message',
    targetId: message.id,
    reason: 'spam',
    note: 'I never entered a giveaway.',
    includeMessages: true,
  });

  const removedComment = await app
    .get(CommentsService)
    .createComment(
      spammer,
      { type: 'project', id: context.getProject('Ember beanie').id },
      { body: 'I sell this pattern for half the price' },
    );
  const reportId = randomUUID();
  await addReport('fernloop', 0, {
    id: reportId,
    targetType: 'comment',
    targetId: removedComment.id,
    reason: 'copyright',
  });
  await app
    .get(ModeratorActionsService)
    .resolveReport(
      await context.getViewer(TEST_USERNAMES.moderator),
      reportId,
      'hide',
    );

  for (const term of ['buy followers', 'free-cashmere.example']) {
    await app.get(FilterTermsService).addTerm(term);
  }
  await app
    .get(CommentsService)
    .createComment(
      spammer,
      { type: 'project', id: context.getProject('Ember beanie').id },
      { body: 'Claim yours at shop.free-cashmere.example/win' },
    );
}
