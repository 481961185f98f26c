import type {
  LedgerEntry,
  Membership,
  Purchase,
  Wallet,
} from '@woolgather/domain/billing/records';
import type {
  Conversation,
  Message,
  MessageQuote,
  UnreadCount,
} from '@woolgather/domain/chat/records';
import type { Comment } from '@woolgather/domain/engagement/records';
import type {
  KalDetail,
  KalDraw,
  KalFinisher,
  KalMember,
  KalSummary,
  Milestone,
} from '@woolgather/domain/kals/records';
import type { FilterTerm } from '@woolgather/domain/moderation/filter-terms';
import type {
  ModerationLogEntry,
  ReportGroup,
} from '@woolgather/domain/moderation/records';
import { compareEntries } from '@woolgather/domain/notebook/order';
import type {
  EntryCounts,
  JournalNote,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import type {
  NotificationRecord,
  NotificationSettings,
  UnreadActivity,
} from '@woolgather/domain/notifications/records';
import type {
  LibraryUsage,
  PatternFile,
} from '@woolgather/domain/pattern-files/records';
import type {
  Project,
  ProjectSummary,
} from '@woolgather/domain/projects/records';
import type { Reading } from '@woolgather/domain/readings/records';
import type { PatternStatus } from '@woolgather/domain/saved-patterns/records';
import type { RelatedProjects } from '@woolgather/domain/search/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type {
  Block,
  CurrentUser,
  UserProfile,
  UserSummary,
} from '@woolgather/domain/users/records';
import type { Video } from '@woolgather/domain/videos/records';

/** The record of each kind. A field that only some copies have is optional. */
export interface Records {
  block: Block;
  comment: Comment;
  conversation: Conversation;
  entryCounts: EntryCounts;
  journalNote: JournalNote;
  filterTerm: FilterTerm;
  kal: KalSummary & Partial<KalDetail>;
  kalDraw: KalDraw;
  kalFinisher: KalFinisher;
  kalMember: KalMember;
  ledgerEntry: LedgerEntry;
  libraryUsage: LibraryUsage;
  membership: Membership;
  message: Message;
  messageQuote: MessageQuote;
  /** A new one has `hasPhoto`, by which it joins the lists of photos. */
  milestone: Milestone & { hasPhoto?: boolean };
  moderationAction: ModerationLogEntry;
  notebookEntry: NotebookEntry;
  notification: NotificationRecord;
  notificationSettings: NotificationSettings;
  patternFile: PatternFile;
  patternStatus: PatternStatus;
  project: ProjectSummary & Partial<Project>;
  purchase: Purchase;
  reading: Reading;
  relatedProjects: RelatedProjects;
  reportGroup: ReportGroup;
  stashYarn: StashYarn;
  suggestion: Suggestion;
  unreadConversations: UnreadCount;
  unreadNotifications: UnreadActivity;
  user: UserSummary & Partial<UserProfile & CurrentUser>;
  video: Video;
  wallet: Wallet;
}

export type RecordKind = keyof Records;

export interface KindDefinition<Value> {
  /** Defaults to the field `id`. */
  getId?(record: Value): string;
  /** The author, and any other record whose removal removes this one. */
  listOwnerIds?(record: Value): (string | null | undefined)[];
  /** The fields that hold a record, or an array of records, of another kind. */
  nestedKinds?: { [Field in keyof Value]?: RecordKind };
  /** The order of every list of this kind. Without it a new record goes first. */
  compare?(first: Value, second: Value): number;
  /** The fields of `copy` that `source` must not overwrite, because they mean something else there. */
  listUnsharedFields?(copy: Value, source: Value): string[];
}

/** The id of a record that each account has one of. */
export const SINGLETON_ID = 'singleton';

const SINGLETON = { getId: () => SINGLETON_ID };

function removeExtension(url: string | null): string | undefined {
  return url?.replace(/\.\w+$/, '');
}

