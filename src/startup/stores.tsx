import type { PropsWithChildren, ReactElement } from 'react';

import { CanvasStoreProvider, createCanvasStore, type CanvasStore } from '@/features/canvas/stores/canvas-store';
import { CaptureStoreProvider, createCaptureStore, type CaptureStore } from '@/features/captures/stores/capture-store';
import { createKitStore, KitStoreProvider, type KitStore } from '@/features/kits/stores/kit-store';
import { createMomentStore, MomentStoreProvider, type MomentStore } from '@/features/moments/stores/moment-store';
import { createPaletteStore, PaletteStoreProvider, type PaletteStore } from '@/features/palettes/stores/palette-store';
import {
  createSequenceStore,
  SequenceStoreProvider,
  type SequenceStore,
} from '@/features/sequencer/stores/sequence-store';
import type { Adapters } from '@/services/adapters';

export type Stores = {
  canvas: CanvasStore;
  palettes: PaletteStore;
  moments: MomentStore;
  sequences: SequenceStore;
  captures: CaptureStore;
  kits: KitStore;
};

export function createStores(adapters: Adapters): Stores {
  return {
    canvas: createCanvasStore(adapters),
    palettes: createPaletteStore(adapters),
    moments: createMomentStore(adapters),
    sequences: createSequenceStore(adapters),
    captures: createCaptureStore(adapters),
    kits: createKitStore(adapters),
  };
}

export function StoresProvider({ stores, children }: PropsWithChildren<{ stores: Stores }>): ReactElement {
  return (
    <CanvasStoreProvider value={stores.canvas}>
      <PaletteStoreProvider value={stores.palettes}>
        <MomentStoreProvider value={stores.moments}>
          <SequenceStoreProvider value={stores.sequences}>
            <CaptureStoreProvider value={stores.captures}>
              <KitStoreProvider value={stores.kits}>{children}</KitStoreProvider>
            </CaptureStoreProvider>
          </SequenceStoreProvider>
        </MomentStoreProvider>
      </PaletteStoreProvider>
    </CanvasStoreProvider>
  );
}
