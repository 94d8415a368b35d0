import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING_UNIT } from '@/constants/design-tokens';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { Size } from '@/utils/geometry';

import type { KitFormat } from '../utils/kit-formats';
import { computeMosaicLayout } from '../utils/mosaic-layout';

const TILE_GAP = 2 * SPACING_UNIT;

interface FormatMosaicProps {
  /** One to three formats, in the order of `KIT_FORMATS`. */
  formats: readonly KitFormat[];
  /** The result is clipped to a rounded tile of `size`. */
  renderTile: (format: KitFormat, size: Size) => ReactNode;
}

/** Fills the remaining space of its parent with one tile per format, each at the format's aspect ratio. */
export function FormatMosaic({ formats, renderTile }: FormatMosaicProps): ReactElement {
  const [bounds, handleLayout] = useMeasuredSize();
  const tiles = bounds ? computeMosaicLayout(formats, bounds, TILE_GAP) : [];

  return (
    <View testID="format-mosaic" onLayout={handleLayout} className="min-h-32 flex-1">
      {tiles.map(({ format, left, top, width, height }) => (
        <View
          key={format}
          className="absolute overflow-hidden rounded-field bg-surface"
          style={{ left, top, width, height }}
        >
          {renderTile(format, { width, height })}
        </View>
      ))}
    </View>
  );
}
