import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { sequenceSchema, type Sequence } from '../utils/sequence';

export type SequenceStore = Collection<Sequence>;

export function createSequenceStore({ storage }: Adapters): SequenceStore {
  return createCollection(storage, 'sequences', sequenceSchema);
}

export const [SequenceStoreProvider, useSequenceStore] = createRequiredContext<SequenceStore>('SequenceStore');
