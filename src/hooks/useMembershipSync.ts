import { useEffect, useRef } from 'react';
import { billingEndpoints } from '../services/billingEndpoints';
import { useAppDispatch } from '../store/hooks';
import { useViewer } from './useViewer';

/** Refetches what depends on Premium, such as a KAL's lock, when it starts or lapses. */
export function useMembershipSync(): void {
  const { premium } = useViewer();
  const dispatch = useAppDispatch();
  const wasPremiumRef = useRef(premium);

  useEffect(() => {
    if (wasPremiumRef.current !== premium) {
      wasPremiumRef.current = premium;
      dispatch(
        billingEndpoints.util.invalidateTags([
          'Viewer',
          'Membership',
          'MemberContent',
        ]),
      );
    }
  }, [premium, dispatch]);
}
