import { useState, type ReactElement } from 'react';

import { DamageNotice } from '@/components/ui/damage-notice';
import { ExportButtons } from '@/components/ui/export-buttons';
import { ImageViewer } from '@/components/ui/image-viewer';
import { isDamaged } from '@/services/file-status';
import { formatDimensions } from '@/utils/format';
import { formatByteSize } from '@/utils/format-byte-size';

import { useKitActions } from '../hooks/use-kit-actions';
import { useKitStatus } from '../hooks/use-kit-status';
import type { Kit } from '../utils/kit';
import { FORMAT_LABELS, type KitFormat } from '../utils/kit-formats';
import { getOutputThumbnailPath } from '../utils/kit-paths';

interface KitViewerProps {
  kit: Kit;
  initialFormat: KitFormat;
  onClose: () => void;
}

/** Shows the kit's PNGs full screen and exports the current one alone. */
export function KitViewer({ kit, initialFormat, onClose }: KitViewerProps): ReactElement | null {
  const initialIndex = kit.outputs.findIndex(({ format }) => format === initialFormat);
  const [index, setIndex] = useState(initialIndex);
  const output = kit.outputs[index];
  const { status, fileStatuses } = useKitStatus(kit);
  const { exportActions, checkAgain } = useKitActions(kit, output?.format);
  if (!output) return null;

  return (
    <ImageViewer
      images={kit.outputs.map(({ format, path, width, height }) => ({
        path,
        width,
        height,
        thumbnailPath: getOutputThumbnailPath(kit.id, format),
        isDamaged: isDamaged(fileStatuses[path]),
      }))}
      initialIndex={initialIndex}
      onIndexChange={setIndex}
      title={`${FORMAT_LABELS[output.format]} wallpaper`}
      subtitle={`${formatDimensions(output)} · ${formatByteSize(output.bytes)}`}
      footer={
        isDamaged(status) ? (
          <DamageNotice status={status} onCheckAgain={checkAgain} />
        ) : (
          <ExportButtons {...exportActions} />
        )
      }
      onClose={onClose}
    />
  );
}
