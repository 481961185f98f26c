import { useDeferredValue, type ReactNode } from 'react';

/** False in a component's first render, and true in the low-priority render that follows it. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}

interface DeferredProps {
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` after the first frame, so that a screen or sheet starts to slide in without waiting for them. */
export function Deferred({ placeholder, children }: DeferredProps): ReactNode {
  return useIsPastFirstFrame() ? children : placeholder;
}
