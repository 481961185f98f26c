import {
  convertHexToLab,
  getDeltaE,
  type Lab,
} from '@woolgather/domain/color/distance';
import { getChroma, getHueDistance } from '@woolgather/domain/color/lab';

/** A typical yarn of each of Ravelry's color families. Multicolored and Rainbow have no one color. */
export const FAMILY_COLORS = new Map([
  ['red', '#B02430'],
  ['red orange', '#CC4A2C'],
  ['orange', '#E2742E'],
  ['yellow orange', '#E5A033'],
  ['yellow', '#EBCB55'],
  ['yellow green', '#A3B04A'],
  ['green', '#4F8050'],
  ['blue green', '#2F8088'],
  ['blue', '#41699F'],
  ['blue purple', '#55519A'],
  ['purple', '#6A4585'],
  ['red purple', '#88305F'],
  ['pink', '#E593AC'],
  ['brown', '#6B4C38'],
  ['black', '#1B1B1E'],
  ['gray', '#8C8D90'],
  ['white', '#F3F2EE'],
  ['natural undyed', '#E6DCC8'],
]);

const MAX_NEUTRAL_CHROMA = 15;
const MAX_NEUTRAL_LIGHTNESS_DIFFERENCE = 32;
const MIN_CHROMA_WITH_HUE = 8;
const MAX_HUE_DIFFERENCE_DEGREES = 40;
const MAX_FAMILY_DELTA_E = 40;

/** Whether a knitter could file `color` under the family: navy is a blue, but tangerine is no blue-green. */
export function isInFamily(color: Lab, familyHex: string): boolean {
  const family = convertHexToLab(familyHex);
  if (getChroma(family) <= MAX_NEUTRAL_CHROMA) {
    return (
      getChroma(color) <= getChroma(family) + MAX_NEUTRAL_CHROMA &&
      Math.abs(color.l - family.l) <= MAX_NEUTRAL_LIGHTNESS_DIFFERENCE
    );
  }
  return (
    getChroma(color) >= MIN_CHROMA_WITH_HUE &&
    getHueDistance(color, family) <= MAX_HUE_DIFFERENCE_DEGREES &&
    getDeltaE(color, family) <= MAX_FAMILY_DELTA_E
  );
}
