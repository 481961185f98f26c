import type { Milestone } from './records.ts';
import type { KalStatus } from './status.ts';

interface SpoilerViewer {
  progress: number;
  showsSpoilers: boolean;
}

/** Whether a milestone at `percent` shows more of a mystery than the viewer has made. */
export function isSpoiler(
  kal: { mystery: boolean },
  percent: number,
  viewer: SpoilerViewer,
): boolean {
  return kal.mystery && !viewer.showsSpoilers && percent > viewer.progress;
}

export function withholdSpoiler(milestone: Milestone): Milestone {
  return {
    ...milestone,
    note: null,
    photoUrl: null,
    spoiler: milestone.note !== null || milestone.photoUrl !== null,
  };
}

/** Published projects are public, so a mystery's finished ones wait until it closes. */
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
