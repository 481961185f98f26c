import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_PATTERN_TITLE_LENGTH } from './requests.ts';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|webp|gif|tiff?|avif|hei[cf])$/i;

/** "harbor_yoke.pdf" becomes "harbor yoke". */
export function deriveTitle(fileName: string): string {
  const words = fileName
    .replace(EXTENSION_PATTERN, '')
    .replace(/[\s_\0]+/g, ' ')
    .trim();
  const title = [...splitGraphemes(words)].slice(0, MAX_PATTERN_TITLE_LENGTH);
  return title.join('') || 'Pattern';
}

/** Names the original for a file system. */
export function getOriginalName(title: string, extension: string): string {
  const name = [...title.replace(/[\s/\\:*?"<>|#%]+/g, ' ')].slice(0, 60);
  return `${name.join('').replace(/^[. ]+| +$/g, '') || 'Pattern'}.${extension}`;
}
