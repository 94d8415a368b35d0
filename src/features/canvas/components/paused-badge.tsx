import type { ReactElement } from 'react';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

export function PausedBadge({ isDueToReducedMotion }: { isDueToReducedMotion: boolean }): ReactElement {
  return (
    <FloatingSurface className="self-center">
      <Text role="status" variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="px-3.5 py-2">
        {isDueToReducedMotion ? 'Paused for Reduce Motion' : 'Paused'}
      </Text>
    </FloatingSurface>
  );
}
