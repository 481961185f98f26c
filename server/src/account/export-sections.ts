import { not } from 'drizzle-orm';
import { sessions } from '../access/sessions.table.ts';
import { purchases, subscriptions } from '../billing/billing.table.ts';
import { blocks } from '../blocks/blocks.table.ts';
import { messages } from '../chat/messages.table.ts';
import { threadMembers } from '../chat/threads.table.ts';
import { comments, likes } from '../engagement/engagement.table.ts';
import { follows } from '../follows/follows.table.ts';
import { giftSends } from '../gifts/gifts.table.ts';
import { kalDraws } from '../kals/draws.table.ts';
import { kals } from '../kals/kals.table.ts';
import { kalMembers } from '../kals/members.table.ts';
import { milestoneCheers, milestones } from '../kals/milestones.table.ts';
import { kalStepPhotos, kalSteps } from '../kals/steps.table.ts';
import { reports } from '../moderation/moderation.table.ts';
import {
  notebookCounters,
  notebookEntries,
  notebookNotes,
} from '../notebook/notebook.table.ts';
import { notificationOptOuts } from '../notifications/notifications.table.ts';
import { patternFiles } from '../pattern-files/pattern-files.table.ts';
import { platformIdentities } from '../platform-auth/platform-auth.table.ts';
import {
  projectPhotos,
  projects,
  projectYarns,
} from '../projects/projects.table.ts';
import { readings } from '../readings/readings.table.ts';
import { stashYarns } from '../stash/stash.table.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';
import { ledgerEntries } from '../wallet/wallet.table.ts';
import { defineSection, type ExportSection } from './export-query.ts';

// Fields are listed one by one, so that a column added later is not exported by accident.

export const ACCOUNT_SECTION = defineSection(users, 'id', {
  fields: [
    'id',
    'username',
    'bio',
    'email',
    'verified',
    'role',
    'premiumUntil',
    'createdAt',
  ],
  media: { avatarUrl: 'avatarKey' },
});

