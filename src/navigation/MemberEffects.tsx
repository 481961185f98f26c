import { useMembershipSync } from '../hooks/useMembershipSync';
import { useRefetchTriggers } from '../hooks/useRefetchTriggers';
import { useUnfinishedPurchases } from '../hooks/useUnfinishedPurchases';
import { useGetViewerQuery } from '../services/userEndpoints';

/** Runs the hooks that live as long as a user is signed in. */
export function MemberEffects(): null {
  useRefetchTriggers();
  useMembershipSync();
  useUnfinishedPurchases();
  useGetViewerQuery(undefined, { refetchOnFocus: true });
  return null;
}
