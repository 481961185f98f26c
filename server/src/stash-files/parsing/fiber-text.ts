import { isDeepStrictEqual } from 'node:util';
import { validateInput } from '@woolgather/domain/validation/validate';
import { formatFiber, type FiberContent } from '@woolgather/domain/yarn/fiber';
import { fiberSchema } from '@woolgather/domain/yarn/schemas';
import { LRUCache } from 'lru-cache';

// "Merino wool" is merino and "bamboo viscose" is bamboo, so each match is removed before the next pattern runs.
const FIBER_PATTERNS = Object.entries({
  merino: /merino( ?wool)?/,
  alpaca: /(alpaca|alpaka)( wool)?/,
  mohair: /mohair/,
  cashmere: /cashmere/,
  angora: /angora/,
  yak: /\byak\b/,
  camel: /camel/,
  llama: /llama/,
  possum: /possum/,
  hemp: /hemp/,
  silk: /silk/,
  cotton: /cotton/,
  linen: /linen|flax/,
  bamboo: /((viscose|rayon) (from|of) )?bamboo( viscose| rayon)?/,
  lyocell: /lyocell|tencel/,
  viscose: /viscose|rayon/,
  acrylic: /acryl/,
  nylon: /nylon|polyamid/,
  polyester: /polyester/,
  wool: /wool|\bbfl\b|leicester|shetland|corriedale|polwarth|targhee/,
});

const MAX_FIBER_TEXT_LENGTH = 5000;
const PERCENT_PATTERN = /\d+(?:[.,]\d+(?=\s*%)|[.,]\d(?!\d))?/g;
const SEPARATOR_PATTERN = /[\d%,;/&+|\n]+|\band\b/;
const VAGUE_PATTERN = /\b(blend|mix|mixed|mostly|rich)\b|\?/;
const VERBATIM_PART_PATTERN = /([\d.e-]+)% "((?:[^"]|"")+)"(?:, |$)/gy;

function findKnownFibers(phrase: string): string[] {
  const names: string[] = [];
  let remainder = phrase;
  for (const [name, pattern] of FIBER_PATTERNS) {
    if (pattern.test(remainder)) {
      names.push(name);
      remainder = remainder.replace(pattern, '');
    }
  }
  return names;
}

type FiberPart = [name: string, percent: number];

function parseVerbatimParts(text: string): FiberPart[] {
  return [...text.matchAll(VERBATIM_PART_PATTERN)].map(([, percent, name]) => [
    name.replaceAll('""', '"'),
    Number(percent),
  ]);
}

/** Pairs names and percents by their order, which reads "80% wool", "wool 80" and "80/20 wool/nylon" alike. */
function parseFreeParts(text: string): FiberPart[] {
  const percents = (text.match(PERCENT_PATTERN) ?? []).map(percent =>
    Number(percent.replace(',', '.')),
  );
  const phrases = text
    .split(SEPARATOR_PATTERN)
    .map(phrase => phrase.replace(/[^\p{L}\p{M}]+/gu, ' ').trim())
    .filter(phrase => phrase !== '');
  const candidates = phrases.map(findKnownFibers);
  if (candidates.some(names => names.length > 1)) {
    return [];
  }
  if (percents.length === 0 && phrases.length === 1) {
    return VAGUE_PATTERN.test(text)
      ? []
      : candidates[0].map(name => [name, 100]);
  }
  return percents.length === phrases.length
    ? phrases.map((phrase, index) => [
        candidates[index][0] ?? phrase,
        percents[index],
      ])
    : [];
}

function parseUncachedFiber(text: string): FiberContent | null {
  const verbatimParts = parseVerbatimParts(text);
  const parts =
    verbatimParts.length > 0
      ? verbatimParts
      : parseFreeParts(text.toLowerCase());
  const percents = new Map<string, number>();
  for (const [name, percent] of parts) {
    percents.set(name, (percents.get(name) ?? 0) + percent);
  }
  return percents.size > 0
    ? (validateInput(fiberSchema, Object.fromEntries(percents)).value ?? null)
    : null;
}

// A stash repeats a few blends many times.
const parsedFibers = new LRUCache<string, { fiber: FiberContent | null }>({
  max: 500,
  memoMethod: text => ({ fiber: parseUncachedFiber(text) }),
});

/** Returns null unless `text` gives parts that total 100. */
export function parseFiber(text: string): FiberContent | null {
  return text.length > MAX_FIBER_TEXT_LENGTH
    ? null
    : parsedFibers.memo(text).fiber;
}

/** The inverse of `parseFiber`. Quotes the names if any would be read as another, as lambswool is read as wool. */
export function serializeFiber(fiber: FiberContent): string {
  const text = formatFiber(fiber);
  if (text === '' || isDeepStrictEqual(parseFiber(text), fiber)) {
    return text;
  }
  return Object.entries(fiber)
    .map(([name, percent]) => `${percent}% "${name.replaceAll('"', '""')}"`)
    .join(', ');
}
