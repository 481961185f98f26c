import { fileURLToPath } from 'node:url';
import type { MotifName } from '../pictures/motifs.ts';

export const CLIP_SIZE = { width: 540, height: 960 };
export const ROWS_PER_SECOND = 2;

export interface SampleClip {
  motif: MotifName;
  /** One repeat of the motif, so that the clip loops without a jump. */
  rowCount: number;
  /** `#RRGGBB`, main color first. */
  colors: string[];
  backdropColor: string;
}

export const SAMPLE_CLIPS = {
  hearts: {
    motif: 'hearts',
    rowCount: 12,
    colors: ['#F2EBDD', '#B3264F', '#5F7561'],
    backdropColor: '#3B4A45',
  },
  'fair-isle': {
    motif: 'fairIsle',
    rowCount: 21,
    colors: ['#E8DFCB', '#1F4E79', '#D9A441', '#A8452F'],
    backdropColor: '#2B3442',
  },
  chevron: {
    motif: 'chevron',
    rowCount: 15,
    colors: ['#C9694A', '#F1E3C8', '#2F6468'],
    backdropColor: '#4A3630',
  },
  lattice: {
    motif: 'lattice',
    rowCount: 8,
    colors: ['#5B3A63', '#EFE4DA', '#D9A441'],
    backdropColor: '#8A6F73',
  },
} satisfies Record<string, SampleClip>;

export type SampleClipName = keyof typeof SAMPLE_CLIPS;

export function getClipPath(
  name: string,
  extension: 'mp4' | 'webp' = 'mp4',
): string {
  return fileURLToPath(new URL(`${name}.${extension}`, import.meta.url));
}
