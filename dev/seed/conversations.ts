import { minutesInDay } from 'date-fns/constants';
import { MessageSender } from '../../server/src/chat/message-sender.ts';
import { ThreadsService } from '../../server/src/chat/threads.service.ts';
import { ConversationsService } from '../../server/src/conversations/conversations.service.ts';
import type { SeedContext } from './seed-context.ts';

const MINUTES_BETWEEN_MESSAGES = 3;

interface SampleExchange {
  usernames: [string, string];
  daysAgo: number;
  /** Each begins with the sender's index in `usernames`. */
  messages: [0 | 1, string][];
  isUnread?: boolean;
}

const EXCHANGES: SampleExchange[] = [
  {
    usernames: ['oddskein', 'yarnfox'],
    daysAgo: 6,
    messages: [
      [
        0,
        'I lost at yarn chicken with four rounds to go. Any green fingering left over?',
      ],
      [1, 'About 30 yards. It’s yours! I’ll bring it on Thursday.'],
    ],
  },
  {
    usernames: ['yarnfox', 'fernloop'],
    daysAgo: 1,
    messages: [
      [
        0,
        'Your Harbor yoke is gorgeous. Did you go up a needle size for the colorwork?',
      ],
      [1, 'Thank you! Yes, half a millimeter.'],
      [
        1,
        'I also knit the yoke inside out, so the floats have farther to travel.',
      ],
      [0, 'Clever. Swatching tonight.'],
    ],
  },
  {
    usernames: ['purl_jam', 'yarnfox'],
    daysAgo: 0.2,
    messages: [
      [1, 'Would the Ember beanie work in a solid color?'],
      [0, 'Definitely. Take out eight stitches, since it will be stretchier.'],
    ],
  },
  {
    usernames: ['fernloop', 'yarnfox'],
    daysAgo: 0.02,
    messages: [
      [0, 'How did the swatch turn out?'],
      [0, 'Block it before you measure. Mine grew a whole stitch!'],
    ],
    isUnread: true,
  },
];

async function seedExchange(
  context: SeedContext,
  { usernames, daysAgo, messages, isUnread }: SampleExchange,
): Promise<void> {
  const { app } = context;
  const viewers = await Promise.all(
    usernames.map(username => context.getViewer(username)),
  );
  const { id: conversationId } = await context.runDaysAgo(daysAgo, () =>
    app
      .get(ConversationsService)
      .startConversation(viewers[0], { username: usernames[1] }),
  );
  for (const [index, [senderIndex, body]] of messages.entries()) {
    const { sequence } = await context.runDaysAgo(
      daysAgo - (index * MINUTES_BETWEEN_MESSAGES) / minutesInDay,
      () =>
        app
          .get(MessageSender)
          .sendMessage(viewers[senderIndex], { conversationId, body }),
    );
    if (!isUnread) {
      await app
        .get(ThreadsService)
        .markRead(viewers[1 - senderIndex], conversationId, sequence);
    }
  }
}

export async function seedConversations(context: SeedContext): Promise<void> {
  for (const exchange of EXCHANGES) {
    await seedExchange(context, exchange);
  }
}
