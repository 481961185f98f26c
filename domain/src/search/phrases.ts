import { getStem, splitWords } from './words.ts';

/** A tree of phrases, with one level for the stem of each word. */
export interface Dictionary<Meaning> {
  meanings: Meaning[];
  children: Map<string, Dictionary<Meaning>>;
}

export interface Phrase<Meaning> {
  words: string[];
  /** Empty for a word that is not in the dictionary. */
  meanings: Meaning[];
}

/** Each entry pairs a meaning with its phrases, joined by commas. */
export function createDictionary<Meaning>(
  entries: [Meaning, string][] = [],
): Dictionary<Meaning> {
  const root: Dictionary<Meaning> = { meanings: [], children: new Map() };
  for (const [meaning, phrases] of entries) {
    for (const phrase of phrases.split(',')) {
      let node = root;
      for (const stem of splitWords(phrase).map(getStem)) {
        const child = node.children.get(stem) ?? createDictionary();
        node.children.set(stem, child);
        node = child;
      }
      node.meanings.push(meaning);
    }
  }
  return root;
}

function findLongestPhrase<Meaning>(
  words: string[],
  start: number,
  dictionary: Dictionary<Meaning>,
): Phrase<Meaning> {
  let phrase: Phrase<Meaning> = { words: [words[start]], meanings: [] };
  let node: Dictionary<Meaning> | undefined = dictionary;
  for (let index = start; node && index < words.length; index++) {
    node = node.children.get(getStem(words[index]));
    if (node && node.meanings.length > 0) {
      phrase = {
        words: words.slice(start, index + 1),
        meanings: node.meanings,
      };
    }
  }
  return phrase;
}

/** Groups `words` into the longest known phrases, from the left. Any other word stands alone. */
export function splitPhrases<Meaning>(
  words: string[],
  dictionary: Dictionary<Meaning>,
): Phrase<Meaning>[] {
  const phrases: Phrase<Meaning>[] = [];
  for (let start = 0; start < words.length;) {
    const phrase = findLongestPhrase(words, start, dictionary);
    phrases.push(phrase);
    start += phrase.words.length;
  }
  return phrases;
}
