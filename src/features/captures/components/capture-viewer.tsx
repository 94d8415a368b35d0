import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DamageNotice } from '@/components/ui/damage-notice';
import { ExportButtons } from '@/components/ui/export-buttons';
import { IconButton } from '@/components/ui/icon-button';
import { ImageViewer } from '@/components/ui/image-viewer';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useExportActions } from '@/hooks/use-export-actions';
import { useFileChecks } from '@/hooks/use-file-checks';
import { useAdapters } from '@/services/adapters';
import { isDamaged } from '@/services/file-status';
import { formatDayAndTime, formatDimensions } from '@/utils/format';

import { saveCaptureToPhotos, shareCapture } from '../services/export-capture';
import { verifyCapture } from '../services/verify-capture';
import { useCaptureStore } from '../stores/capture-store';
import { getCaptureThumbnailPath, type Capture } from '../utils/capture';
import { getCaptureStatus } from '../utils/capture-status';

interface CaptureViewerProps {
  captures: Capture[];
  /** The capture on screen, one of `captures`. */
  capture: Capture;
  onSelect: (captureId: string | null) => void;
}

/** Pages through `captures` full screen. `onSelect(null)` closes it. */
export function CaptureViewer({ captures, capture, onSelect }: CaptureViewerProps): ReactElement {
  const adapters = useAdapters();
  const captureStore = useCaptureStore();
  const checkResults = useStore(captureStore.checkResults);
  const [isConfirming, setIsConfirming] = useState(false);
  const status = getCaptureStatus(capture, checkResults);
  const index = captures.indexOf(capture);
  const position = `${index + 1} of ${captures.length}`;

  const checkCapture = (id: string): Promise<unknown> => verifyCapture(adapters, captureStore, id, 'display');
  const checkAction = useAsyncAction(checkCapture, "Couldn't check the file. Try again.");
  const captureIds = useMemo(() => [capture.id], [capture.id]);
  useFileChecks(captureIds, checkCapture);
  const exportActions = useExportActions(
    () => shareCapture(adapters, captureStore, capture.id),
    () => saveCaptureToPhotos(adapters, captureStore, capture.id),
  );

  return (
    <>
      <ImageViewer
        // The gallery tracks an index, which would point at another capture once a new one is stored.
        key={captures.length}
        images={captures.map((item) => ({
          ...item,
          thumbnailPath: getCaptureThumbnailPath(item.id),
          isDamaged: isDamaged(getCaptureStatus(item, checkResults)),
        }))}
        initialIndex={index}
        onIndexChange={(newIndex) => onSelect(captures[newIndex]?.id ?? null)}
        title={formatDayAndTime(capture.createdAt)}
        subtitle={capture.width > 0 ? `${formatDimensions(capture)} · ${position}` : position}
        menu={<IconButton label="Delete" icon={Trash} variant="filled" onPress={() => setIsConfirming(true)} />}
        footer={
          isDamaged(status) ? (
            <DamageNotice status={status} onCheckAgain={() => checkAction.run(capture.id)} />
          ) : (
            <ExportButtons {...exportActions} />
          )
        }
        onClose={() => onSelect(null)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this capture?"
          message="It is removed from Polarglow. This can't be undone. Copies you saved or shared stay."
          confirmLabel="Delete"
          onConfirm={() => captureStore.remove(capture.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
