import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { captureSchema, type Capture } from '../utils/capture';

export type CaptureStore = Collection<Capture>;

export function createCaptureStore({ storage }: Adapters): CaptureStore {
  return createCollection(storage, 'captures', captureSchema);
}

export const [CaptureStoreProvider, useCaptureStore] = createRequiredContext<CaptureStore>('CaptureStore');
