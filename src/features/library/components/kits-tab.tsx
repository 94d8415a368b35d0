import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SPACING_UNIT } from '@/constants/design-tokens';
import { useStoredKits } from '@/features/kits/hooks/use-stored-kits';
import { verifyKit } from '@/features/kits/services/verify-kit';
import { useKitStore } from '@/features/kits/stores/kit-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useAdapters } from '@/services/adapters';

import { KitCard } from './kit-card';
import { LibraryGrid } from './library-grid';
import { LibraryPlaceholder } from './library-placeholder';
import { createGridRows } from '../utils/grid-rows';

const MIN_COLUMN_WIDTH = 330;
const MAX_COLUMN_COUNT = 2;

export function KitsTab(): ReactElement {
  const adapters = useAdapters();
  const kitStore = useKitStore();
  const status = useStore(kitStore.state, (state) => state.status);
  const kits = useStoredKits();
  const { width } = useWindowLayout();
  const columnCount = width >= MAX_COLUMN_COUNT * MIN_COLUMN_WIDTH ? MAX_COLUMN_COUNT : 1;
  const rows = useMemo(() => createGridRows(kits, columnCount), [kits, columnCount]);

  if (kits.length === 0) return <LibraryPlaceholder tab="kits" status={status} onRetry={kitStore.load} />;
  return (
    <LibraryGrid
      rows={rows}
      columnCount={columnCount}
      gap={3 * SPACING_UNIT}
      renderItem={(kit) => <KitCard kit={kit} />}
      checkItem={(kitId) => verifyKit(adapters, kitStore, kitId, 'display')}
    />
  );
}
