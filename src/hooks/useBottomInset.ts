import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that keeps content clear of the home indicator. On a tab the tab bar provides it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : bottom;
}
