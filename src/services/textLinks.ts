import { APP_LINK_PREFIX } from '@woolgather/domain/links';
import {
  splitMentions,
  type TextSegment,
} from '@woolgather/domain/users/mentions';
import LinkifyIt from 'linkify-it';

export interface LinkedSegment extends TextSegment {
  /** Set when `text` is a link. */
  url?: string;
}

// A bare domain is no link, because patterns are full of text such as "K2.no more".
const linkify = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  .add('//', null)
  .add('ftp:', null)
  .add(APP_LINK_PREFIX, { validate: /^[\w/-]+/ })
  .add('www.', {
    validate: (text, offset): number =>
      Math.max(
        linkify.testSchemaAt(`//${text.slice(offset)}`, 'https:', 0) -
          '//'.length,
        0,
      ),
    normalize(match) {
      match.url = `https://${match.url}`;
    },
  });

/** Emoji, symbols and curly quotes. A URL may hold them, but in a member's text they follow it. */
const LINK_END_PATTERN = /[\u2018-\u201f\u2026\u2190-\u2bff\ud800-\udfff]/g;

/** Splits `text` around its links and mentions. The segments' texts, joined, equal `text`. */
export function splitLinks(text: string): LinkedSegment[] {
  const segments: LinkedSegment[] = [];
  let offset = 0;
  for (const match of linkify.match(text.replace(LINK_END_PATTERN, ' ')) ??
    []) {
    segments.push(...splitMentions(text.slice(offset, match.index)), {
      text: match.raw,
      // Android matches a scheme only in lower case.
      url: match.url.replace(/^\w+:/, scheme => scheme.toLowerCase()),
    });
    offset = match.lastIndex;
  }
  return [...segments, ...splitMentions(text.slice(offset))];
}

export function listUrls(text: string): string[] {
  return [...new Set(splitLinks(text).flatMap(segment => segment.url ?? []))];
}
