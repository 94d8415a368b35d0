import type { Composition } from '@/features/canvas/utils/composition';

import { BUILTIN_PALETTES } from './builtin-palettes';
import { areColorsEqual, type Palette } from './palette';

/** The id is not enough: a restored Moment keeps the colors that its palette had when the Moment was saved. */
export function isPaletteApplied({ id, colors }: Palette, composition: Composition): boolean {
  return id === composition.params.paletteId && areColorsEqual(colors, composition.colors);
}

/** Returns the palette that `composition` shows, or undefined if that palette was since edited or deleted. */
export function findCompositionPalette(composition: Composition, userPalettes: Palette[]): Palette | undefined {
  return [...BUILTIN_PALETTES, ...userPalettes].find((palette) => isPaletteApplied(palette, composition));
}
