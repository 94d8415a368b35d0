import { DEFAULT_COMPOSITION, applyPalette } from '@/features/canvas/utils/composition';
import { createPaletteStore } from '@/features/palettes/stores/palette-store';
import { BUILTIN_PALETTES, DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';
import { findCompositionPalette } from '@/features/palettes/utils/find-palette';
import { paletteSchema } from '@/features/palettes/utils/palette';

import { createFakeAdapters } from '../../fakes/fake-adapters';

const HARBOUR = { name: 'Harbour', colors: ['#f2d9a6', '#1f4f73'] };

async function createStoreWithPalette() {
  const adapters = createFakeAdapters();
  const store = createPaletteStore(adapters);
  return { adapters, store, palette: await store.addPalette(HARBOUR, 'user') };
}

test('there are at least 10 valid built-in palettes with distinct ids', () => {
  expect(paletteSchema.array().safeParse(BUILTIN_PALETTES).success).toBe(true);
  expect(BUILTIN_PALETTES.length).toBeGreaterThanOrEqual(10);
  expect(new Set(BUILTIN_PALETTES.map(({ id }) => id)).size).toBe(BUILTIN_PALETTES.length);
});

test('palettes load newest first in the next launch', async () => {
  const { adapters, store, palette } = await createStoreWithPalette();
  const newerPalette = await store.addPalette({ ...HARBOUR, name: 'Fjord' }, 'photo');
  const relaunchedStore = createPaletteStore(adapters);
  await relaunchedStore.load();
  expect(relaunchedStore.state.getState().records).toEqual([newerPalette, palette]);
});

test.each([
  [' harbour ', 'harbour (2)'],
  ['Boreal', 'Boreal (2)'],
])('the duplicate name "%s" becomes "%s"', async (name, expectedName) => {
  const { store } = await createStoreWithPalette();
  expect((await store.addPalette({ ...HARBOUR, name }, 'user')).name).toBe(expectedName);
});

test('editing a palette keeps its name without a suffix', async () => {
  const { store, palette } = await createStoreWithPalette();
  const colors = ['#000000', '#ffffff'];
  expect(await store.updatePalette(palette.id, { ...HARBOUR, colors })).toEqual({ ...palette, colors });
});

test.each([1, 9])('a palette of %i colors is refused', async (length) => {
  const { store, palette } = await createStoreWithPalette();
  await expect(store.addPalette({ ...HARBOUR, colors: Array(length).fill('#123456') }, 'user')).rejects.toThrow();
  expect(store.state.getState().records).toEqual([palette]);
});

test('a built-in palette cannot be changed', async () => {
  const { store } = await createStoreWithPalette();
  await expect(store.updatePalette(DEFAULT_PALETTE.id, HARBOUR)).rejects.toThrow('No user palette');
});

test('a composition stops matching its palette when that is edited', async () => {
  const { palette } = await createStoreWithPalette();
  const composition = applyPalette(DEFAULT_COMPOSITION, palette);
  expect(findCompositionPalette(composition, [palette])).toBe(palette);
  expect(findCompositionPalette(composition, [{ ...palette, colors: ['#000000', '#ffffff'] }])).toBeUndefined();
});
