import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { Composition } from '@/features/canvas/utils/composition';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { BuiltinPaletteGrid } from './builtin-palette-grid';
import { GradientFill } from './palette-swatch';
import { usePaletteStore } from '../stores/palette-store';
import { findCompositionPalette } from '../utils/find-palette';
import type { Palette } from '../utils/palette';

interface PaletteButtonProps {
  composition: Composition;
  onSelect: (palette: Palette) => Promise<void> | void;
  /** Receives unsaved colors to show on the aurora behind the sheet, then null. */
  onPreview: (colors: string[] | null) => void;
}

/** The floating chip that names the palette of `composition`, with the Palette Sheet that it opens. */
export function PaletteButton({ composition, onSelect }: PaletteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { isNarrow, isShort } = useWindowLayout();
  const userPalettes = useStore(usePaletteStore().state, (state) => state.records);
  const palette = findCompositionPalette(composition, userPalettes);
  const name = palette?.name ?? 'Custom';
  const selectAction = useAsyncAction(
    async (next: Palette) => onSelect(next),
    "Couldn't change the palette. Try again.",
  );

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
      {isOpen && (
        <Sheet title="Palettes" onClose={() => setIsOpen(false)} hasScrim={false} maxHeightFraction={isShort ? 1 : 0.6}>
          <BuiltinPaletteGrid selectedId={palette?.id} onSelect={selectAction.run} />
        </Sheet>
      )}
    </>
  );
}
