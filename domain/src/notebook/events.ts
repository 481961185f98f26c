import type { StashYarn } from '../stash/records.ts';
import type { JournalNote, NotebookEntry } from './records.ts';

export type StashAmount = Pick<StashYarn, 'id' | 'skeins' | 'reservedYards'>;

/** Sent to the owner's own phones. */
export interface NotebookServerEvents {
  'notebook:entry': NotebookEntry;
  'notebook:entry-deleted': { id: string };
  'notebook:note': JournalNote;
  'notebook:note-deleted': { id: string; entryId: string };
  /** An entry set these yarns aside, used them or freed them. */
  'notebook:stash-amounts': StashAmount[];
}
