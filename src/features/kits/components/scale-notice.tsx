import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatDimensions } from '@/utils/format';

import type { KitEditor } from '../hooks/use-kit-editor';
import { computeCropWindow } from '../utils/crop';
import { FORMAT_SIZES } from '../utils/kit-formats';

/** "2.2×". A scale above 1 never reads as "1.0×". */
function formatScale(scale: number): string {
  return `${scale < 1.1 ? Math.max(scale, 1.01).toFixed(2) : scale.toFixed(1)}×`;
}

/** Says whether the previewed format is enlarged, and offers the other source. */
export function ScaleNotice({ editor: { draft, preview, selectSource } }: { editor: KitEditor }): ReactElement {
  const formatSize = FORMAT_SIZES[draft.previewFormat];
  const { scale, upscaled } = computeCropWindow(preview.sourceSize, formatSize, draft.crop);
  // No-break spaces keep the dimensions on one line.
  const dimensions = formatDimensions(formatSize).replaceAll(' ', '\u00a0');
  const action =
    draft.sourceType === 'captured'
      ? { label: 'Use wide scene', onPress: () => selectSource('wide') }
      : { label: 'Use as captured', onPress: () => selectSource('captured') };

  return upscaled ? (
    <Notice
      tone="warning"
      icon={Scaling}
      message={`Enlarged ${formatScale(scale)} to ${dimensions}.`}
      action={action}
    />
  ) : (
    <Notice tone="neutral" icon={CircleCheck} message={`Full detail at ${dimensions}.`} action={action} />
  );
}
