import { useMembershipSync } from '../hooks/useMembershipSync';
import { useChatSync } from '../hooks/useChatSync';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useKalSync } from '../hooks/useKalSync';
import { useUnfinishedPurchases } from '../hooks/useUnfinishedPurchases';
import { useLibrarySync } from '../screens/SavedPatterns/useLibrarySync';
import { useGetViewerQuery } from '../services/userEndpoints';

/** Runs the hooks that live as long as a user is signed in. */
export function MemberEffects(): null {
  useChatSync();
  useKalSync();
  useNotificationSync();
  useMembershipSync();
  useUnfinishedPurchases();
  useLibrarySync();
  useGetViewerQuery(undefined, { refetchOnFocus: true });
  return null;
}
