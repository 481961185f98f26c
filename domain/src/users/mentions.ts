/** The most members that one text notifies. */
export const MAX_MENTIONS = 10;

// The leading character is captured, so that a mail address or a link's path is no mention.
const MENTION_PATTERN = /(^|[^\w@/])(@\w{3,20})(?![\w@])/g;
const TYPED_MENTION_PATTERN = /(^|[^\w@/])@(\w{0,20})$/;

export interface TextSegment {
  text: string;
  /** Set when `text` is a mention. */
  username?: string;
}

/** The segments' texts, joined, equal `text`. */
export function splitMentions(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(MENTION_PATTERN)) {
    const [, prefix, mention] = match;
    const start = match.index + prefix.length;
    segments.push(
      { text: text.slice(offset, start) },
      { text: mention, username: mention.slice(1) },
    );
    offset = start + mention.length;
  }
  return [...segments, { text: text.slice(offset) }].filter(
    segment => segment.text !== '',
  );
}

/** In lower case, each once. */
export function listMentionedUsernames(text: string): string[] {
  const usernames = splitMentions(text).flatMap(
    segment => segment.username?.toLowerCase() ?? [],
  );
  return [...new Set(usernames)].slice(0, MAX_MENTIONS);
}

/** The partial username at the end of `text`, or null when no mention is being typed. */
export function getTypedMention(text: string): string | null {
  return TYPED_MENTION_PATTERN.exec(text)?.[2] ?? null;
}

export function completeMention(text: string, username: string): string {
  return text.replace(TYPED_MENTION_PATTERN, `$1@${username} `);
}
