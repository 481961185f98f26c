/** An open entry sets its yarn aside. */
export const OPEN_STATUSES = ['active', 'paused', 'queued'] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];

/** In the order that the notebook lists them. */
export const ENTRY_STATUSES = [
  ...OPEN_STATUSES,
  'finished',
  'frogged',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export function isOpen({ status }: { status: EntryStatus }): boolean {
  return status !== 'finished' && status !== 'frogged';
}
