import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { momentSchema, type Moment } from '../utils/moment';

export type MomentStore = Collection<Moment>;

export function createMomentStore({ storage }: Adapters): MomentStore {
  return createCollection(storage, 'moments', momentSchema);
}

export const [MomentStoreProvider, useMomentStore] = createRequiredContext<MomentStore>('MomentStore');
