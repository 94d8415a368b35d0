import type { Composition } from '@/features/canvas/utils/composition';

import { BUILTIN_PALETTES } from './builtin-palettes';
import { areColorsEqual, type Palette } from './palette';

/** Returns the palette that `composition` shows, or undefined if that palette was since edited or deleted. */
export function findCompositionPalette(composition: Composition, userPalettes: Palette[]): Palette | undefined {
  return [...BUILTIN_PALETTES, ...userPalettes].find(
    ({ id, colors }) => id === composition.params.paletteId && areColorsEqual(colors, composition.colors),
  );
}
