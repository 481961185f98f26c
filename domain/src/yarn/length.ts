export const LENGTH_UNITS = ['yd', 'm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const METERS_PER_YARD = 0.9144;
export const MAX_YARDS = 100_000;

export function convertToYards(length: number, unit: LengthUnit): number {
  return unit === 'm' ? length / METERS_PER_YARD : length;
}

export function convertFromYards(yards: number, unit: LengthUnit): number {
  return unit === 'm' ? yards * METERS_PER_YARD : yards;
}

/**
 * Lengths are compared as whole hundredths of a yard. The first rounding discards float error, which would otherwise
 * send two spellings of one length (0.35 × 100.5 and 35.175) to different sides of a half.
 */
export function convertToCentiyards(yards: number): number {
  return Math.round(Math.round(yards * 1e6) / 1e4);
}

export function coversLength(
  availableYards: number,
  neededYards: number,
): boolean {
  return (
    convertToCentiyards(availableYards) >= convertToCentiyards(neededYards)
  );
}

const wholeNumberFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});
const fractionFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 2,
});

/** Formats for display, such as "1,240 yd". A length under 1 keeps its fraction so that it never reads as 0. */
export function formatLength(yards: number, unit: LengthUnit): string {
  const length = convertFromYards(yards, unit);
  return `${(length < 1 ? fractionFormat : wholeNumberFormat).format(length)} ${unit}`;
}
