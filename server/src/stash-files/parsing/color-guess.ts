import { convertHexToLab, type Lab } from '@woolgather/domain/color/distance';
import { convertLabToHex, getChroma } from '@woolgather/domain/color/lab';
import { NAMED_COLORS, type NamedColor } from '@woolgather/domain/color/names';
import { getMeanColor } from '@woolgather/domain/color/pixels';
import { foldText } from '@woolgather/domain/validation/text';
import { colornames } from 'color-name-list';
import { FAMILY_COLORS, isInFamily } from './color-families.ts';

const MAX_NAME_LENGTH = 120;
const MAX_PHRASE_WORDS = 3;

/** The list holds screen colors, which are lighter and more vivid than dyed fiber. */
const LISTED_CHROMA_SCALE = 0.8;
const MAX_LISTED_CHROMA = 55;
const LISTED_LIGHTNESS_SCALE = 0.93;

/** Words that describe how a yarn is dyed or sold. Some are also names in the list. */
const NON_COLOR_PATTERN =
  /^(heathered|mix|mixed|melange|marl|marled|tweed|solid|tonal|uni|print|multi|multicolored|rainbow|variegated|speckled|stripes?|color|colorway|shade|club|number|lot|unknown|mystery|none|yarn|wool|sock)$/;

interface Modifier {
  pattern: RegExp;
  /** The color moves halfway to this lightness. */
  lightness?: number;
  chromaScale: number;
}

const MODIFIERS: Modifier[] = [
  {
    pattern: /^(pale|baby|pastel|powder|ice|icy)$/,
    lightness: 100,
    chromaScale: 0.55,
  },
  { pattern: /^(light|lt|soft)$/, lightness: 90, chromaScale: 0.75 },
  { pattern: /^(dark|dk|deep)$/, lightness: 15, chromaScale: 0.85 },
  { pattern: /^(dusty|dusky|antique|vintage|old|faded)$/, chromaScale: 0.6 },
  { pattern: /^(bright|neon|hot|electric|vivid)$/, chromaScale: 1.4 },
];

function splitWords(name: string): string[] {
  const text = foldText(name.slice(0, MAX_NAME_LENGTH))
    .replace(/['’]/g, '')
    .replaceAll('grey', 'gray')
    .replaceAll('colour', 'color');
  // A word with a digit is a shade number, such as N46F.
  return text.match(/\b[a-z]+\b/g) ?? [];
}

function indexByName(colors: readonly NamedColor[]): Map<string, string> {
  return new Map(
    colors
      .filter(({ name }) => !/\d/.test(name))
      .map(({ name, hex }) => [splitWords(name).join(' '), hex]),
  );
}

/** Common on ball bands, and missing from the list. */
const TRADE_COLORS: NamedColor[] = [
  { name: 'Aran', hex: '#E9E0C9' },
  { name: 'Duck egg', hex: '#A9C6C2' },
  { name: 'Jeans', hex: '#4F6A8F' },
  { name: 'Peacock', hex: '#16697A' },
  { name: 'Seafoam', hex: '#A3CDBD' },
  { name: 'Undyed', hex: '#E6DCC8' },
];

const YARN_COLORS = new Map([
  ...indexByName([...NAMED_COLORS, ...TRADE_COLORS]),
  ...FAMILY_COLORS,
]);
const LISTED_COLORS = indexByName(colornames);

function scaleChroma({ l, a, b }: Lab, scale: number): Lab {
  return { l, a: a * scale, b: b * scale };
}

function findYarnColor(phrase: string): Lab | undefined {
  const hex = YARN_COLORS.get(phrase);
  return hex ? convertHexToLab(hex) : undefined;
}

function findListedColor(phrase: string): Lab | undefined {
  const hex = LISTED_COLORS.get(phrase);
  if (!hex) {
    return undefined;
  }
  const color = convertHexToLab(hex);
  return scaleChroma(
    { ...color, l: color.l * LISTED_LIGHTNESS_SCALE },
    Math.min(LISTED_CHROMA_SCALE, MAX_LISTED_CHROMA / getChroma(color)),
  );
}

function applyModifier(color: Lab, words: string[]): Lab {
  const modifier = MODIFIERS.find(({ pattern }) =>
    words.some(word => pattern.test(word)),
  );
  if (!modifier) {
    return color;
  }
  const { lightness = color.l, chromaScale } = modifier;
  return { ...scaleChroma(color, chromaScale), l: (color.l + lightness) / 2 };
}

/** Looks up every run of `words`, longest first and then last first, since "Ruby Red" and "Sea Green" end in the color. */
function findPhraseColors(
  words: string[],
  findColor: (phrase: string) => Lab | undefined,
): Lab[] {
  const colors: Lab[] = [];
  for (let length = MAX_PHRASE_WORDS; length > 0; length--) {
    for (let start = words.length - length; start >= 0; start--) {
      const color = findColor(words.slice(start, start + length).join(' '));
      if (color) {
        colors.push(applyModifier(color, words.toSpliced(start, length)));
      }
    }
  }
  return colors;
}

/** The colors that `name` could mean, likeliest first. */
function listCandidates(name: string): Lab[] {
  const allWords = splitWords(name);
  // Alone, heather is a color. Beside another word it is a blend of fibers.
  const words = allWords.filter(
    word =>
      !NON_COLOR_PATTERN.test(word) &&
      (word !== 'heather' || allWords.length === 1),
  );
  if (words.length === 0) {
    return [];
  }
  const wholeName = words.join(' ');
  const listedColor = findListedColor(wholeName);
  const yarnColors = findPhraseColors(words, findYarnColor);
  return [
    findYarnColor(wholeName),
    // For "Sage Green", the list and the plain color word each err, and their mean errs less.
    listedColor && getMeanColor([listedColor, ...yarnColors.slice(-1)]),
    ...yarnColors,
    ...findPhraseColors(words, findListedColor),
  ].filter(color => color !== undefined);
}

/** Guesses a hex color from a colorway's `name`, within its color `family` if one is given. Null if neither is a clue. */
export function guessColor(name: string, family: string): string | null {
  const familyHex = YARN_COLORS.get(splitWords(family).join(' '));
  const color = listCandidates(name).find(
    candidate => !familyHex || isInFamily(candidate, familyHex),
  );
  return color ? convertLabToHex(color) : (familyHex ?? null);
}
