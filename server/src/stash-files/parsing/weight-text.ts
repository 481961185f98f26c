import { foldText } from '@woolgather/domain/validation/text';
import { convertFromYards } from '@woolgather/domain/yarn/length';
import type { YarnWeight } from '@woolgather/domain/yarn/weights';

/** What a bare number means: a Craft Yarn Council category or a ply count. */
export type WeightScale = 'category' | 'ply';

type WeightPatterns = [YarnWeight, RegExp][];

// A longer name comes before any name that it contains.
const NAME_PATTERNS: WeightPatterns = [
  ['super_bulky', /\b((super|extra|mega) ?(bulky|chunky)|jumbo|roving)\b/g],
  ['dk', /\b(light worsted|dk|d k|double knit(ting)?)\b/g],
  ['aran', /\b(heavy worsted|aran)\b/g],
  ['worsted', /\b(worsted|afghan)\b/g],
  ['bulky', /\b(bulky|chunky)\b/g],
  ['sport', /\bsport(weight)?\b/g],
  ['fingering', /\bfingering\b/g],
  ['lace', /\b(lace(weight)?|cobweb)\b/g],
  ['thread', /\b(thread|crochet cotton|(size|no) ?([1-8]0|100))\b/g],
];

/** These count only when no name above does, as in "Light fingering" and "DK sock". */
const CATEGORY_PATTERNS: WeightPatterns = [
  ['fingering', /\b(super ?fine|sock)\b/g],
  ['sport', /\bfine\b/g],
  ['dk', /\blight\b/g],
  ['worsted', /\bmedium\b/g],
];

const WEIGHTS_BY_NUMBER: Record<WeightScale, Record<number, YarnWeight>> = {
  category: {
    0: 'lace',
    1: 'fingering',
    2: 'sport',
    3: 'dk',
    4: 'worsted',
    5: 'bulky',
    6: 'super_bulky',
    7: 'super_bulky',
  },
  ply: {
    1: 'lace',
    2: 'lace',
    3: 'fingering',
    4: 'fingering',
    5: 'sport',
    6: 'sport',
    8: 'dk',
    10: 'worsted',
    12: 'bulky',
    14: 'super_bulky',
    16: 'super_bulky',
  },
};

const PLY_PATTERN = /\b(\d+) ?ply\b/g;
const NUMBER_PATTERN =
  /^(?:(?:cyc|no|size|category|weight) ?)?(\d+)(?: 0+)?(?: weight)?$/;

function findNames(words: string, patterns: WeightPatterns): YarnWeight[] {
  const weights: YarnWeight[] = [];
  let unmatchedWords = words;
  for (const [weight, pattern] of patterns) {
    const remainder = unmatchedWords.replace(pattern, '');
    if (remainder !== unmatchedWords) {
      weights.push(weight);
    }
    unmatchedWords = remainder;
  }
  return weights;
}

/** Returns every weight that `text` names: none if it is not a weight, and two for "Sport / DK". */
export function parseWeights(text: string, scale: WeightScale): YarnWeight[] {
  const words = foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  const bareNumber = Number(NUMBER_PATTERN.exec(words)?.[1]);
  const readings = [
    findNames(words, NAME_PATTERNS),
    [...words.matchAll(PLY_PATTERN)].map(
      ([, plyCount]) => WEIGHTS_BY_NUMBER.ply[Number(plyCount)],
    ),
    findNames(words, CATEGORY_PATTERNS),
    [WEIGHTS_BY_NUMBER[scale][bareNumber]],
  ].map(weights => [...new Set(weights)].filter(Boolean));
  return readings.find(weights => weights.length > 0) ?? [];
}

/** Each weight's least usual length, in meters per 100 g. Thread is as long as lace, so only its name tells it apart. */
const MIN_METERS: [YarnWeight, number][] = [
  ['lace', 550],
  ['fingering', 340],
  ['sport', 280],
  ['dk', 205],
  ['worsted', 178],
  ['aran', 140],
  ['bulky', 90],
];

export function guessWeightFromLength(yardsPerGram: number): YarnWeight {
  const meters = convertFromYards(100 * yardsPerGram, 'm');
  return (
    MIN_METERS.find(([, minMeters]) => meters >= minMeters)?.[0] ??
    'super_bulky'
  );
}

/** In a yarn's name, words such as "light" and "fine" say nothing of its weight. */
export function guessWeightFromName(name: string): YarnWeight | undefined {
  const words = name.replace(
    /\b(light(?! worsted)|(super ?)?fine|medium|roving)\b/gi,
    '',
  );
  const weights = /[a-z]{2}/i.test(words)
    ? parseWeights(words, 'category')
    : [];
  return weights.length === 1 ? weights[0] : undefined;
}

/** A column that holds 8, 10, 12 or 14 counts plies, so its 4 is fingering and not worsted. */
export function detectWeightScale(texts: string[]): WeightScale {
  return texts.some(text => /^(8|10|12|14)([.,]0+)?$/.test(text))
    ? 'ply'
    : 'category';
}
