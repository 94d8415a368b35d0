import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { kitSchema, type Kit } from '../utils/kit';

export type KitStore = Collection<Kit>;

export function createKitStore({ storage }: Adapters): KitStore {
  return createCollection(storage, 'kits', kitSchema);
}

export const [KitStoreProvider, useKitStore] = createRequiredContext<KitStore>('KitStore');
