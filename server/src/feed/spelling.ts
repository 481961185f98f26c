import { VOCABULARY } from '@woolgather/domain/search/vocabulary';
import { isUnspacedScript } from '@woolgather/domain/search/words';
import getEditDistance from 'damerau-levenshtein';

/** A shorter word is one edit from too many others, and a longer one has too many edits to look up. */
const CORRECTABLE_PATTERN = /^\p{L}{4,20}$/u;

/** From this length, a word of the vocabulary is recognized despite two errors. */
const LONG_WORD_LENGTH = 7;

const VOCABULARY_WORDS = Object.values(VOCABULARY)
  .flatMap(phrasesByValue => Object.values(phrasesByValue))
  .flatMap(phrases => phrases.toLowerCase().split(', '))
  .filter(phrase => !phrase.includes(' '));

export function isCorrectable(word: string): boolean {
  return CORRECTABLE_PATTERN.test(word) && !isUnspacedScript(word);
}

/** Every text that one deleted, swapped, replaced or added letter makes of `word`. */
export function listRespellings(word: string): string[] {
  const letters = [...word];
  const alphabet = [...new Set([...'abcdefghijklmnopqrstuvwxyz', ...letters])];
  const edits = [...letters, ''].flatMap((letter, index) => [
    letters.toSpliced(index, 1),
    letters.toSpliced(index, 2, letters[index + 1], letter),
    ...alphabet.flatMap(other => [
      letters.toSpliced(index, 1, other),
      letters.toSpliced(index, 0, other),
    ]),
  ]);
  return [...new Set(edits.map(edit => edit.join('')))];
}

/** A word of the vocabulary that `word` begins, or a long one that is two edits from it. */
export function findDistantVocabularyWord(word: string): string | undefined {
  return (
    VOCABULARY_WORDS.find(known => known.startsWith(word)) ??
    VOCABULARY_WORDS.find(
      known =>
        known.length >= LONG_WORD_LENGTH &&
        getEditDistance(word, known).steps <= 2,
    )
  );
}

/** Whether `word` is spelled as the vocabulary has it, or as its plural. */
export function isVocabularyWord(word: string): boolean {
  return [word, `${word}s`, word.replace(/s$/, '')].some(form =>
    VOCABULARY_WORDS.includes(form),
  );
}
