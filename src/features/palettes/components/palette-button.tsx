import type { ReactElement } from 'react';

import type { Composition } from '@/features/canvas/utils/composition';

import type { Palette } from '../utils/palette';

export function PaletteButton(_props: {
  composition: Composition;
  onSelect: (palette: Palette) => Promise<void> | void;
  onPreview: (colors: string[] | null) => void;
}): ReactElement | null {
  return null;
}