/** Breaks a tie as the server does: by id, descending. */
function compareIds(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

function compareNewestFirst(
  first: { id: string; createdAt: string },
  second: { id: string; createdAt: string },
): number {
  return (
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    compareIds(first.id, second.id)
  );
}

const RECORD_KINDS: { [Kind in RecordKind]: KindDefinition<Records[Kind]> } = {
  block: {},
  comment: {
    listOwnerIds: comment => [comment.authorId],
    nestedKinds: { author: 'user', replyTo: 'comment' },
    compare: compareNewestFirst,
  },
  conversation: {
    listOwnerIds: conversation => [conversation.peer.id],
    nestedKinds: { peer: 'user' },
    compare: (first, second) =>
      Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  },
  entryCounts: SINGLETON,
  journalNote: { compare: compareNewestFirst },
  filterTerm: {},
  kal: {
    listOwnerIds: kal => [kal.hostId],
    nestedKinds: { host: 'user', project: 'project', draws: 'kalDraw' },
  },
  kalDraw: { nestedKinds: { winner: 'user' } },
  kalFinisher: {
    // `id` is the user's, and so the same in every KAL.
    getId: finisher => `${finisher.id}:${finisher.completedAt}`,
    listOwnerIds: finisher => [finisher.id],
    nestedKinds: { user: 'user', project: 'project' },
    compare: (first, second) =>
      Date.parse(first.completedAt) - Date.parse(second.completedAt),
  },
  kalMember: {
    getId: member => `${member.kalId}:${member.userId}`,
    listOwnerIds: member => [member.userId],
    nestedKinds: { user: 'user' },
    compare: (first, second) =>
      second.progress - first.progress ||
      compareIds(first.userId, second.userId),
  },
  ledgerEntry: {},
  libraryUsage: SINGLETON,
  membership: SINGLETON,
  message: {
    listOwnerIds: message => [message.senderId],
    nestedKinds: { sender: 'user', replyTo: 'messageQuote' },
    compare: (first, second) => second.sequence - first.sequence,
  },
  messageQuote: {
    listOwnerIds: quote => [quote.sender.id],
    nestedKinds: { sender: 'user' },
  },
  milestone: {
    listOwnerIds: milestone => [milestone.userId],
    compare: compareNewestFirst,
    nestedKinds: { user: 'user' },
  },
  moderationAction: {},
  notebookEntry: {
    nestedKinds: { sourceProject: 'project' },
    compare: compareEntries,
    listUnsharedFields: (copy, source) =>
      source.revision < copy.revision ? Object.keys(copy) : [],
  },
  notification: {
    listOwnerIds: notification => [notification.actor?.id],
    nestedKinds: { actor: 'user' },
  },
  notificationSettings: SINGLETON,
  patternFile: {},
  patternStatus: { getId: status => `status:${status.projectId}` },
  project: {
    listOwnerIds: project => [project.ownerId],
    nestedKinds: { owner: 'user' },
    // A list item counts every comment, and the full project only those that the viewer sees.
    listUnsharedFields: (copy, source) =>
      copy.photos && !source.photos ? ['commentCount'] : [],
  },
  purchase: {},
  reading: { getId: reading => `${reading.documentId}:${reading.entryId}` },
  relatedProjects: {
    nestedKinds: { byMaker: 'project', similar: 'project' },
    // It has no id, so no two are copies of each other.
    listUnsharedFields: copy => Object.keys(copy),
  },
  reportGroup: {},
  stashYarn: {
    // A reply can arrive after the event of a later change.
    listUnsharedFields: (copy, source) =>
      source.updatedAt < copy.updatedAt ? Object.keys(copy) : [],
  },
  suggestion: {
    getId: suggestion => suggestion.project.id,
    listOwnerIds: suggestion => [suggestion.project.ownerId],
    nestedKinds: { project: 'project' },
    // Its own fields depend on the mode that was asked for.
    listUnsharedFields: copy => Object.keys(copy),
  },
  unreadConversations: SINGLETON,
  unreadNotifications: SINGLETON,
  user: {
    // A summary has the thumbnail of the photo that a profile has in full.
    listUnsharedFields: (copy, source) =>
      removeExtension(copy.avatarUrl) === removeExtension(source.avatarUrl)
        ? ['avatarUrl']
        : [],
  },
  video: {
    listOwnerIds: video => [video.ownerId],
    nestedKinds: { owner: 'user' },
  },
  wallet: SINGLETON,
};

/** A record of any kind, as the cache's generic code sees it. */
export type AnyRecord = Record<string, unknown>;

export function getKindDefinition(kind: RecordKind): KindDefinition<AnyRecord> {
  return RECORD_KINDS[kind] as KindDefinition<AnyRecord>;
}

export function getRecordId(kind: RecordKind, record: object): string {
  const value = record as AnyRecord;
  return getKindDefinition(kind).getId?.(value) ?? (value.id as string);
}
