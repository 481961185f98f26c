import { getStem, splitWords } from './words.ts';

const MAX_PHRASE_WORDS = 3;

/** The meanings of each phrase, by its stems. */
export type Dictionary<Meaning> = Map<string, Meaning[]>;

export interface Phrase<Meaning> {
  words: string[];
  /** Empty for a word that is not in the dictionary. */
  meanings: Meaning[];
}

function getPhraseKey(words: string[]): string {
  return words.map(getStem).join(' ');
}

/** Each entry pairs a meaning with its phrases, joined by commas. */
export function createDictionary<Meaning>(
  entries: [Meaning, string][],
): Dictionary<Meaning> {
  const dictionary: Dictionary<Meaning> = new Map();
  for (const [meaning, phrases] of entries) {
    for (const phrase of phrases.split(',')) {
      const key = getPhraseKey(splitWords(phrase));
      dictionary.set(key, [...(dictionary.get(key) ?? []), meaning]);
    }
  }
  return dictionary;
}

/** Groups `words` into the longest known phrases, from the left. Any other word stands alone. */
export function splitPhrases<Meaning>(
  words: string[],
  dictionary: Dictionary<Meaning>,
): Phrase<Meaning>[] {
  const phrases: Phrase<Meaning>[] = [];
  for (let start = 0; start < words.length;) {
    const phraseWords = words.slice(start, start + MAX_PHRASE_WORDS);
    while (
      phraseWords.length > 1 &&
      !dictionary.has(getPhraseKey(phraseWords))
    ) {
      phraseWords.pop();
    }
    phrases.push({
      words: phraseWords,
      meanings: dictionary.get(getPhraseKey(phraseWords)) ?? [],
    });
    start += phraseWords.length;
  }
  return phrases;
}
