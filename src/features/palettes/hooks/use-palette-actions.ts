import { showConfirmation, showFailure } from '@/components/ui/toast';
import { useCanvasSettings, useCanvasStore } from '@/features/canvas/stores/canvas-store';
import { applyPalette, type Composition } from '@/features/canvas/utils/composition';

import { usePaletteStore, type PaletteContent } from '../stores/palette-store';
import { DEFAULT_PALETTE } from '../utils/builtin-palettes';
import { isPaletteApplied } from '../utils/find-palette';
import { areColorsEqual, type Palette } from '../utils/palette';

/** Each action rejects only if the palette itself is unchanged, so that a retry is always safe. */
export interface PaletteActions {
  selectPalette: (palette: Palette) => void;
  /** Also selects the new palette. */
  addPalette: (content: PaletteContent, source: 'photo' | 'user') => Promise<void>;
  updatePalette: (palette: Palette, content: PaletteContent) => Promise<void>;
  deletePalette: (palette: Palette) => Promise<void>;
}

function showSelectionFailure(error: unknown): void {
  showFailure(error, "Couldn't change the aurora's palette. Try again.");
}

/** Changes the user's palettes, and keeps both `composition` and the canvas in step; in the Lab these differ. */
export function usePaletteActions(
  composition: Composition,
  onSelect: (palette: Palette) => Promise<void> | void,
): PaletteActions {
  const paletteStore = usePaletteStore();
  const canvasStore = useCanvasStore();
  const canvasComposition = useCanvasSettings().composition;

  async function selectPalette(palette: Palette): Promise<void> {
    try {
      await onSelect(palette);
    } catch (error) {
      showSelectionFailure(error);
    }
  }

  async function replaceWhereApplied(palette: Palette, replacement: Palette): Promise<void> {
    if (isPaletteApplied(palette, canvasComposition)) {
      await canvasStore.updateComposition((current) => applyPalette(current, replacement)).catch(showSelectionFailure);
    }
    if (isPaletteApplied(palette, composition)) await selectPalette(replacement);
  }

  return {
    selectPalette: (palette) => void selectPalette(palette),
    async addPalette(content, source) {
      const palette = await paletteStore.addPalette(content, source);
      showConfirmation(`Saved “${palette.name}”`);
      await selectPalette(palette);
    },
    async updatePalette(palette, content) {
      const updatedPalette = await paletteStore.updatePalette(palette.id, content);
      if (!areColorsEqual(palette.colors, content.colors)) await replaceWhereApplied(palette, updatedPalette);
    },
    async deletePalette(palette) {
      await paletteStore.deletePalette(palette.id);
      showConfirmation(`Deleted “${palette.name}”`);
      await replaceWhereApplied(palette, DEFAULT_PALETTE);
    },
  };
}
