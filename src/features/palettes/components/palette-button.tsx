import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/chip-button';
import type { Composition } from '@/features/canvas/utils/composition';

import { GradientFill } from './palette-swatch';
import { useUserPalettes } from '../stores/palette-store';
import { findCompositionPalette } from '../utils/find-palette';

/** The floating chip that names the palette of `composition`. */
export function PaletteButton({
  composition,
  onPress,
}: {
  composition: Composition;
  onPress: () => void;
}): ReactElement {
  const name = findCompositionPalette(composition, useUserPalettes().records)?.name ?? 'Custom';
  return (
    <ChipButton label="Palette" value={name} onPress={onPress} className="shrink">
      <View className="h-5 w-5 overflow-hidden rounded-full">
        <GradientFill colors={composition.colors} />
      </View>
    </ChipButton>
  );
}
