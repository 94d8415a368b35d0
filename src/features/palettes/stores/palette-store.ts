import { useStore } from 'zustand';

import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection, type CollectionState } from '@/services/collection';
import { createId } from '@/utils/create-id';
import { createRequiredContext } from '@/utils/create-required-context';
import { createUniqueName } from '@/utils/names';

import { BUILTIN_PALETTES } from '../utils/builtin-palettes';
import { paletteSchema, type Palette } from '../utils/palette';

export type PaletteContent = Pick<Palette, 'name' | 'colors'>;

/** The user's own palettes, newest first. Built-in palettes are not stored, so they cannot change. */
export interface PaletteStore extends Collection<Palette> {
  /** Resolves to the stored palette. */
  addPalette(content: PaletteContent, source: 'photo' | 'user'): Promise<Palette>;
  /** Resolves to the stored palette. Rejects if the user has no palette `id`. */
  updatePalette(id: string, content: PaletteContent): Promise<Palette>;
  deletePalette(id: string): Promise<void>;
}

/** Returns `text` as a name that neither a built-in palette nor one of `userPalettes` has. */
export function createPaletteName(text: string, userPalettes: readonly Palette[]): string {
  return createUniqueName(text, [...BUILTIN_PALETTES, ...userPalettes]);
}

export function createPaletteStore({ storage }: Adapters): PaletteStore {
  const collection = createCollection(storage, 'palettes', paletteSchema);

  function getPalette(id: string): Palette {
    const palette = collection.state.getState().records.find((record) => record.id === id);
    if (!palette) throw new Error(`No user palette has id "${id}".`);
    return palette;
  }

  return {
    ...collection,
    async addPalette({ name, colors }, source) {
      const id = createId();
      const createdAt = new Date().toISOString();
      await collection.update((palettes) => [
        paletteSchema.parse({ id, name: createPaletteName(name, palettes), colors, source, createdAt }),
        ...palettes,
      ]);
      return getPalette(id);
    },
    async updatePalette(id, { name, colors }) {
      await collection.update((palettes) => {
        const otherPalettes = palettes.filter((palette) => palette.id !== id);
        const uniqueName = createPaletteName(name, otherPalettes);
        const updatedPalette = paletteSchema.parse({ ...getPalette(id), name: uniqueName, colors });
        return palettes.map((palette) => (palette.id === id ? updatedPalette : palette));
      });
      return getPalette(id);
    },
    deletePalette: (id) => collection.update((palettes) => palettes.filter((palette) => palette.id !== id)),
  };
}

export const [PaletteStoreProvider, usePaletteStore] = createRequiredContext<PaletteStore>('PaletteStore');

export function useUserPalettes(): CollectionState<Palette> {
  return useStore(usePaletteStore().state);
}
