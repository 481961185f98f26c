import { useEffect } from 'react';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useLibrarySync } from '../hooks/useLibrarySync';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useAppDispatch } from '../store/hooks';
import { removeSentJournalPhotos } from '../store/notebook/journalThunks';
import { refreshPremium } from '../store/premiumThunks';
import { queueUnfinishedPurchases } from '../store/purchaseThunks';

/** Runs the hooks that live as long as a user is signed in. */
export function MemberEffects(): null {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  usePushNotifications();
  useLibrarySync();

  useEffect(() => dispatch(removeSentJournalPhotos()), [dispatch]);

  useEffect(() => {
    if (isAppActive) {
      dispatch(refreshPremium());
      dispatch(queueUnfinishedPurchases());
    }
  }, [dispatch, isAppActive]);
  return null;
}
