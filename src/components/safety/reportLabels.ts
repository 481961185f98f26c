import type {
  ReportReason,
  ReportTargetType,
} from '@woolgather/domain/moderation/reports';

export const REPORT_TITLES: Record<ReportTargetType, string> = {
  user: 'Report member',
  project: 'Report project',
  video: 'Report video',
  comment: 'Report comment',
  message: 'Report message',
  kal: 'Report KAL',
  milestone: 'Report milestone',
  step: 'Report clue or step',
  ad: 'Report ad',
  bio: 'Report bio',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or scam',
  harassment: 'Harassment or hate',
  nudity: 'Nudity or sexual content',
  copyright: 'Copied pattern or photo',
  other: 'Something else',
};
