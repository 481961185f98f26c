/** Percent by lowercase fiber name. Empty when the content is unknown. */
export type FiberContent = Record<string, number>;

/** The fibers that pickers and filters offer. Other names are accepted too. */
export const COMMON_FIBERS = [
  'wool',
  'merino',
  'alpaca',
  'mohair',
  'cashmere',
  'silk',
  'cotton',
  'linen',
  'bamboo',
  'viscose',
  'acrylic',
  'nylon',
  'polyester',
] as const;

export const MAX_FIBER_COUNT = 8;

/** The sum of the percents, to two decimals. */
export function getFiberTotal(fiber: FiberContent): number {
  const total = Object.values(fiber).reduce((sum, percent) => sum + percent, 0);
  return Math.round(total * 100) / 100;
}

/** Formats as "80% wool, 20% nylon", largest part first. Empty when unknown. */
export function formatFiber(fiber: FiberContent): string {
  return Object.entries(fiber)
    .sort(([, first], [, second]) => second - first)
    .map(([name, percent]) => `${percent}% ${name}`)
    .join(', ');
}
