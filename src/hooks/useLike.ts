import type { LikeState } from '@woolgather/domain/engagement/records';
import type { EngagementTargetType } from '@woolgather/domain/engagement/targets';
import { useDevice } from '../contexts/DeviceContext';
import { useAppDispatch } from '../store/hooks';
import { queueWrite } from '../store/outbox/outboxThunks';

export interface Like extends LikeState {
  toggleLike: () => void;
}

export function useLike(
  type: EngagementTargetType,
  { id, liked, likeCount }: LikeState & { id: string },
): Like {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();

  function toggleLike(): void {
    if (!liked) {
      haptics.trigger('impact');
    }
    dispatch(queueWrite('like', { target: { type, id }, liked: !liked }));
  }

  return { liked, likeCount, toggleLike };
}
