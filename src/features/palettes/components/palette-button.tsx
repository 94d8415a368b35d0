import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/chip-button';

import { PaletteSheet, type PaletteSelectionProps } from './palette-sheet';
import { GradientFill } from './palette-swatch';
import { useUserPalettes } from '../stores/palette-store';
import { findCompositionPalette } from '../utils/find-palette';

/** The floating chip that names the palette of `composition`, with the Palette Sheet that it opens. */
export function PaletteButton(props: PaletteSelectionProps): ReactElement {
  const { composition } = props;
  const [isOpen, setIsOpen] = useState(false);
  const name = findCompositionPalette(composition, useUserPalettes().records)?.name ?? 'Custom';

  return (
    <>
      <ChipButton label="Palette" value={name} onPress={() => setIsOpen(true)} className="shrink">
        <View className="h-5 w-5 overflow-hidden rounded-full">
          <GradientFill colors={composition.colors} />
        </View>
      </ChipButton>
      {isOpen && <PaletteSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
