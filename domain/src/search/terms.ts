import { createDictionary, splitPhrases, type Phrase } from './phrases.ts';
import { VOCABULARY, type AttributeName } from './vocabulary.ts';
import { splitWords } from './words.ts';

export interface Attribute {
  name: AttributeName;
  value: string;
}

/** A word, or a phrase of the vocabulary with the attributes that it names. */
export type Term = Phrase<Attribute>;

export interface QueryTerm extends Term {
  /** The term's first word with the word before it, and its last with the word after. */
  wordPairs: [string, string][];
  /** Lets a short word match the beginnings of longer ones. */
  isIncomplete?: boolean;
}

const STOP_WORDS = new Set(
  'a an and by for from in of on the to with pattern patterns weight yarn'.split(
    ' ',
  ),
);

/** These describe the piece itself. In a yarn's or a person's name, their words mean something else. */
const SUBJECT_ATTRIBUTES: AttributeName[] = [
  'category',
  'audience',
  'technique',
  'craft',
];

const DICTIONARY = createDictionary(
  Object.entries(VOCABULARY).flatMap(([name, phrasesByValue]) =>
    Object.entries(phrasesByValue).map(
      ([value, phrases]): [Attribute, string] => [
        { name: name as AttributeName, value },
        phrases,
      ],
    ),
  ),
);

export function splitTerms(text: string): Term[] {
  return splitPhrases(splitWords(text), DICTIONARY);
}

export function isSubjectAttribute({ name }: Attribute): boolean {
  return SUBJECT_ATTRIBUTES.includes(name);
}

export function isSubjectTerm({ meanings }: Term): boolean {
  return meanings.length > 0 && meanings.every(isSubjectAttribute);
}

export function listWordPairs(
  terms: Term[],
  index: number,
): [string, string][] {
  return [index, index + 1]
    .filter(second => second > 0 && second < terms.length)
    .map(second => [
      terms[second - 1].words.slice(-1)[0],
      terms[second].words[0],
    ]);
}

/** The terms that a result must all match. Stop words count only in a query that has no others. */
export function parseQuery(query: string): QueryTerm[] {
  const terms = splitTerms(query).map((term, index, allTerms) => ({
    ...term,
    wordPairs: listWordPairs(allTerms, index),
  }));
  const significantTerms = terms.filter(
    term => !STOP_WORDS.has(term.words.join(' ')),
  );
  return significantTerms.length > 0 ? significantTerms : terms;
}

export function formatTerms(terms: Term[]): string {
  return terms.flatMap(term => term.words).join(' ');
}
