export const THREAD_KINDS = ['conversation', 'kal'] as const;
export type ThreadKind = (typeof THREAD_KINDS)[number];

/** A thread has the id of the conversation or KAL that owns it. */
export interface ThreadReference {
  kind: ThreadKind;
  id: string;
}

export const MAX_MESSAGE_LENGTH = 2000;

/** Counting stops here, so that its cost does not grow with the thread. Badges show "99+". */
export const MAX_UNREAD_COUNT = 100;
