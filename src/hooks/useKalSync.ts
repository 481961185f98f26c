import { invalidateTags } from '../services/baseApi';
import { getKalTag, listKalTags } from '../services/kalEndpoints';
import { useAppDispatch } from '../store/hooks';
import { receiveCheer, receiveMilestone } from '../store/milestoneCache';
import { useBatchedInvalidation } from './useBatchedInvalidation';
import { useRealtimeEvent } from './useRealtimeEvent';

/** The events of one window share a refetch, so a burst of joins does not cost every member a request for each. */
const BATCH_WINDOW_MS = 600;

/** Keeps the cached KALs and timelines current. */
export function useKalSync(): void {
  const dispatch = useAppDispatch();
  const scheduleRefetch = useBatchedInvalidation(BATCH_WINDOW_MS);

  useRealtimeEvent('connect', () =>
    dispatch(invalidateTags(['Kal', 'KalList', 'Milestones'])),
  );
  useRealtimeEvent('kal:closed', ({ kalId }) =>
    dispatch(invalidateTags(listKalTags(kalId))),
  );
  useRealtimeEvent('kal:left', ({ kalId }) =>
    dispatch(invalidateTags(listKalTags(kalId))),
  );
  useRealtimeEvent('kal:updated', ({ kalId }) =>
    scheduleRefetch(listKalTags(kalId)),
  );
  useRealtimeEvent('milestone:deleted', ({ kalId }) =>
    scheduleRefetch(listKalTags(kalId)),
  );
  useRealtimeEvent('milestone:cheer', cheer => dispatch(receiveCheer(cheer)));
  useRealtimeEvent('milestone:new', milestone => {
    dispatch(receiveMilestone(milestone));
    scheduleRefetch([getKalTag(milestone.kalId), 'KalList']);
  });
}
