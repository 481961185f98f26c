import type { YarnWeight } from './weights.ts';

/** What two strands of each weight usually work up to. It is a rule of thumb, which only a swatch confirms. */
const DOUBLED_WEIGHTS: Partial<Record<YarnWeight, YarnWeight[]>> = {
  lace: ['fingering', 'sport'],
  fingering: ['dk'],
  sport: ['worsted'],
  dk: ['aran', 'bulky'],
  worsted: ['bulky'],
  aran: ['super_bulky'],
  bulky: ['super_bulky'],
};

/** How many strands of `weight`, held together, stand in for `neededWeight`. Null when neither one nor two do. */
export function getStrandCount(
  weight: YarnWeight,
  neededWeight: YarnWeight,
): 1 | 2 | null {
  if (weight === neededWeight) {
    return 1;
  }
  return DOUBLED_WEIGHTS[weight]?.includes(neededWeight) ? 2 : null;
}
