import Joi from 'joi';
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Bounds storage, since one grapheme can hold any number of combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_PATTERN =
  /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/;

// Characters that draw nothing. The blank Braille pattern is the only one that Unicode puts in no such class.
const BLANK_PATTERN =
  /^[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Control}\p{Format}\u2800]+$/u;

// From the first to the last line break of a run of such characters.
const BLANK_LINES_PATTERN =
  /[\n\v\f\r\u0085\u2028\u2029][\p{White_Space}\p{Default_Ignorable_Code_Point}\u2800]*[\n\v\f\r\u0085\u2028\u2029]/gu;

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const MAX_CONSECUTIVE_BLANK_LINES = 2;

export function countLines(text: string): number {
  return text.split(LINE_BREAK_PATTERN).length;
}

/** Reduces each run of more than `MAX_CONSECUTIVE_BLANK_LINES` blank lines to one. */
export function collapseBlankLines(text: string): string {
  return text.replace(BLANK_LINES_PATTERN, run =>
    countLines(run) - 2 > MAX_CONSECUTIVE_BLANK_LINES ? '\n\n' : run,
  );
}

/** Counts characters as a person sees them: a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

function isWithinLimit(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) {
    return true;
  }
  return (
    text.length <= maxCharacters * MAX_CODE_UNITS_PER_CHARACTER &&
    countCharacters(text) <= maxCharacters
  );
}

/** Trimmed text of 1 to `maxCharacters` characters. Chain `.allow('')` to accept empty text. */
export function defineText(maxCharacters: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .replace(BLANK_PATTERN, '')
    .custom((text: string, helpers) => {
      if (!isWithinLimit(text, maxCharacters)) {
        return helpers.error('string.max', { limit: maxCharacters });
      }
      if (UNSTORABLE_PATTERN.test(text)) {
        return helpers.message({
          custom: 'Remove the character that can’t be displayed',
        });
      }
      return collapseBlankLines(text);
    });
}

// NFKD does not decompose these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

/** Removes letter case and accents for comparison: "Sølje Écume" becomes "solje ecume". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øæœßðđþłı]/g, letter => LETTER_REPLACEMENTS[letter]);
}
