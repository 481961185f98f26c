import type { Video } from '@woolgather/domain/videos/records';
import { useEffect, useState } from 'react';
import { invalidateTags } from '../../services/baseApi';
import { useGetVideoQuery } from '../../services/videoEndpoints';
import { useAppDispatch } from '../../store/hooks';

const POLLING_INTERVAL_MS = 2000;

/** Polls a video that was processing at mount, and reloads the lists once it has been published or has failed. */
export function useProcessingPoll({ id, status }: Video): void {
  const dispatch = useAppDispatch();
  const [isPolling, setIsPolling] = useState(status === 'processing');
  const { currentData } = useGetVideoQuery(id, {
    skip: !isPolling,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const hasFinished =
    isPolling &&
    currentData !== undefined &&
    currentData.status !== 'processing';

  useEffect(() => {
    if (hasFinished) {
      setIsPolling(false);
      dispatch(invalidateTags(['VideoList']));
    }
  }, [hasFinished, dispatch]);
}
