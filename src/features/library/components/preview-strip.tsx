import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getAspectRatio, KIT_FORMATS, type KitFormat } from '@/features/kits/utils/kit-formats';

const STRIP_ASPECT_RATIO = KIT_FORMATS.reduce((sum, format) => sum + getAspectRatio(format), 0);

interface PreviewStripProps {
  formats: readonly KitFormat[];
  /** The result covers a tile with the format's aspect ratio. */
  renderTile: (format: KitFormat) => ReactNode;
  /** Fills the space that the omitted formats leave, so that every strip has the same size. */
  backdrop?: ReactNode;
}

export function PreviewStrip({ formats, renderTile, backdrop }: PreviewStripProps): ReactElement {
  return (
    <View
      className="flex-row justify-center gap-1.5 overflow-hidden rounded-thumbnail"
      style={{ aspectRatio: STRIP_ASPECT_RATIO }}
    >
      {formats.length < KIT_FORMATS.length && <View className="absolute inset-0 opacity-disabled">{backdrop}</View>}
      {formats.map((format) => (
        <View
          key={format}
          className="shrink overflow-hidden rounded-thumbnail bg-surface-raised"
          style={{ width: `${(100 * getAspectRatio(format)) / STRIP_ASPECT_RATIO}%` }}
        >
          {renderTile(format)}
        </View>
      ))}
    </View>
  );
}
