import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;

export const useIsInTabs = () => use(BottomTabBarHeightContext) !== undefined;

/** How much of the bottom of the screen the home bar, and the floating tab bar, take. */
export function useClearance() {
  const bottom = Math.max(useSafeAreaInsets().bottom, 10);
  return useIsInTabs() ? bottom + TAB_BAR_HEIGHT : bottom;
}
