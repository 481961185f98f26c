import Joi from 'joi';
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Bounds storage, since one grapheme can hold any number of combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_PATTERN =
  /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/;

// Spaces, zero-width characters, direction marks and blank fillers. `trim` removes only the first.
const BLANK_PATTERN =
  /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]+$/;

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
      return text;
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
