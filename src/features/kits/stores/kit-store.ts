import type { Adapters } from '@/services/adapters';
import { createFileCollection, type FileCollection } from '@/services/file-collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { cleanUpInterruptedKits, restoreKit } from '../services/kit-recovery';
import { kitSchema, type Kit } from '../utils/kit';
import { getKitDirectory, KITS_DIRECTORY } from '../utils/kit-paths';

export type KitStore = FileCollection<Kit>;

export function createKitStore(adapters: Pick<Adapters, 'storage' | 'files'>): KitStore {
  return createFileCollection(adapters, {
    name: KITS_DIRECTORY,
    recordSchema: kitSchema,
    parseItemId: (entry) => (entry.isDirectory ? entry.name : null),
    getItemPaths: (kitId) => [getKitDirectory(kitId)],
    restoreRecord: (kitId) => restoreKit(adapters.files, kitId),
    finishRecovery: (collection) => cleanUpInterruptedKits(adapters.files, collection),
  });
}

export const [KitStoreProvider, useKitStore] = createRequiredContext<KitStore>('KitStore');
