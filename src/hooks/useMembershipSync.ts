import { useEffect, useRef } from 'react';
import { invalidateTags } from '../services/baseApi';
import { BILLING_TAGS } from '../services/billingEndpoints';
import { useAppDispatch } from '../store/hooks';
import { useRealtimeEvent } from './useRealtimeEvent';
import { useViewer } from './useViewer';

/** Follows purchases and lapses, also those from another device, and refetches what depends on Premium. */
export function useMembershipSync(): void {
  const { premium } = useViewer();
  const dispatch = useAppDispatch();
  const wasPremiumRef = useRef(premium);

  function refetchBilling(): void {
    dispatch(invalidateTags(BILLING_TAGS));
  }
  useRealtimeEvent('billing:changed', refetchBilling);
  useRealtimeEvent('connect', refetchBilling);

  useEffect(() => {
    if (wasPremiumRef.current !== premium) {
      wasPremiumRef.current = premium;
      dispatch(invalidateTags(['Viewer', 'Membership', 'MemberContent']));
    }
  }, [premium, dispatch]);
}
