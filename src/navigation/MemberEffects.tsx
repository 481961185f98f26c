import { useChatSync } from '../hooks/useChatSync';
import { useKalSync } from '../hooks/useKalSync';
import { useLibrarySync } from '../hooks/useLibrarySync';
import { useMembershipSync } from '../hooks/useMembershipSync';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useUnfinishedPurchases } from '../hooks/useUnfinishedPurchases';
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
