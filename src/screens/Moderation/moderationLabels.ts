import type { ModerationAction } from '@woolgather/domain/moderation/actions';
import type { ReportTargetType } from '@woolgather/domain/moderation/reports';

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  user: 'Member',
  project: 'Project',
  video: 'Video',
  comment: 'Comment',
  message: 'Message',
  kal: 'KAL',
  milestone: 'Milestone',
  step: 'Clue or step',
  ad: 'Ad',
  bio: 'Bio',
};

export const ACTION_LABELS: Record<ModerationAction, string> = {
  dismiss: 'Reports dismissed',
  hide: 'Content hidden',
  suspend: 'Member suspended',
  feature: 'Project featured',
  unfeature: 'Project no longer featured',
};
