import type { LikeState } from '@woolgather/domain/engagement/records';
import type { EngagementTargetType } from '@woolgather/domain/engagement/targets';
import { showErrorToast } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setLiked } from '../store/likesSlice';

export interface Like extends LikeState {
  toggleLike: () => void;
}

export function useLike(
  type: EngagementTargetType,
  record: LikeState & { id: string },
): Like {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const liked =
    useAppSelector(state => state.likes[record.id]?.liked) ?? record.liked;

  function toggleLike(): void {
    if (!liked) {
      haptics.trigger('impact');
    }
    dispatch(setLiked({ type, id: record.id }, !liked)).catch(showErrorToast);
  }

  return {
    liked,
    likeCount: record.likeCount + Number(liked) - Number(record.liked),
    toggleLike,
  };
}
