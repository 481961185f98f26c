import type { ThreadReference } from '@woolgather/domain/chat/threads';
import type { CurrentUser } from '@woolgather/domain/users/records';
import type { FileStore } from '../../device/files';
import { getMessageQueueId } from '../../services/chatWrites';
import type { Write } from '../../services/writes';
import type { Draft } from '../draftsSlice';
import { getDraftValues } from '../draftValues';
import { migrateCounters } from './migrateCounters';
import { migratePatternCopies } from './migratePatternCopies';

/** One account's slices by name, as an earlier version stored them. */
export type StoredSlices = Record<string, Record<string, unknown> | undefined>;

export interface StoredAccount {
  userId: string;
  slices: StoredSlices;
  files: FileStore;
}

interface Migration {
  /** The fields that the session's user gains. */
  userDefaults: Partial<CurrentUser>;
  /** Each edits `slices` in place. An interrupted migration runs again, so an edit of `files` must be repeatable. */
  accountSteps: ((account: StoredAccount) => void | Promise<void>)[];
}

interface Version1Message {
  id: string;
  thread: ThreadReference;
  body: string;
  status: 'sending' | 'failed';
  createdAt: string;
  errorMessage?: string;
}

function convertMessage({
  thread,
  body,
  errorMessage,
  ...fields
}: Version1Message): Write<'message'> {
  return {
    ...fields,
    kind: 'message',
    queueId: getMessageQueueId(thread.id),
    payload: { thread, body },
    failure: errorMessage
      ? { status: 400, code: 'refused', message: errorMessage }
      : undefined,
  };
}

function migrateOutbox({ slices }: StoredAccount): void {
  const { messages = [], draftsByThreadId = {} } = slices.outbox ?? {};
  slices.outbox = {
    writes: (messages as Version1Message[]).map(convertMessage),
  };
  slices.composers = { textsById: draftsByThreadId };
}

function moveMembership({ slices }: StoredAccount): void {
  const { membership = null, ...savedPatterns } = slices.savedPatterns ?? {};
  slices.billing = { membership };
  slices.savedPatterns = savedPatterns;
}

/** Version 1 did not record what an edit changed. Each filled field counts as changed, so an empty one erases nothing. */
function addDraftOriginals({ slices }: StoredAccount): void {
  const drafts = Object.values(slices.drafts?.byId ?? {}) as Draft[];
  for (const draft of drafts.filter(({ stage }) => stage !== 'new')) {
    draft.original = getDraftValues(draft);
    draft.sentFields = Object.entries(draft.original)
      .filter(([, value]) => value)
      .map(([name]) => name);
  }
}

type Version1UserField =
  | 'id'
  | 'username'
  | 'avatarUrl'
  | 'bio'
  | 'verified'
  | 'createdAt'
  | 'role'
  | 'suspended'
  | 'premiumUntil'
  | 'premium'
  | 'email'
  | 'hasPassword';

const VERSION_2_USER_DEFAULTS: Omit<CurrentUser, Version1UserField> = {
  bioHidden: false,
};

/** The first converts version 1 to version 2. A release that changes anything stored, a record's shape included, appends one. */
export const MIGRATIONS: Migration[] = [
  {
    userDefaults: VERSION_2_USER_DEFAULTS,
    accountSteps: [
      migrateOutbox,
      migrateCounters,
      moveMembership,
      addDraftOriginals,
      migratePatternCopies,
    ],
  },
];
