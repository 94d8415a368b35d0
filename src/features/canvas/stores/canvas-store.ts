import { z } from 'zod';
import { useStore } from 'zustand';

import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createRequiredContext } from '@/utils/create-required-context';

import { compositionSchema, DEFAULT_COMPOSITION, type Composition } from '../utils/composition';

const canvasSettingsSchema = z.object({ composition: compositionSchema, isHintDismissed: z.boolean() });

type CanvasSettings = z.infer<typeof canvasSettingsSchema>;

const DEFAULT_SETTINGS: CanvasSettings = { composition: DEFAULT_COMPOSITION, isHintDismissed: false };

/** A collection of at most one record. */
export interface CanvasStore extends Collection<CanvasSettings> {
  updateComposition(change: (composition: Composition) => Composition): Promise<void>;
  dismissHint(): Promise<void>;
}

export function createCanvasStore({ storage }: Adapters): CanvasStore {
  const collection = createCollection(storage, 'canvas', canvasSettingsSchema);
  return {
    ...collection,
    updateComposition: (change) =>
      collection.update(([settings = DEFAULT_SETTINGS]) => [
        { ...settings, composition: change(settings.composition) },
      ]),
    dismissHint: () => collection.update(([settings = DEFAULT_SETTINGS]) => [{ ...settings, isHintDismissed: true }]),
  };
}

export const [CanvasStoreProvider, useCanvasStore] = createRequiredContext<CanvasStore>('CanvasStore');

export function useCanvasSettings(): CanvasSettings {
  return useStore(useCanvasStore().state, ({ records }) => records[0] ?? DEFAULT_SETTINGS);
}
