import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { spacing } from '@/constants/theme';

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height that content must stay above: the tab bar in a tab, otherwise the safe area. */
export function useBottomInset(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();
  return isInsideTab ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
}
