import { convertLab65ToRgb, serializeHex } from 'culori/fn';
import type { Lab } from './distance.ts';

/** Clamps a color outside sRGB. */
export function convertLabToHex(lab: Lab): string {
  return serializeHex(convertLab65ToRgb(lab)).toUpperCase();
}

export function getChroma({ a, b }: Lab): number {
  return Math.hypot(a, b);
}

/** In degrees from 0 to 360: red is near 35, yellow 95, green 140 and blue 280. */
export function getHue({ a, b }: Lab): number {
  return ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
}

export function getHueDistance(first: Lab, second: Lab): number {
  const difference = Math.abs(getHue(first) - getHue(second));
  return Math.min(difference, 360 - difference);
}
