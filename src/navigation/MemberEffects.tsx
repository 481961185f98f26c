import { useRefetchTriggers } from '../hooks/useRefetchTriggers';
import { useGetViewerQuery } from '../services/userEndpoints';

/** Runs the hooks that live as long as a user is signed in. */
export function MemberEffects(): null {
  useRefetchTriggers();
  useGetViewerQuery(undefined, { refetchOnFocus: true });
  return null;
}
