import type { CurrentUser } from '@woolgather/domain/users/records';
import { useAppSelector } from '../store/hooks';
import { selectViewer } from '../store/sessionSlice';

/** The signed-in user. Throws on a guest screen. */
export function useViewer(): CurrentUser {
  return useAppSelector(selectViewer);
}
