import type { Milestone } from './records.ts';

export interface MilestoneKey {
  kalId: string;
  milestoneId: string;
}

/** The payload of each socket event that the members of a KAL receive. */
export interface KalServerEvents {
  'kal:closed': { kalId: string };
  /** Its details, steps, members or gallery changed. */
  'kal:updated': { kalId: string };
  /** Sent only to the user who left or was removed. */
  'kal:left': { kalId: string };
  'milestone:new': Milestone;
  'milestone:deleted': MilestoneKey;
  'milestone:cheer': MilestoneKey & { userId: string; cheered: boolean };
}
