import { convertHexToLab, type Lab } from './distance.ts';
import { getChroma, getHue } from './lab.ts';

/** The order of a shelf sorted by color. */
const COLOR_GROUPS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'brown',
  'natural',
  'gray',
] as const;
export type ColorGroup = (typeof COLOR_GROUPS)[number];

const MAX_HUES: [ColorGroup, number][] = [
  ['pink', 8],
  ['red', 42],
  ['orange', 72],
  ['yellow', 102],
  ['green', 175],
  ['teal', 235],
  ['blue', 297],
  ['purple', 338],
];

function classifyColor(lab: Lab): ColorGroup {
  const chroma = getChroma(lab);
  const hue = getHue(lab);
  const group = MAX_HUES.find(([, maxHue]) => hue < maxHue)?.[0] ?? 'pink';
  if (chroma < 6) {
    return 'gray';
  }
  if ((group === 'orange' || group === 'yellow') && chroma < 38) {
    if (lab.l < 66) {
      return 'brown';
    }
    return chroma < 24 ? 'natural' : group;
  }
  if (group === 'red' && lab.l > 62) {
    return 'pink';
  }
  return group === 'red' && chroma < 24 ? 'brown' : group;
}

export function getColorGroup(hex: string): ColorGroup {
  return classifyColor(convertHexToLab(hex));
}

/** Orders by group, then from dark to light. Ordering by hue alone would scatter the neutrals. */
export function getColorSortKey(hex: string): number {
  const lab = convertHexToLab(hex);
  return COLOR_GROUPS.indexOf(classifyColor(lab)) * 1000 + lab.l;
}
