import type { Ad } from './records.ts';

export const PROJECTS_PER_AD = 8;

export interface AdSlot {
  /** Unique in the list, although an ad can fill several slots. */
  id: string;
  ad: Ad;
}

/** Puts a slot after every `PROJECTS_PER_AD` projects, and fills the slots from `ads` in rotation. */
export function insertAds<Project>(
  projects: readonly Project[],
  ads: readonly Ad[],
): (Project | AdSlot)[] {
  return projects.flatMap((project, index) => {
    if (ads.length === 0 || (index + 1) % PROJECTS_PER_AD !== 0) {
      return [project];
    }
    const slotIndex = Math.floor(index / PROJECTS_PER_AD);
    return [
      project,
      { id: `ad-slot-${slotIndex}`, ad: ads[slotIndex % ads.length] },
    ];
  });
}
