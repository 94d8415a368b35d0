import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/design-tokens';
import { useAccessibilitySettings } from '@/hooks/use-accessibility-settings';

import { FadingControl, useAreControlsVisible } from './controls-visibility';

const FILL_COLORS = {
  glass: colors.transparent,
  blur: colors.floatingFill,
  flat: colors.floatingFill,
  opaque: colors.surfaceRaised,
};

function getMaterial(isTransparencyReduced: boolean): keyof typeof FILL_COLORS {
  if (isTransparencyReduced) return 'opaque';
  if (Platform.OS !== 'ios') return 'flat';
  return isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? 'glass' : 'blur';
}

interface FloatingSurfaceProps extends PropsWithChildren {
  radius?: keyof typeof radii;
  /** Layout classes for the outer view. */
  className?: string;
}

/** The backing of a control over artwork: Liquid Glass on iOS 26, blur on older iOS, a flat fill on Android. */
export function FloatingSurface({ radius = 'full', className = '', children }: FloatingSurfaceProps): ReactElement {
  const material = getMaterial(useAccessibilitySettings().isTransparencyReduced);
  const isVisible = useAreControlsVisible();
  const borderRadius = radii[radius];
  const effectStyle = [StyleSheet.absoluteFill, { borderRadius, overflow: 'hidden' as const }];

  // iOS stops rendering a visual effect under a translucent ancestor, so the effect is a sibling of the fading view.
  return (
    <View className={`${isVisible ? '' : 'pointer-events-none'} ${className}`}>
      {material === 'glass' && (
        <GlassView
          colorScheme="dark"
          tintColor={colors.floatingFill}
          glassEffectStyle={{ style: isVisible ? 'regular' : 'none', animate: true }}
          style={effectStyle}
        />
      )}
      {material === 'blur' && isVisible && <BlurView tint="dark" intensity={40} style={effectStyle} />}
      <FadingControl style={{ borderRadius, backgroundColor: FILL_COLORS[material] }}>
        <View className="pointer-events-none absolute inset-0 border border-outline" style={{ borderRadius }} />
        {children}
      </FadingControl>
    </View>
  );
}
