import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SPACING_UNIT } from '@/constants/design-tokens';
import { CaptureViewer } from '@/features/captures/components/capture-viewer';
import { verifyCapture } from '@/features/captures/services/verify-capture';
import { useCaptureStore } from '@/features/captures/stores/capture-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useAdapters } from '@/services/adapters';
import { sortNewestFirst } from '@/utils/sort-newest-first';

import { CaptureTile } from './capture-tile';
import { LibraryGrid } from './library-grid';
import { LibraryPlaceholder } from './library-placeholder';
import { createDatedGridRows } from '../utils/grid-rows';

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = { phone: 120, tablet: 180 };

export function CapturesTab(): ReactElement {
  const adapters = useAdapters();
  const captureStore = useCaptureStore();
  const { status, records } = useStore(captureStore.state);
  const { width, isTablet } = useWindowLayout();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH[isTablet ? 'tablet' : 'phone']), MIN_COLUMN_COUNT);
  const captures = useMemo(() => sortNewestFirst(records), [records]);
  const rows = useMemo(() => createDatedGridRows(captures, columnCount), [captures, columnCount]);
  const viewedCapture = captures.find((capture) => capture.id === viewedId);

  if (captures.length === 0) return <LibraryPlaceholder tab="captures" status={status} onRetry={captureStore.load} />;
  return (
    <>
      <LibraryGrid
        rows={rows}
        columnCount={columnCount}
        gap={2 * SPACING_UNIT}
        renderItem={(capture) => <CaptureTile capture={capture} onOpen={setViewedId} />}
        checkItem={(captureId) => verifyCapture(adapters, captureStore, captureId, 'display')}
      />
      {viewedCapture && <CaptureViewer captures={captures} capture={viewedCapture} onSelect={setViewedId} />}
    </>
  );
}
