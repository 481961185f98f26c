import { useAppSelector } from '../store/hooks';
import type { Preferences } from '../store/preferencesSlice';

export function usePreferences(): Preferences {
  return useAppSelector(state => state.preferences);
}
