import { useCallback } from 'react';
import { useGatedAction } from './useGatedAction';

/** Returns a function that runs `action` for a verified viewer. Anyone else must confirm a code on Verify first. */
export function useVerifiedAction(): (action: () => void) => void {
  const runGated = useGatedAction();
  return useCallback(
    action =>
      runGated(
        { isMet: viewer => viewer.verified, route: { name: 'Verify' } },
        action,
      ),
    [runGated],
  );
}
