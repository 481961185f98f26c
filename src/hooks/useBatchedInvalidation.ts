import { useEffect, useRef } from 'react';
import { invalidateTags } from '../services/baseApi';
import type { CacheTag } from '../services/cacheTags';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that collects tags for `windowMs` and then invalidates them together, so a burst of events costs one refetch. */
export function useBatchedInvalidation(
  windowMs: number,
): (tags: CacheTag[]) => void {
  const dispatch = useAppDispatch();
  const pendingTags = useRef<CacheTag[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  return tags => {
    pendingTags.current.push(...tags);
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      dispatch(invalidateTags(pendingTags.current.splice(0)));
    }, windowMs);
  };
}
