import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, useId, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/design-tokens';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** The color of the faint glow behind every page. The app sets it from the current palette. */
export const PageTintContext = createContext<string>(colors.success);

function PageTint(): ReactElement {
  const color = useContext(PageTintContext);
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-[55%]">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="80%" cy="0%" fx="80%" fy="0%" r="100%">
            <Stop offset={0} stopColor={color} stopOpacity={0.2} />
            <Stop offset={0.45} stopColor={color} stopOpacity={0.07} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Darkens a list where it scrolls under the tab bar, so that its text does not show through the labels. */
function BottomFade({ height }: { height: number }): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0" style={{ height }}>
      <LinearGradient
        colors={[colors.backgroundClear, colors.backgroundFade]}
        locations={[0, 0.35]}
        style={{ flex: 1 }}
      />
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  /**
   * Where the content ends: above the home indicator, above the tab bar, or at the window edge. With `edge`, a list
   * scrolls under the tab bar and pads its own end by `tabBarInset`.
   */
  bottom?: 'safeArea' | 'tabBar' | 'edge';
}

/** A tinted page whose content stays inside the safe area and the page margins. */
export function Screen({ bottom = 'safeArea', children }: ScreenProps): ReactElement {
  const { padding, tabBarInset } = useWindowLayout();
  const paddingBottom = { safeArea: padding.bottom, tabBar: tabBarInset, edge: 0 }[bottom];
  return (
    <View className="flex-1 bg-background">
      <PageTint />
      <View
        className="flex-1 gap-3"
        style={{ paddingTop: padding.top, paddingLeft: padding.left, paddingRight: padding.right, paddingBottom }}
      >
        {children}
      </View>
      {bottom === 'edge' && <BottomFade height={tabBarInset} />}
    </View>
  );
}
