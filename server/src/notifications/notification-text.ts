import type { NotificationKind } from '@woolgather/domain/notifications/kinds';
import type { PushContent } from '@woolgather/domain/notifications/push';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { findCatalogItem } from '../gifts/gift-catalog.ts';
import { MAX_COUNTED_ACTORS, type ActorGroup } from './actor-groups.ts';
import type { NotificationRow } from './notifications.queries.ts';
import type { NotificationText } from './notifications.table.ts';

// Push services limit a payload to 4 kB.
const MAX_EXCERPT_CODE_POINTS = 160;
const MAX_DIGEST_LINES = 3;

const SUBPATHS: Partial<Record<NotificationKind, string>> = {
  clue: '/schedule',
  clue_corrected: '/schedule',
  mention: '/chat',
  reply: '/chat',
  finisher: '/finished',
  prize: '/finished',
  kal_ended: '/finished',
};

export function createExcerpt(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  const ellipsis = codePoints.length > MAX_EXCERPT_CODE_POINTS ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_CODE_POINTS).join('') + ellipsis;
}

function describeActors({ latest, count }: ActorGroup): string {
  if (count === 1) {
    return latest.username;
  }
  const suffix = count === MAX_COUNTED_ACTORS ? '+' : '';
  return `${latest.username} and ${count - 1}${suffix} ${count === 2 ? 'other' : 'others'}`;
}

/** `body` is null for a message about a clue, and empty for a photo alone. */
function describeMessage(body: string | null): string {
  if (body === null) {
    return ' in a message about a clue';
  }
  return body ? `: ${body}` : ' with a photo';
}

function describeEvent(row: NotificationRow): string {
  const actorName = row.actorGroup
    ? describeActors(row.actorGroup)
    : row.actor?.username;
  switch (row.kind) {
    case 'like':
      return row.video
        ? `${actorName} liked your video`
        : `${actorName} liked your project`;
    case 'comment':
      return `${actorName} commented: ${row.commentBody}`;
    case 'gift':
      return `${actorName} sent you a gift: ${findCatalogItem(row.giftItemId ?? '')?.name}`;
    case 'cheer':
      return `${actorName} cheered your ${row.milestonePercent}% milestone`;
    case 'announcement':
      return `${actorName} announced: ${row.kal?.announcement}`;
    case 'clue':
      return row.kal?.mystery
        ? `A new clue is out: ${row.stepTitle}`
        : `On the schedule: ${row.stepTitle}`;
    case 'clue_corrected':
      return `The host corrected “${row.stepTitle}”. Your place in it is kept.`;
    case 'mention':
      return `${actorName} mentioned you${describeMessage(row.commentBody ?? row.messageBody)}`;
    case 'reply':
      return `${actorName} replied to you${describeMessage(row.commentBody ?? row.messageBody)}`;
    case 'prize':
      return row.draw?.winnerId === row.recipientId
        ? `You won the prize draw: ${row.draw.prize}`
        : `A winner was drawn for: ${row.draw?.prize}`;
    case 'finisher':
      return `${actorName} finished!`;
    case 'kal_started':
      return 'Your KAL has started. Time for the first stitch!';
    case 'kal_ended':
      return 'Your KAL has ended. See what everyone made.';
    case 'kal_host':
      return 'You’re now the host of this KAL';
    case 'kal_ending':
      return `Your KAL closes after ${format(parseISO(row.kal!.endDate), 'MMMM d')}. Extend it if makers need more time.`;
    case 'kal_paused':
      return `${row.hostName}, whom you blocked, now hosts this KAL. Your place and progress return if you unblock them.`;
    default:
      throw new Error(`Notification ${row.id} of kind ${row.kind} has no text`);
  }
}

export function describeNotification(row: NotificationRow): NotificationText {
  if (row.text) {
    return row.text;
  }
  const body = createExcerpt(describeEvent(row));
  const subpath = row.commentBody ? '/comments' : (SUBPATHS[row.kind] ?? '');
  if (row.kal) {
    return {
      title: row.kal.name,
      body,
      path:
        row.kind === 'kal_paused'
          ? 'settings/blocked'
          : `kals/${row.kal.id}${subpath}`,
    };
  }
  if (row.project) {
    return {
      title: row.project.title,
      body,
      path: `projects/${row.project.id}${subpath}`,
    };
  }
  if (row.video) {
    return {
      title:
        createExcerpt(row.video.caption) ||
        (['mention', 'reply'].includes(row.kind) ? 'A video' : 'Your video'),
      body,
      path: `videos/${row.video.id}${subpath}`,
    };
  }
  throw new Error(`Notification ${row.id} has no subject`);
}

/** A grouped row is used again, with a later time, when another member joins it. */
function getEventId({ id, createdAt }: NotificationRow): string {
  return `${id}:${createdAt.getTime()}`;
}

export function createSinglePush(
  row: NotificationRow,
  priority: PushContent['priority'],
): PushContent {
  const { title, body, path } = describeNotification(row);
  return {
    title,
    body,
    priority,
    data: { kind: row.kind, path, eventId: getEventId(row) },
  };
}

/** `rows` are one recipient's, newest first. */
export function createDigestPush(rows: NotificationRow[]): PushContent {
  if (rows.length === 1) {
    return createSinglePush(rows[0], 'normal');
  }
  return {
    title: `${rows.length} updates for you`,
    body: rows
      .slice(0, MAX_DIGEST_LINES)
      .map(describeNotification)
      .map(({ title, body }) => createExcerpt(`${title} · ${body}`))
      .join('\n'),
    priority: 'normal',
    data: { kind: 'digest', path: 'activity', eventId: getEventId(rows[0]) },
  };
}
