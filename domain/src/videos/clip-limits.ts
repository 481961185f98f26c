import {
  convertToMegabytes,
  MAX_CLIP_BYTES,
  MAX_CLIP_SECONDS,
} from '../limits.ts';

export const CLIP_TOO_LONG_MESSAGE = `Videos can be up to ${MAX_CLIP_SECONDS} seconds long`;
export const CLIP_TOO_LARGE_MESSAGE = `Videos can be up to ${convertToMegabytes(MAX_CLIP_BYTES)} MB`;

export function roundDuration(seconds: number): number {
  return Math.max(1, Math.round(seconds));
}

/** Compares whole seconds, because a camera set to the limit overshoots it by a frame or two. */
export function isClipTooLong(seconds: number): boolean {
  return roundDuration(seconds) > MAX_CLIP_SECONDS;
}
