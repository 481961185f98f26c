import { convertRgbToLab65, parseHex } from 'culori/fn';

/** CIE L*a*b* under the D65 illuminant. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** The largest ΔE that is labelled "Close match". */
export const CLOSE_MATCH_DELTA_E = 10;

/** The largest ΔE at which a stash yarn or a filter swatch matches a project's color. */
export const SIMILAR_DELTA_E = 20;

export function convertHexToLab(hex: string): Lab {
  const rgb = parseHex(hex);
  if (!rgb) {
    throw new RangeError(`hex must be #RRGGBB, received "${hex}"`);
  }
  const { l, a, b } = convertRgbToLab65(rgb);
  return { l, a, b };
}

/** CIE76. Uses only correctly rounded operations, so Hermes, Node and PostgreSQL agree to the bit. */
export function getDeltaE(first: Lab, second: Lab): number {
  const deltaL = first.l - second.l;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return Math.sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
}

export function getHexDeltaE(firstHex: string, secondHex: string): number {
  return getDeltaE(convertHexToLab(firstHex), convertHexToLab(secondHex));
}
