export const COMPLETE_PERCENT = 100;

/** The number of members at each percent. */
export type ProgressHistogram = Record<number, number>;

export function subtractFromHistogram(
  histogram: ProgressHistogram,
  percents: number[],
): ProgressHistogram {
  const remainder = { ...histogram };
  for (const percent of percents) {
    remainder[percent] -= 1;
  }
  return remainder;
}

/** Counts the members at `minPercent` or beyond. */
export function countMembers(
  histogram: ProgressHistogram,
  minPercent: number = 0,
): number {
  return Object.entries(histogram)
    .filter(([percent]) => Number(percent) >= minPercent)
    .reduce((total, [, memberCount]) => total + memberCount, 0);
}

/** Rounds down, so the group shows 100 only when everyone has finished. */
export function getAverageProgress(histogram: ProgressHistogram): number {
  const percentTotal = Object.entries(histogram).reduce(
    (total, [percent, memberCount]) => total + Number(percent) * memberCount,
    0,
  );
  return Math.floor(percentTotal / Math.max(countMembers(histogram), 1));
}

export function getKalCounts(histogram: ProgressHistogram): {
  memberCount: number;
  finisherCount: number;
  groupProgress: number;
} {
  return {
    memberCount: countMembers(histogram),
    finisherCount: countMembers(histogram, COMPLETE_PERCENT),
    groupProgress: getAverageProgress(histogram),
  };
}
