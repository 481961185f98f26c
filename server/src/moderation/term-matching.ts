import type { FilterTermKind } from '@woolgather/domain/moderation/filter-terms';
import { foldText } from '@woolgather/domain/validation/text';

const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** These scripts put no space between words, so each of their characters is matched as a word. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/gu;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu;
const DOTTED_NAME_PATTERN = /[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)*/gu;
const LINK_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?(?<host>(?:[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+)(?:[/:?#]\S*)?$/u;

export interface ParsedTerm {
  kind: FilterTermKind;
  text: string;
  pattern: string;
}

function normalizeText(text: string): string {
  return foldText(text).replace(INVISIBLE_PATTERN, '');
}

/** Puts one space around every word, so that a substring match is a match of whole words. */
export function joinWords(text: string): string {
  const words =
    normalizeText(text)
      .replace(UNSPACED_SCRIPT_PATTERN, ' $& ')
      .match(WORD_PATTERN) ?? [];
  return ` ${words.join(' ')} `;
}

/** Writes each host name as `.host `, so that a domain's pattern matches it and its subdomains only. */
export function joinHosts(text: string): string {
  const names = normalizeText(text).match(DOTTED_NAME_PATTERN) ?? [];
  return names
    .filter(name => name.includes('.'))
    .map(host => `.${host} `)
    .join('');
}

/** Returns undefined for an input without a word. */
export function parseTerm(input: string): ParsedTerm | undefined {
  const host = LINK_PATTERN.exec(input.toLowerCase())?.groups?.host;
  if (host) {
    return { kind: 'domain', text: host, pattern: joinHosts(host) };
  }
  const pattern = joinWords(input);
  return pattern.trim() ? { kind: 'phrase', text: input, pattern } : undefined;
}
