import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../theme';

/** How far above the screen's lower edge the tab bar floats. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The gutters, and room below for the home bar or the floating tab bar. */
export function useScreenPadding() {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const offset = useTabBarOffset();
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: inTabs ? offset + TAB_BAR_HEIGHT + spacing.xl : offset,
  };
}
