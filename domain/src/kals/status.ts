export const KAL_STATUSES = ['upcoming', 'active', 'closed'] as const;
export type KalStatus = (typeof KAL_STATUSES)[number];
export const KAL_STATUS_LABELS: Record<KalStatus, string> = {
  upcoming: 'Upcoming',
  active: 'Active',
  closed: 'Closed',
};

export interface KalPeriod {
  startsAt: Date;
  /** Exclusive. Closing a KAL early moves it to that instant, which may precede `startsAt`. */
  endsAt: Date;
}

export function getKalStatus(period: KalPeriod, now: Date): KalStatus {
  if (now >= period.endsAt) {
    return 'closed';
  }
  return now >= period.startsAt ? 'active' : 'upcoming';
}

export type ReadOnlyReason = 'closed' | 'under_review' | 'premium_lapsed';

/** Returns why a member of the KAL may only read it, or null if they may write. */
export function getReadOnlyReason(
  kal: { status: KalStatus; premiumOnly: boolean; hidden: boolean },
  viewer: { premium: boolean },
): ReadOnlyReason | null {
  if (kal.status === 'closed') {
    return 'closed';
  }
  if (kal.hidden) {
    return 'under_review';
  }
  return kal.premiumOnly && !viewer.premium ? 'premium_lapsed' : null;
}