export const LIST_SECTIONS: Record<string, ExportSection> = {
  projects: defineSection(projects, 'ownerId', {
    fields: [
      'createdAt',
      'id',
      'title',
      'craft',
      'difficulty',
      'needleMm',
      'otherNeedlesMm',
      'category',
      'audience',
      'techniques',
      'size',
      'gauge',
      'heldWeight',
      'finishedOn',
      'status',
      'patternName',
      'patternDesigner',
      'patternUrl',
      'patternNotes',
      'allowsRecolor',
    ],
    children: {
      photos: defineSection(projectPhotos, 'projectId', {
        fields: ['position'],
        media: { url: 'key' },
      }),
      yarns: defineSection(projectYarns, 'projectId', {
        fields: [
          'position',
          'name',
          'weight',
          'colorName',
          'colorHex',
          'fiber',
          'yardsNeeded',
          'heldTogether',
        ],
      }),
    },
  }),
  stash: defineSection(stashYarns, 'ownerId', {
    fields: [
      'createdAt',
      'id',
      'brand',
      'name',
      'weight',
      'colorName',
      'colorHex',
      'colorPattern',
      'extraColorHexes',
      'dyeLot',
      'fiber',
      'yardsPerSkein',
      'gramsPerSkein',
      'skeins',
      'location',
      'price',
      'shop',
      'purchasedOn',
      'notes',
    ],
    media: { photoUrl: 'photoKey' },
  }),
  notebook: defineSection(notebookEntries, 'ownerId', {
    fields: [
      'createdAt',
      'id',
      'title',
      'status',
      'craft',
      'category',
      'audience',
      'techniques',
      'difficulty',
      'needleMm',
      'otherNeedlesMm',
      'heldWeight',
      'patternName',
      'patternDesigner',
      'patternUrl',
      'size',
      'gauge',
      'recipient',
      'startedOn',
      'finishBy',
      'finishedOn',
      'progress',
      'queuePosition',
      'yarns',
      'sourceProjectId',
      'patternFileId',
      'kalId',
      'publishedProjectId',
    ],
    children: {
      counters: defineSection(notebookCounters, 'entryId', {
        fields: [
          'position',
          'id',
          'name',
          'count',
          'unit',
          'goal',
          'drivesProgress',
          'repeatLength',
          'linkedCounterId',
          'reminders',
        ],
      }),
      notes: defineSection(notebookNotes, 'entryId', {
        fields: ['createdAt', 'body'],
        media: { photoUrl: 'photoKey' },
      }),
    },
  }),
  patternFiles: defineSection(patternFiles, 'ownerId', {
    fields: ['createdAt', 'id', 'title', 'kind', 'pageCount', 'deletedAt'],
  }),
  patternMarks: defineSection(readings, 'ownerId', {
    fields: ['documentId', 'entryId', 'content'],
  }),
  videos: defineSection(videos, 'ownerId', {
    fields: ['createdAt', 'id', 'caption', 'durationSec', 'status'],
    media: { url: 'key' },
  }),
  sentGifts: defineSection(giftSends, 'fromId', {
    fields: ['createdAt', 'videoId', 'giftItemId', 'tokens'],
  }),
  receivedGifts: defineSection(giftSends, 'toId', {
    fields: ['createdAt', 'videoId', 'giftItemId', 'tokens'],
  }),
  comments: defineSection(comments, 'authorId', {
    fields: ['createdAt', 'targetType', 'targetId', 'body', 'id', 'replyToId'],
  }),
  likes: defineSection(likes, 'userId', {
    fields: ['targetType', 'targetId', 'createdAt'],
  }),
  hostedKals: defineSection(kals, 'hostId', {
    fields: [
      'createdAt',
      'id',
      'name',
      'description',
      'announcement',
      'craft',
      'projectId',
      'startDate',
      'endDate',
      'timeZone',
      'premiumOnly',
      'mystery',
      'finishByDate',
      'supplies',
    ],
    media: { coverUrl: 'coverKey' },
    children: {
      steps: defineSection(kalSteps, 'kalId', {
        fields: ['date', 'title', 'notes', 'targetPercent'],
        children: {
          photos: defineSection(kalStepPhotos, 'stepId', {
            fields: ['position'],
            media: { url: 'key' },
          }),
        },
      }),
    },
  }),
  kalMemberships: defineSection(kalMembers, 'userId', {
    fields: ['joinedAt', 'kalId', 'progress', 'completedAt'],
  }),
  kalPrizes: defineSection(kalDraws, 'winnerId', {
    fields: ['createdAt', 'kalId', 'prize'],
  }),
  milestones: defineSection(milestones, 'userId', {
    fields: ['createdAt', 'kalId', 'percent', 'note'],
    media: { photoUrl: 'photoKey' },
  }),
  cheers: defineSection(milestoneCheers, 'userId', { fields: ['milestoneId'] }),
  threads: defineSection(threadMembers, 'userId', {
    fields: ['threadId', 'muted'],
  }),
  sentMessages: defineSection(messages, 'senderId', {
    fields: ['createdAt', 'threadId', 'body'],
    media: { photoUrl: 'photoKey' },
    condition: not(messages.deleted),
  }),
  purchases: defineSection(purchases, 'userId', {
    fields: ['createdAt', 'productId', 'transactionId', 'refunded'],
  }),
  subscriptions: defineSection(subscriptions, 'userId', {
    fields: ['expiresAt', 'planId', 'renewalPlanId', 'state'],
  }),
  tokenLedger: defineSection(ledgerEntries, 'userId', {
    fields: ['createdAt', 'amount', 'reason'],
  }),
  follows: defineSection(follows, 'followerId', {
    fields: ['createdAt', 'followedId'],
  }),
  blocks: defineSection(blocks, 'blockerId', {
    fields: ['createdAt', 'blockedId'],
  }),
  reports: defineSection(reports, 'reporterId', {
    fields: ['createdAt', 'reason', 'note'],
  }),
  notificationOptOuts: defineSection(notificationOptOuts, 'userId', {
    fields: ['category'],
  }),
  sessions: defineSection(sessions, 'userId', { fields: ['expiresAt'] }),
  appleIdentities: defineSection(platformIdentities, 'userId', {
    fields: ['subject'],
  }),
};
