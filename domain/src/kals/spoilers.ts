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

/** A mystery's clue is released on its day. The steps of other KALs are always open. */
export function isStepReleased(
  kal: { mystery: boolean; today: string },
  step: { date: string },
): boolean {
  return !kal.mystery || step.date <= kal.today;
}
