import { countMembers, type ProgressHistogram } from './progress.ts';
import type {
  KalDetail,
  KalDraw,
  KalMembership,
  KalStep,
  KalSummary,
  Milestone,
} from './records.ts';
import { compareSteps } from './schedule.ts';

export interface MilestoneKey {
  kalId: string;
  milestoneId: string;
}

/** A change to a KAL, as the receiver may see it. Its values are absolute, so applying it twice is safe. */
export interface KalUpdate {
  kalId: string;
  changes?: Partial<Omit<KalDetail, 'membership' | 'steps' | 'draws'>>;
  /** The receiver's own. */
  membership?: Partial<KalMembership>;
  /** Added or changed. */
  steps?: KalStep[];
  deletedStepId?: string;
  draw?: KalDraw;
  /** The host removed this member, whose milestones leave the timeline. */
  removedUserId?: string;
  /** Only for the host, who sees how many have reached each step. */
  progressHistogram?: ProgressHistogram;
  /** More milestones were posted than `milestone:new` carried. */
  hasUnsentMilestones?: boolean;
  /** The target project, the host or what the mystery withholds changed. Each member must read that for themselves. */
  isStale?: boolean;
}

/** The payload of each socket event that the members of a KAL receive. */
export interface KalServerEvents {
  'kal:closed': { kalId: string };
  'kal:updated': KalUpdate;
  /** Sent only to the user who joined or whose membership returned. */
  'kal:joined': { kalId: string };
  /** Sent only to the user who left, was removed or became dormant. */
  'kal:left': { kalId: string };
  'milestone:new': Milestone;
  /** Carries the author's remaining progress. */
  'milestone:deleted': MilestoneKey & { userId: string; progress: number };
  'milestone:cheer': MilestoneKey & { userId: string; cheered: boolean };
}

function applyStepUpdate(
  steps: KalStep[],
  { steps: changedSteps = [], deletedStepId, progressHistogram }: KalUpdate,
): KalStep[] {
  const replacedIds = [deletedStepId, ...changedSteps.map(step => step.id)];
  return [
    ...steps.filter(step => !replacedIds.includes(step.id)),
    ...changedSteps,
  ]
    .sort(compareSteps)
    .map(step =>
      progressHistogram
        ? {
            ...step,
            reachedCount: countMembers(progressHistogram, step.targetPercent),
          }
        : step,
    );
}

export function applyKalUpdate<Kal extends KalSummary & Partial<KalDetail>>(
  kal: Kal,
  update: KalUpdate,
): Kal {
  const { draw } = update;
  return {
    ...kal,
    ...update.changes,
    membership: kal.membership && { ...kal.membership, ...update.membership },
    ...(kal.steps && { steps: applyStepUpdate(kal.steps, update) }),
    ...(kal.draws &&
      draw && {
        draws: [...kal.draws.filter(({ id }) => id !== draw.id), draw],
      }),
  };
}
