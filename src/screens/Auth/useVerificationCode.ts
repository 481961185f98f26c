import {
  CODE_MINUTES,
  type SendCodeRequest,
} from '@woolgather/domain/users/requests';
import { useEffect, useEffectEvent, useState } from 'react';
import { useQuery } from '../../hooks/useQuery';
import {
  queryPendingCode,
  useSendCodeMutation,
} from '../../services/authEndpoints';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sentCodeChanged } from '../../store/sessionSlice';

interface VerificationCode {
  /** How the unexpired code was sent, if there is one. */
  sentRequest?: SendCodeRequest;
  isPushPending: boolean;
  sendCode(request: SendCodeRequest): Promise<void>;
  discardCode(): void;
}

/** Sends a code by push as soon as the device has registered, unless one is already on its way. */
export function useVerificationCode(): VerificationCode {
  const dispatch = useAppDispatch();
  const { isPushRegistered, sentCode } = useAppSelector(state => state.session);
  const [requestCode, { isUninitialized }] = useSendCodeMutation();
  const [openedAtMs] = useState(Date.now);
  const [isPushPending, setIsPushPending] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const { data: pendingCode, error } = useQuery(queryPendingCode());
  const canSendPush = isPushRegistered && Boolean(pendingCode ?? error);
  // After a restart, only the server knows that a code was mailed.
  const mailedRequest =
    pendingCode?.email && !isDiscarded
      ? { email: pendingCode.email, keepEmail: true }
      : undefined;
  const sentRequest =
    sentCode && sentCode.expiresAtMs > openedAtMs
      ? sentCode.request
      : mailedRequest;

  async function sendCode(request: SendCodeRequest): Promise<void> {
    await requestCode(request).unwrap();
    dispatch(
      sentCodeChanged({
        request,
        expiresAtMs: Date.now() + CODE_MINUTES * 60_000,
      }),
    );
  }

  const handlePushRegistered = useEffectEvent(async () => {
    if (isUninitialized && !sentRequest) {
      setIsPushPending(true);
      // After a failure the screen asks for an email address instead.
      await Promise.allSettled([sendCode({})]);
      setIsPushPending(false);
    }
  });

  useEffect(() => {
    if (canSendPush) {
      handlePushRegistered();
    }
  }, [canSendPush]);

  return {
    sentRequest,
    isPushPending,
    sendCode,
    discardCode() {
      setIsDiscarded(true);
      dispatch(sentCodeChanged(undefined));
    },
  };
}
