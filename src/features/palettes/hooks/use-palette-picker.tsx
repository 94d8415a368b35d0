import { useState, type ReactElement, type ReactNode } from 'react';

import type { Composition } from '@/features/canvas/utils/composition';

import { PaletteButton } from '../components/palette-button';
import { PaletteSheet, type PaletteSelectionProps } from '../components/palette-sheet';

interface PalettePicker {
  button: ReactElement;
  /** The screen renders it outside any layout that a rotation remounts, so that an open form keeps its input. */
  sheet: ReactNode;
  /** What the aurora shows: the unsaved colors of an open form, or else those of the composition. */
  displayedColors: string[];
}

export function usePalettePicker(composition: Composition, onSelect: PaletteSelectionProps['onSelect']): PalettePicker {
  const [isOpen, setIsOpen] = useState(false);
  const [previewColors, setPreviewColors] = useState<string[] | null>(null);

  return {
    button: <PaletteButton composition={composition} onPress={() => setIsOpen(true)} />,
    sheet: isOpen && (
      <PaletteSheet
        composition={composition}
        onSelect={onSelect}
        onPreview={setPreviewColors}
        onClose={() => setIsOpen(false)}
      />
    ),
    displayedColors: previewColors ?? composition.colors,
  };
}
