import { getDayInTimeZone } from '@woolgather/domain/kals/calendar';
import {
  COMPLETE_PERCENT,
  countMembers,
  getAverageProgress,
  subtractFromHistogram,
  type ProgressHistogram,
} from '@woolgather/domain/kals/progress';
import type { KalDetail, KalSummary } from '@woolgather/domain/kals/records';
import {
  isGalleryOpen,
  isStepReleased,
} from '@woolgather/domain/kals/spoilers';
import { getKalStatus } from '@woolgather/domain/kals/status';
import type { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary } from '../users/user-mappers.ts';
import type { ProjectsById } from './kal-projects.queries.ts';
import type { KalView } from './kal-views.queries.ts';
import type { KalStepRow } from './steps.table.ts';

export interface MappingContext {
  projects: ProjectsById;
  coveredProjectIds: string[];
  mediaUrls: MediaUrls;
  now: Date;
}

function getVisibleHistogram(view: KalView): ProgressHistogram {
  return subtractFromHistogram(
    view.kal.progressHistogram,
    view.invisibleProgress,
  );
}

export function toKalSummary(
  view: KalView,
  { projects, coveredProjectIds, mediaUrls, now }: MappingContext,
): KalSummary {
  const { kal, host, member } = view;
  const histogram = getVisibleHistogram(view);
  const status = getKalStatus(kal, now);
  const project = projects.get(kal.projectId) ?? null;
  const projectThumbUrl =
    project && isGalleryOpen({ ...kal, status })
      ? project.cover.thumbUrl
      : null;
  return {
    id: kal.id,
    name: kal.name,
    description: kal.description,
    craft: kal.craft,
    hostId: kal.hostId,
    host: host && toUserSummary(host, mediaUrls),
    projectId: project?.id ?? null,
    project,
    coveredByStash:
      !member && project !== null && coveredProjectIds.includes(project.id),
    coverUrl: mediaUrls.getOptionalUrl(kal.coverKey),
    thumbUrl: kal.coverKey
      ? mediaUrls.getThumbnailUrl(kal.coverKey)
      : projectThumbUrl,
    startDate: kal.startDate,
    endDate: kal.endDate,
    timeZone: kal.timeZone,
    today: getDayInTimeZone(now, kal.timeZone),
    status,
    premiumOnly: kal.premiumOnly,
    mystery: kal.mystery,
    hidden: kal.hidden,
    memberCount: countMembers(histogram),
    finisherCount: countMembers(histogram, COMPLETE_PERCENT),
    groupProgress: getAverageProgress(histogram),
    membership: member && {
      progress: member.progress,
      completedAt: member.completedAt?.toISOString() ?? null,
      finishedProjectId: member.finishedProjectId,
      showsSpoilers: member.showsSpoilers,
      muted: view.muted,
      unreadCount: view.unreadCount,
    },
    createdAt: kal.createdAt.toISOString(),
  };
}

export function toKalDetail(
  view: KalView,
  steps: KalStepRow[],
  context: MappingContext,
): KalDetail {
  const { kal, host, member } = view;
  const summary = toKalSummary(view, context);
  const histogram = getVisibleHistogram(view);
  const isHost = member?.userId === kal.hostId;
  const canReadNotes = (step: KalStepRow) =>
    isHost || (member !== null && isStepReleased(summary, step));
  return {
    ...summary,
    removed: view.removed,
    announcement:
      member && host && kal.announcement && kal.announcedAt
        ? { body: kal.announcement, pinnedAt: kal.announcedAt.toISOString() }
        : null,
    steps: steps.map(step => ({
      id: step.id,
      title: step.title,
      date: step.date,
      targetPercent: step.targetPercent,
      notes: canReadNotes(step) ? step.notes : null,
      reachedCount: isHost ? countMembers(histogram, step.targetPercent) : null,
    })),
  };
}
