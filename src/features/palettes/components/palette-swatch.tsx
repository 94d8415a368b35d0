import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent with `colors`, blended from left to right. The parent clips it. */
export function GradientFill({ colors }: { colors: string[] }): ReactElement {
  return (
    <LinearGradient
      colors={colors as [string, string, ...string[]]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PaletteSwatchProps {
  colors: string[];
  /** `stripes` shows each color exactly; `gradient` blends them as the aurora does. */
  variant: 'gradient' | 'stripes';
  isSelected: boolean;
}

export function PaletteSwatch({ colors, variant, isSelected }: PaletteSwatchProps): ReactElement {
  return (
    <View className={`rounded-card border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}>
      <View className="h-12 flex-row overflow-hidden rounded-field">
        {variant === 'gradient' ? (
          <GradientFill colors={colors} />
        ) : (
          colors.map((color, index) => <View key={index} className="flex-1" style={{ backgroundColor: color }} />)
        )}
        <View className="absolute inset-0 rounded-field border border-outline" />
      </View>
    </View>
  );
}
