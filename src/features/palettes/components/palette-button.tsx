import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { PaletteSheet, type PaletteSelectionProps } from './palette-sheet';
import { GradientFill } from './palette-swatch';
import { useUserPalettes } from '../stores/palette-store';
import { findCompositionPalette } from '../utils/find-palette';

/** The floating chip that names the palette of `composition`, with the Palette Sheet that it opens. */
export function PaletteButton(props: PaletteSelectionProps): ReactElement {
  const { composition } = props;
  const [isOpen, setIsOpen] = useState(false);
  const { isNarrow } = useWindowLayout();
  const name = findCompositionPalette(composition, useUserPalettes().records)?.name ?? 'Custom';

  return (
    <>
      <FloatingSurface className="shrink">
        <Pressable
          role="button"
          aria-label={`Palette: ${name}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(true)}
          className={`h-touch-target flex-row items-center active:opacity-disabled ${isNarrow ? 'gap-1.5 px-2.5' : 'gap-2 px-3.5'}`}
        >
          <View className="h-5 w-5 overflow-hidden rounded-full">
            <GradientFill colors={composition.colors} />
          </View>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="shrink">
            {name}
          </Text>
          <Icon icon={ChevronDown} size="small" />
        </Pressable>
      </FloatingSurface>
      {isOpen && <PaletteSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
