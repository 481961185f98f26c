import type { NotificationKind } from '@woolgather/domain/notifications/kinds';
import type { PushContent } from '@woolgather/domain/notifications/push';
import { findCatalogItem } from '../gifts/gift-catalog.ts';
import type { NotificationRow } from './notifications.queries.ts';

// Push services limit a payload to 4 kB.
const MAX_EXCERPT_CODE_POINTS = 160;
const MAX_DIGEST_LINES = 3;

const SUBPATHS: Partial<Record<NotificationKind, string>> = {
  comment: '/comments',
  clue: '/schedule',
  finisher: '/finished',
  kal_ended: '/finished',
};

interface NotificationText {
  /** Names the project, video or KAL. */
  title: string;
  body: string;
  path: string;
}

export function createExcerpt(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  const ellipsis = codePoints.length > MAX_EXCERPT_CODE_POINTS ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_CODE_POINTS).join('') + ellipsis;
}

function describeEvent(row: NotificationRow): string {
  const actorName = row.actor?.username;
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
    case 'finisher':
      return `${actorName} finished!`;
    case 'kal_started':
      return 'Your KAL has started. Time to cast on!';
    case 'kal_ended':
      return 'Your KAL has ended. See what everyone made.';
    case 'kal_host':
      return 'You’re now the host of this KAL';
  }
}

export function describeNotification(row: NotificationRow): NotificationText {
  const body = createExcerpt(describeEvent(row));
  const subpath = SUBPATHS[row.kind] ?? '';
  if (row.kal) {
    return {
      title: row.kal.name,
      body,
      path: `kals/${row.kal.id}${subpath}`,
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
      title: createExcerpt(row.video.caption) || 'Your video',
      body,
      path: `videos/${row.video.id}${subpath}`,
    };
  }
  throw new Error(`Notification ${row.id} has no subject`);
}

export function createSinglePush(
  row: NotificationRow,
  priority: PushContent['priority'],
): PushContent {
  const { title, body, path } = describeNotification(row);
  return { title, body, priority, data: { kind: row.kind, path } };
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
    data: { kind: 'digest', path: 'activity' },
  };
}
