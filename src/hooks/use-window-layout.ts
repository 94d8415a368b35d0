import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { breakpoints, sizes, SPACING_UNIT } from '@/constants/design-tokens';

export interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  /** Decided by window size, so a rotated phone and a narrow Split View pane are not tablets. */
  isTablet: boolean;
  /** The window is too narrow for labels beside icons at their usual spacing. */
  isNarrow: boolean;
  /** The window is too low to stack a picture above its controls, as on a rotated phone. */
  isShort: boolean;
  /** A tablet in either orientation, or a rotated phone. */
  isWide: boolean;
  /** Distances from the window edges to the content: safe-area insets and the page margin. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** Distance from the bottom of the window to content that must stay clear of the tab bar. */
  tabBarInset: number;
}

const EDGE_GAP = 3 * SPACING_UNIT;

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = width >= breakpoints.tabletWidth && height >= breakpoints.tabletHeight;
  const isNarrow = width < breakpoints.narrowWidth;
  const isLandscape = width > height;
  const isShort = isLandscape && height < breakpoints.tabletHeight;
  const phoneMargin = isNarrow ? sizes.narrowPhoneMargin : sizes.phoneMargin;
  const margin = isTablet ? sizes.tabletMargin : phoneMargin;
  const padding = {
    top: insets.top + (isTablet ? 2 * EDGE_GAP : EDGE_GAP),
    right: Math.max(insets.right, margin),
    bottom: Math.max(insets.bottom, isTablet ? margin : EDGE_GAP),
    left: Math.max(insets.left, margin),
  };
  const tabBarInset = padding.bottom + (isShort ? sizes.touchTarget : sizes.tabBar) + EDGE_GAP;

  return {
    width,
    height,
    isLandscape,
    isTablet,
    isNarrow,
    isShort,
    isWide: isTablet || isShort,
    padding,
    tabBarInset,
  };
}
