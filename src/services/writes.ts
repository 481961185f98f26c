import { signOutWrite } from './authEndpoints';
import { purchaseWrite } from './billingEndpoints';
import { messageWrite, threadReadWrite } from './chatWrites';
import { commentWrite, likeWrite } from './engagementEndpoints';
import { followWrite } from './followEndpoints';
import {
  noteCreationWrite,
  noteDeletionWrite,
  noteUpdateWrite,
} from './journalWrites';
import { finishedProjectWrite, stepOpenedWrite } from './kalEndpoints';
import { cheerWrite, milestoneWrite } from './milestoneEndpoints';
import {
  countWrite,
  entryCreationWrite,
  entryDeletionWrite,
  entryUpdateWrite,
} from './notebookWrites';
import {
  activityReadWrite,
  notificationSettingWrite,
} from './notificationEndpoints';
import { withdrawalWrite } from './projectEndpoints';
import { readingWrite } from './readingEndpoints';
import { purchasedYarnWrite } from './shoppingWrites';
import { giftWrite } from './videoEndpoints';
import type { PendingWrite, WriteDefinition } from './writeDefinition';

/** Stored writes name their kind, so renaming one or changing its payload needs a storage migration. */
const WRITE_DEFINITIONS = {
  activityRead: activityReadWrite,
  cheer: cheerWrite,
  comment: commentWrite,
  count: countWrite,
  entryCreation: entryCreationWrite,
  entryDeletion: entryDeletionWrite,
  entryUpdate: entryUpdateWrite,
  finishedProject: finishedProjectWrite,
  follow: followWrite,
  gift: giftWrite,
  like: likeWrite,
  message: messageWrite,
  milestone: milestoneWrite,
  noteCreation: noteCreationWrite,
  noteDeletion: noteDeletionWrite,
  noteUpdate: noteUpdateWrite,
  notificationSetting: notificationSettingWrite,
  purchase: purchaseWrite,
  purchasedYarn: purchasedYarnWrite,
  reading: readingWrite,
  signOut: signOutWrite,
  stepOpened: stepOpenedWrite,
  threadRead: threadReadWrite,
  withdrawal: withdrawalWrite,
};

export type WriteKind = keyof typeof WRITE_DEFINITIONS;

export type WritePayload<Kind extends WriteKind> = Parameters<
  (typeof WRITE_DEFINITIONS)[Kind]['getQueueId']
>[0];

export interface Write<Kind extends WriteKind = WriteKind> extends PendingWrite<
  WritePayload<Kind>
> {
  kind: Kind;
  queueId: string;
}

export function getWriteDefinition(
  kind: WriteKind,
): WriteDefinition<WritePayload<WriteKind>> {
  return WRITE_DEFINITIONS[kind];
}
