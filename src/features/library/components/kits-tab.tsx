import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { NameSheet } from '@/components/ui/name-sheet';
import { SPACING_UNIT } from '@/constants/design-tokens';
import { useStoredKits } from '@/features/kits/hooks/use-stored-kits';
import { renameKit } from '@/features/kits/services/rename-kit';
import { verifyKit } from '@/features/kits/services/verify-kit';
import { useKitStore } from '@/features/kits/stores/kit-store';
import type { Kit } from '@/features/kits/utils/kit';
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
  // A rotation remounts the cards, so the sheet that holds typed text lives here.
  const [renamedKit, setRenamedKit] = useState<Kit | null>(null);
  const columnCount = width >= MAX_COLUMN_COUNT * MIN_COLUMN_WIDTH ? MAX_COLUMN_COUNT : 1;
  const rows = useMemo(() => createGridRows(kits, columnCount), [kits, columnCount]);

  if (kits.length === 0) return <LibraryPlaceholder tab="kits" status={status} onRetry={kitStore.load} />;
  return (
    <>
      <LibraryGrid
        rows={rows}
        columnCount={columnCount}
        gap={3 * SPACING_UNIT}
        renderItem={(kit) => <KitCard kit={kit} onRename={setRenamedKit} />}
        checkItem={(kitId) => verifyKit(adapters, kitStore, kitId, 'display')}
      />
      {renamedKit && (
        <NameSheet
          title="Rename"
          initialName={renamedKit.name}
          onSave={(name) => renameKit(adapters, kitStore, renamedKit.id, name)}
          onClose={() => setRenamedKit(null)}
        />
      )}
    </>
  );
}
