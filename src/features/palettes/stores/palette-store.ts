import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { paletteSchema, type Palette } from '../utils/palette';

export type PaletteStore = Collection<Palette>;

export function createPaletteStore({ storage }: Adapters): PaletteStore {
  return createCollection(storage, 'palettes', paletteSchema);
}

export const [PaletteStoreProvider, usePaletteStore] = createRequiredContext<PaletteStore>('PaletteStore');
