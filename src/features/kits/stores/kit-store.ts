import type { Adapters } from '@/services/adapters';
import { createFileCollection, type FileCollection } from '@/services/file-collection';
import { createRequiredContext } from '@/utils/create-required-context';
import { createTaskQueue, type EnqueueTask } from '@/utils/create-task-queue';

import { cleanUpInterruptedKits, restoreKit } from '../services/kit-recovery';
import { kitSchema, type Kit } from '../utils/kit';
import { getKitDirectory, KITS_DIRECTORY } from '../utils/kit-paths';

export interface KitStore extends FileCollection<Kit> {
  /** Runs builds one at a time, so that a `building` record found at the start of one is known to be abandoned. */
  enqueueBuild: EnqueueTask;
}

export function createKitStore(adapters: Pick<Adapters, 'storage' | 'files'>): KitStore {
  const collection = createFileCollection(adapters, {
    name: KITS_DIRECTORY,
    recordSchema: kitSchema,
    parseItemId: (entry) => (entry.isDirectory ? entry.name : null),
    getItemPaths: (kitId) => [getKitDirectory(kitId)],
    restoreRecord: (kitId) => restoreKit(adapters.files, kitId),
    finishRecovery: (records) => cleanUpInterruptedKits(adapters.files, records),
  });
  return { ...collection, enqueueBuild: createTaskQueue() };
}

export const [KitStoreProvider, useKitStore] = createRequiredContext<KitStore>('KitStore');
