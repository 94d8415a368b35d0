import { useNavigation } from '@react-navigation/native';

import type { Confirmation } from '@/components/ui/confirm-sheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useExportActions, type ExportActions } from '@/hooks/use-export-actions';
import { useAdapters } from '@/services/adapters';

import { saveKitToPhotos, shareKit } from '../services/export-kit';
import { renameKit } from '../services/rename-kit';
import { verifyKit } from '../services/verify-kit';
import { useKitStore, type KitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';
import type { KitFormat } from '../utils/kit-formats';

interface KitActions {
  exportActions: ExportActions;
  checkAgain: () => void;
  navigateToCanvas: () => void;
  saveName: (name: string) => Promise<void>;
  deletion: Confirmation;
}

export function createKitDeletion(kitStore: KitStore, kit: Kit): Confirmation {
  return {
    title: `Delete “${kit.name}”?`,
    message: "Its wallpapers are removed from Polarglow. This can't be undone. Copies you saved or shared stay.",
    confirmLabel: 'Delete',
    onConfirm: () => kitStore.remove(kit.id),
  };
}

/** Given `format`, the export actions cover that PNG alone. */
export function useKitActions(kit: Kit, format?: KitFormat): KitActions {
  const adapters = useAdapters();
  const kitStore = useKitStore();
  const navigation = useNavigation();
  const checkAction = useAsyncAction(
    () => verifyKit(adapters, kitStore, kit.id, 'display'),
    "Couldn't check the files. Try again.",
  );
  const exportActions = useExportActions(
    () => shareKit(adapters, kitStore, kit.id, format),
    () => saveKitToPhotos(adapters, kitStore, kit.id, format),
  );

  return {
    exportActions,
    checkAgain: checkAction.run,
    navigateToCanvas: () => navigation.navigate('Canvas'),
    saveName: (name) => renameKit(adapters, kitStore, kit.id, name),
    deletion: createKitDeletion(kitStore, kit),
  };
}
