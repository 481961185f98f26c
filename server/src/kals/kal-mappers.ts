import { getDayInTimeZone } from '@woolgather/domain/kals/calendar';
import {
  countMembers,
  getKalCounts,
  subtractFromHistogram,
  type ProgressHistogram,
} from '@woolgather/domain/kals/progress';
import type {
  KalDetail,
  KalDraw,
  KalStep,
  KalSummary,
} from '@woolgather/domain/kals/records';
import {
  isDesignWithheld,
  isGalleryOpen,
  isStepReleased,
  withholdClue,
  withholdStepContent,
  withholdTargetProject,
} from '@woolgather/domain/kals/spoilers';
import { getKalStatus } from '@woolgather/domain/kals/status';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary } from '../users/user-mappers.ts';
import type { Coverage } from '../suggestions/coverage.queries.ts';
import type { ProjectsById } from './kal-projects.queries.ts';
import type { KalView } from './kal-views.queries.ts';
import type { StepWithPhotos } from './steps.queries.ts';

export interface MappingContext {
  projects: ProjectsById;
  coverage: Coverage;
  mediaUrls: MediaUrls;
  now: Date;
}

export type StepReader =
  | { role: 'outsider' | 'member' }
  | { role: 'host'; histogram: ProgressHistogram };

type HostedKal = Pick<KalView, 'kal' | 'host'>;

type SharedKalFields = Omit<
  KalSummary,
  | 'projectId'
  | 'project'
  | 'coveredByStash'
  | 'coveredWithReserved'
  | 'thumbUrl'
  | 'membership'
  | keyof ReturnType<typeof getKalCounts>
> & { thumbUrl?: string };

export function getVisibleHistogram(
  view: Pick<KalView, 'kal' | 'invisibleProgress'>,
): ProgressHistogram {
  return subtractFromHistogram(
    view.kal.progressHistogram,
    view.invisibleProgress,
  );
}

/** The fields that are the same for every viewer. */
export function toSharedKalFields(
  { kal, host }: HostedKal,
  mediaUrls: MediaUrls,
  now: Date,
): SharedKalFields {
  const status = getKalStatus(kal, now);
  return {
    id: kal.id,
    name: kal.name,
    description: kal.description,
    craft: kal.craft,
    hostId: kal.hostId,
    host: host && toUserSummary(host, mediaUrls),
    coverUrl: mediaUrls.getOptionalUrl(kal.coverKey),
    ...(kal.coverKey && { thumbUrl: mediaUrls.getThumbnailUrl(kal.coverKey) }),
    startDate: kal.startDate,
    endDate:
      status === 'closed'
        ? getDayInTimeZone(subMilliseconds(kal.endsAt, 1), kal.timeZone)
        : kal.endDate,
    finishByDate: kal.finishByDate,
    timeZone: kal.timeZone,
    today: getDayInTimeZone(now, kal.timeZone),
    status,
    premiumOnly: kal.premiumOnly,
    mystery: kal.mystery,
    hidden: kal.hidden,
    createdAt: kal.createdAt.toISOString(),
  };
}

export function toAnnouncement({
  kal,
  host,
}: HostedKal): KalDetail['announcement'] {
  return host && kal.announcement && kal.announcedAt
    ? { body: kal.announcement, pinnedAt: kal.announcedAt.toISOString() }
    : null;
}

export function toSteps(
  kal: Pick<KalSummary, 'mystery' | 'today'>,
  rows: StepWithPhotos[],
  reader: StepReader,
  mediaUrls: MediaUrls,
): KalStep[] {
  return rows.map((row, index) => {
    const step: KalStep = {
      id: row.id,
      title: row.title,
      date: row.date,
      targetPercent: row.targetPercent,
      locked: false,
      notes: row.notes,
      photos: row.photoKeys.map(key => ({
        url: mediaUrls.getUrl(key),
        thumbUrl: mediaUrls.getThumbnailUrl(key),
      })),
      patternFileId: row.patternFileId,
      correctedAt: row.correctedAt?.toISOString() ?? null,
      hidden: row.hidden,
      reachedCount: null,
    };
    if (reader.role === 'host') {
      return {
        ...step,
        reachedCount: countMembers(reader.histogram, step.targetPercent),
      };
    }
    if (step.hidden || !isStepReleased(kal, step)) {
      return withholdClue(step, index);
    }
    return reader.role === 'member' ? step : withholdStepContent(step);
  });
}

export function toKalSummary(
  view: KalView,
  { projects, coverage, mediaUrls, now }: MappingContext,
): KalSummary {
  const { kal, member, threadMember } = view;
  const sharedFields = toSharedKalFields(view, mediaUrls, now);
  const project = projects.get(kal.projectId) ?? null;
  const summary = {
    thumbUrl:
      project && isGalleryOpen(sharedFields) ? project.cover.thumbUrl : null,
    ...sharedFields,
    ...getKalCounts(getVisibleHistogram(view)),
    projectId: project?.id ?? null,
    project,
    coveredByStash:
      !member && project !== null && coverage.byFreeYarn.includes(project.id),
    coveredWithReserved:
      !member &&
      project !== null &&
      coverage.withReservedYarn.includes(project.id),
    membership: member && {
      progress: member.progress,
      completedAt: member.completedAt?.toISOString() ?? null,
      finishedProjectId: member.finishedProjectId,
      showsSpoilers: member.showsSpoilers,
      archived: member.archived,
      muted: threadMember?.muted ?? false,
      unreadCount: view.unreadCount,
      lastReadSequence: threadMember?.lastReadSequence ?? 0,
      lastSequence: view.lastSequence,
    },
  };
  return isDesignWithheld(kal, member)
    ? withholdTargetProject(summary)
    : summary;
}

export function toKalDetail(
  view: KalView,
  { steps, draws }: { steps: StepWithPhotos[]; draws: KalDraw[] },
  context: MappingContext,
): KalDetail {
  const { kal, member } = view;
  const summary = toKalSummary(view, context);
  const reader: StepReader =
    member?.userId === kal.hostId
      ? { role: 'host', histogram: getVisibleHistogram(view) }
      : { role: member ? 'member' : 'outsider' };
  return {
    ...summary,
    removed: view.removed,
    supplies: kal.supplies,
    announcement: member && toAnnouncement(view),
    steps: toSteps(summary, steps, reader, context.mediaUrls),
    draws,
  };
}
