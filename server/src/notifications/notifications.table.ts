import type {
  NotificationCategory,
  NotificationKind,
} from '@woolgather/domain/notifications/kinds';
import { isNotNull, not } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { messages } from '../chat/messages.table.ts';
import { defineTimestamp } from '../core/database/columns.ts';
import { comments } from '../engagement/engagement.table.ts';
import { giftSends } from '../gifts/gifts.table.ts';
import { kalDraws } from '../kals/draws.table.ts';
import { kals } from '../kals/kals.table.ts';
import { milestones } from '../kals/milestones.table.ts';
import { kalSteps } from '../kals/steps.table.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';

export interface NotificationText {
  /** Names the project, video or KAL. */
  title: string;
  body: string;
  path: string;
}

function defineReference(target: AnyPgColumn) {
  return uuid().references(() => target, { onDelete: 'cascade' });
}

/** A row holds references, not their text, so what is later edited, hidden or deleted never lingers here. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: defineReference(users.id).notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    /** The kind and its subject's id. Events with the same key share a row. */
    eventKey: text().notNull(),
    /** Hashes of the latest `occurrenceId`s, by which a repeat is recognized. */
    occurrenceHashes: integer().array().notNull().default([]),
    /** Null for a kind whose actors are read from their own table. */
    actorId: defineReference(users.id),
    projectId: defineReference(projects.id),
    videoId: defineReference(videos.id),
    giftSendId: defineReference(giftSends.id),
    commentId: defineReference(comments.id),
    kalId: defineReference(kals.id),
    stepId: defineReference(kalSteps.id),
    milestoneId: defineReference(milestones.id),
    messageId: defineReference(messages.id),
    drawId: defineReference(kalDraws.id),
    /** Only for a notice about something that the recipient may no longer see. */
    text: jsonb().$type<NotificationText>(),
    read: boolean().notNull().default(false),
    /** The recipient has seen the row's actors up to this time. */
    readThrough: defineTimestamp(),
    /** The recipient's phones were told that the row's unread events were undone. */
    retracted: boolean().notNull().default(false),
    /** Whether the recipient had Premium at the time. Other rows wait for a digest. */
    priority: boolean().notNull(),
    /** Null once the push has been sent or dropped. */
    pushDueAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('notifications_event_index').on(
      table.eventKey,
      table.recipientId,
    ),
    index('notifications_recipient_index').on(
      table.recipientId,
      table.createdAt,
      table.id,
    ),
    index('notifications_unread_index')
      .on(table.recipientId, table.createdAt)
      .where(not(table.read)),
    index('notifications_due_index')
      .on(table.priority, table.pushDueAt)
      .where(isNotNull(table.pushDueAt)),
    index('notifications_created_index').on(table.createdAt),
    ...Object.entries({
      actor: table.actorId,
      project: table.projectId,
      video: table.videoId,
      gift_send: table.giftSendId,
      comment: table.commentId,
      kal: table.kalId,
      step: table.stepId,
      milestone: table.milestoneId,
      message: table.messageId,
      draw: table.drawId,
    }).map(([name, column]) =>
      index(`notifications_${name}_index`).on(column).where(isNotNull(column)),
    ),
  ],
);

export const notificationOptOuts = pgTable(
  'notification_opt_outs',
  {
    userId: defineReference(users.id).notNull(),
    category: text().$type<NotificationCategory>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.category] })],
);
