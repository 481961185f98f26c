import type { Craft } from './crafts.ts';

export const MAX_NEEDLE_MM = 25;

/** Hooks go below the smallest needle for thread work. */
export const MIN_NEEDLE_MM: Record<Craft, number> = { knit: 2, crochet: 0.5 };

export interface NeedleSize {
  mm: number;
  /** Absent for a metric size with no US equivalent. */
  us?: string;
}

/** The sizes that are commonly sold, smallest first. */
export const NEEDLE_SIZES: Record<Craft, readonly NeedleSize[]> = {
  knit: [
    { mm: 2, us: '0' },
    { mm: 2.25, us: '1' },
    { mm: 2.5, us: '1.5' },
    { mm: 2.75, us: '2' },
    { mm: 3, us: '2.5' },
    { mm: 3.25, us: '3' },
    { mm: 3.5, us: '4' },
    { mm: 3.75, us: '5' },
    { mm: 4, us: '6' },
    { mm: 4.5, us: '7' },
    { mm: 5, us: '8' },
    { mm: 5.5, us: '9' },
    { mm: 6, us: '10' },
    { mm: 6.5, us: '10.5' },
    { mm: 7 },
    { mm: 8, us: '11' },
    { mm: 9, us: '13' },
    { mm: 10, us: '15' },
    { mm: 12 },
    { mm: 12.75, us: '17' },
    { mm: 15, us: '19' },
    { mm: 19, us: '35' },
    { mm: 25, us: '50' },
  ],
  crochet: [
    { mm: 0.75 },
    { mm: 1 },
    { mm: 1.25 },
    { mm: 1.5 },
    { mm: 1.75 },
    { mm: 2 },
    { mm: 2.25, us: 'B-1' },
    { mm: 2.5 },
    { mm: 2.75, us: 'C-2' },
    { mm: 3 },
    { mm: 3.25, us: 'D-3' },
    { mm: 3.5, us: 'E-4' },
    { mm: 3.75, us: 'F-5' },
    { mm: 4, us: 'G-6' },
    { mm: 4.5, us: '7' },
    { mm: 5, us: 'H-8' },
    { mm: 5.5, us: 'I-9' },
    { mm: 6, us: 'J-10' },
    { mm: 6.5, us: 'K-10.5' },
    { mm: 7 },
    { mm: 8, us: 'L-11' },
    { mm: 9, us: 'M/N-13' },
    { mm: 10, us: 'N/P-15' },
    { mm: 12 },
    { mm: 15, us: 'P/Q' },
    { mm: 19, us: 'S' },
  ],
};

export function getUsSize(craft: Craft, needleMm: number): string | undefined {
  return NEEDLE_SIZES[craft].find(size => size.mm === needleMm)?.us;
}

/** Formats as "4.0 mm" or "2.25 mm". */
export function formatMillimeters(needleMm: number): string {
  return `${needleMm.toFixed(2).replace(/0$/, '')} mm`;
}

/** Returns the message for a size outside the craft's range. */
export function getNeedleError(
  craft: Craft,
  needleMm: number,
): string | undefined {
  const minimum = MIN_NEEDLE_MM[craft];
  return needleMm >= minimum && needleMm <= MAX_NEEDLE_MM
    ? undefined
    : `Enter ${minimum.toFixed(1)}–${formatMillimeters(MAX_NEEDLE_MM)}`;
}
