export const ENGAGEMENT_TARGET_TYPES = ['project', 'video'] as const;
export type EngagementTargetType = (typeof ENGAGEMENT_TARGET_TYPES)[number];

/** A record that can be liked and commented on. */
export interface EngagementTarget {
  type: EngagementTargetType;
  id: string;
}
