import {
  isSubjectAttribute,
  isSubjectTerm,
  listWordPairs,
  splitTerms,
  type QueryTerm,
} from './terms.ts';
import {
  APOSTROPHE_PATTERN,
  getStem,
  isUnspacedScript,
  splitWords,
} from './words.ts';

// A record is indexed as a set of keys, and a query term becomes a condition on them. The server evaluates the
// condition in PostgreSQL and the phone in memory. A word is its own key, and a mark begins each other kind.

/** Raise it when the keys of a text change, and the server rebuilds its indexes. */
export const SEARCH_KEYS_VERSION = 1;

const MAX_WORD_LENGTH = 24;
const MIN_PREFIX_LENGTH = 4;

/** In a compound, the letters before a later part, and the letters that a query needs to find that part. */
const MIN_HEAD_LENGTH = 3;
const MIN_PART_LENGTH = 5;

/** A part of this length is found only at the end of a word at least twice as long, as in "Dreieckstuch". */
const SHORT_PART_LENGTH = 4;

export interface KeyPattern {
  key: string;
  isPrefix?: boolean;
}

/** A record matches if it has every key of any one alternative. */
export type KeyCondition = KeyPattern[][];

export function getAttributeKey(name: string, value: string | number): string {
  return `=${name}:${value}`;
}

function truncateWord(word: string): string {
  return word.length > MAX_WORD_LENGTH
    ? [...word].slice(0, MAX_WORD_LENGTH).join('')
    : word;
}

/** The word, and its stem where that differs. */
function listFormKeys(word: string): string[] {
  const key = truncateWord(word);
  return getStem(key) === key ? [key] : [key, `~${getStem(key)}`];
}

/** Matches a record that has some form of each of `words`. */
function getFormsCondition([word, ...otherWords]: string[]): KeyCondition {
  if (word === undefined) {
    return [[]];
  }
  return [getStem(word), `~${getStem(word)}`].flatMap(key =>
    getFormsCondition(otherWords).map(patterns => [{ key }, ...patterns]),
  );
}

function getPairKey([first, second]: [string, string]): string {
  return `+${getStem(truncateWord(first))} ${truncateWord(second)}`;
}

function getPartKey(part: string): string {
  return `-${part}`;
}

function listPartKeys(word: string): string[] {
  const letters = [...word];
  const [headLength, partLength] = isUnspacedScript(word)
    ? [1, 1]
    : [MIN_HEAD_LENGTH, MIN_PART_LENGTH];
  const parts: string[][] = [];
  for (let start = headLength; start + partLength <= letters.length; start++) {
    parts.push(letters.slice(start, start + MAX_WORD_LENGTH));
  }
  // An English ending is no part: "wandering" has no ring.
  if (letters.length >= 2 * SHORT_PART_LENGTH && getStem(word) === word) {
    parts.push(letters.slice(-SHORT_PART_LENGTH));
  }
  return parts.map(part => getPartKey(part.join('')));
}

function listWordKeys(word: string): string[] {
  return [...listFormKeys(word), ...listPartKeys(word)];
}

/** "Forget-me-not" is also one word, and "O’Brien" also two. */
function listVariantKeys(text: string): string[] {
  const variant = text.replace(/[-_]/g, '').replace(APOSTROPHE_PATTERN, ' ');
  if (variant === text) {
    return [];
  }
  const words = new Set(splitWords(text));
  return splitWords(variant)
    .filter(word => word.length > 1 && !words.has(word))
    .flatMap(listFormKeys);
}

/** The keys of text that describes the record itself, such as its title: "Cabled jumper" is a sweater with cables. */
export function listDescriptionKeys(text: string): string[] {
  const keys = splitTerms(text).flatMap(({ words, meanings }) => [
    ...meanings
      .filter(isSubjectAttribute)
      .map(({ name, value }) => getAttributeKey(name, value)),
    ...words.flatMap(listWordKeys),
  ]);
  return [...keys, ...listVariantKeys(text)];
}

/** The keys of the name of a yarn or a person. A shawl in "Sturdy Sock" is found by those two words, but not by "socks". */
export function listNameKeys(name: string): string[] {
  const keys = splitTerms(name).flatMap((term, index, terms) =>
    isSubjectTerm(term)
      ? listWordPairs(terms, index).map(getPairKey)
      : term.words.flatMap(listWordKeys),
  );
  return [...keys, ...listVariantKeys(name)];
}

/** Matches the term at the beginning of a longer word, or as a later part of a compound. */
function listPartialPatterns({
  words,
  meanings,
  isIncomplete,
}: QueryTerm): KeyPattern[] {
  const word = truncateWord(words.join(''));
  const length = isUnspacedScript(word) ? Infinity : word.length;
  const beginning = { key: word, isPrefix: true };
  const part = { key: getPartKey(word), isPrefix: length >= MIN_PART_LENGTH };
  if (meanings.length > 0) {
    // "Bedsocks" are socks, but "Harvest" is no vest and "Evergreen" need not be green.
    return meanings[0].name === 'category' && part.isPrefix ? [part] : [];
  }
  if (length < MIN_PREFIX_LENGTH) {
    return isIncomplete ? [beginning] : [];
  }
  return [beginning, part];
}

export function hasWordPrefix(condition: KeyCondition): boolean {
  return condition
    .flat()
    .some(({ key, isPrefix }) => isPrefix && !/^[-+]/.test(key));
}

export function getTermCondition(term: QueryTerm): KeyCondition {
  const words = term.words.map(truncateWord);
  const patterns = [
    ...term.meanings.map(({ name, value }) => ({
      key: getAttributeKey(name, value),
    })),
    ...term.wordPairs.map(pair => ({ key: getPairKey(pair), isPrefix: true })),
    ...listPartialPatterns(term),
  ];
  const alternatives: KeyCondition = patterns.map(pattern => [pattern]);
  return isSubjectTerm(term)
    ? alternatives
    : [...alternatives, ...getFormsCondition(words)];
}
