import { COMPLETE_PERCENT } from './progress.ts';
import type { KalFinisher, KalStep, KalSummary, Milestone } from './records.ts';
import type { KalStatus } from './status.ts';

// Every rule of what a mystery withholds. The server applies them, and so does the host's "View as a member".

interface Mystery {
  mystery: boolean;
  hostId: string | null;
}

export interface SpoilerViewer {
  userId: string;
  progress: number;
  showsSpoilers: boolean;
}

type ScheduledStep = Pick<KalStep, 'id' | 'date' | 'targetPercent'>;

export interface ClueSchedule<Step extends ScheduledStep = ScheduledStep> {
  mystery: boolean;
  today: string;
  /** In order of date. */
  steps: Step[];
}

/** No member's progress reaches it. */
const UNREACHABLE_PERCENT = COMPLETE_PERCENT + 1;

/** How much of the design the viewer may see: as much as they have made. `viewer` is null outside the KAL. */
export function getVisiblePercent(
  kal: Mystery,
  viewer: SpoilerViewer | null,
): number {
  const seesAll =
    !kal.mystery ||
    (viewer !== null && (viewer.showsSpoilers || viewer.userId === kal.hostId));
  return seesAll ? Infinity : (viewer?.progress ?? 0);
}

export function isSpoiler(
  kal: Mystery,
  percent: number,
  viewer: SpoilerViewer | null,
): boolean {
  return percent > getVisiblePercent(kal, viewer);
}

/** The target project and the gallery show the whole design, so closing the KAL does not uncover them. */
export function isDesignWithheld(
  kal: Mystery,
  viewer: SpoilerViewer | null,
): boolean {
  return isSpoiler(kal, COMPLETE_PERCENT, viewer);
}

/** Published projects are public, so a mystery's finishers add theirs only after it closes. */
export function isGalleryOpen(kal: {
  mystery: boolean;
  status: KalStatus;
}): boolean {
  return !kal.mystery || kal.status === 'closed';
}

/** A mystery's clue is released on its day. The steps of other KALs are always open. */
export function isStepReleased(
  kal: { mystery: boolean; today: string },
  step: { date: string },
): boolean {
  return !kal.mystery || step.date <= kal.today;
}

/** The progress at which a member has done every step before `index`. */
export function getStepStartPercent(
  steps: ScheduledStep[],
  index: number,
): number {
  return Math.max(0, ...steps.slice(0, index).map(step => step.targetPercent));
}

/** The progress from which messages about `stepId` are shown. Those about a deleted clue wait for the finish. */
export function getChatPercent(
  schedule: ClueSchedule,
  stepId: string | null,
): number {
  if (stepId === null) {
    return 0;
  }
  const index = schedule.steps.findIndex(step => step.id === stepId);
  if (index === -1) {
    return COMPLETE_PERCENT;
  }
  return isStepReleased(schedule, schedule.steps[index])
    ? getStepStartPercent(schedule.steps, index)
    : UNREACHABLE_PERCENT;
}

/** The first released step that `progress` has not completed, or else the last released one. */
export function getCurrentStep<Step extends ScheduledStep>(
  schedule: ClueSchedule<Step>,
  progress: number,
): Step | undefined {
  const released = schedule.steps.filter(step =>
    isStepReleased(schedule, step),
  );
  return (
    released.find(step => step.targetPercent > progress) ?? released.at(-1)
  );
}

/** Whether `percent` claims more than the released clues allow, and so would uncover what others have posted. */
export function isBeyondReleasedClues(
  schedule: ClueSchedule,
  percent: number,
): boolean {
  const index = schedule.steps.findIndex(
    step => !isStepReleased(schedule, step),
  );
  return index !== -1 && percent > getStepStartPercent(schedule.steps, index);
}

export interface MessageTopic {
  /** Null is an explicit "general". */
  stepId?: string | null;
  parentStepId?: string | null;
  hasPhoto: boolean;
}

/** A reply quotes its parent, so it is never about an earlier clue. A photo defaults to the sender's current clue. */
export function resolveMessageStepId(
  schedule: ClueSchedule,
  senderProgress: number,
  { stepId, parentStepId, hasPhoto }: MessageTopic,
): string | null {
  if (parentStepId) {
    return stepId &&
      getChatPercent(schedule, stepId) > getChatPercent(schedule, parentStepId)
      ? stepId
      : parentStepId;
  }
  if (stepId === undefined && hasPhoto && schedule.mystery) {
    return getCurrentStep(schedule, senderProgress)?.id ?? null;
  }
  return stepId ?? null;
}

export function withholdMilestone(milestone: Milestone): Milestone {
  return {
    ...milestone,
    note: null,
    photoUrl: null,
    thumbUrl: null,
    spoiler: milestone.note !== null || milestone.photoUrl !== null,
  };
}

/** What only members get of a step. */
export function withholdStepContent(step: KalStep): KalStep {
  return {
    ...step,
    notes: null,
    photos: [],
    patternFileId: null,
    correctedAt: null,
  };
}

export function withholdClue(step: KalStep, index: number): KalStep {
  return {
    ...withholdStepContent(step),
    title: `Clue ${index + 1}`,
    locked: true,
  };
}

export function withholdFinisher(finisher: KalFinisher): KalFinisher {
  return {
    ...finisher,
    project: null,
    thumbUrl: null,
    spoiler: finisher.project !== null || finisher.thumbUrl !== null,
  };
}

export function withholdTargetProject<Kal extends KalSummary>(kal: Kal): Kal {
  return {
    ...kal,
    projectId: null,
    project: null,
    coveredByStash: false,
    coveredWithReserved: false,
    thumbUrl: kal.coverUrl && kal.thumbUrl,
  };
}
