import { isStepReleased } from './spoilers.ts';

interface ScheduledStep {
  date: string;
  targetPercent: number;
}

interface Schedule<Step> {
  mystery: boolean;
  today: string;
  /** In order of date. */
  steps: Step[];
}

export interface Standing<Step> {
  nextStep: Step;
  /** `waiting` means that the member has done every released clue. */
  pace: 'on_track' | 'behind' | 'waiting';
}

/** A step is due on its date. A clue is released on its date, and is due when a later clue is released. */
function isOverdue(
  { mystery, today, steps }: Schedule<ScheduledStep>,
  step: ScheduledStep,
): boolean {
  return mystery
    ? steps.some(other => other.date > step.date && other.date <= today)
    : step.date < today;
}

/** Returns null when `progress` has reached every step. */
export function getStanding<Step extends ScheduledStep>(
  schedule: Schedule<Step>,
  progress: number,
): Standing<Step> | null {
  const nextStep = schedule.steps.find(step => step.targetPercent > progress);
  if (!nextStep) {
    return null;
  }
  if (!isStepReleased(schedule, nextStep)) {
    return { nextStep, pace: 'waiting' };
  }
  return {
    nextStep,
    pace: isOverdue(schedule, nextStep) ? 'behind' : 'on_track',
  };
}
