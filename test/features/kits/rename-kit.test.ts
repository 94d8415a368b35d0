import { renameKit } from '@/features/kits/services/rename-kit';
import { verifyKit } from '@/features/kits/services/verify-kit';
import { parseManifest } from '@/features/kits/utils/manifest';

import { launchLibrary, listPaths } from '../../support/stored-items';

async function storeKit() {
  const library = await launchLibrary();
  const kit = await library.addKit('Dusk', ['phone']);
  const rename = (name: string) => renameKit(library.adapters, library.kitStore, kit.id, name);
  return { ...library, kit, rename };
}

test.each(['../x', 'a/b:c', '🌌'.repeat(40), 'الشفق القطبي', '"quoted" \\ 100%'])(
  'the name %s reaches the record and the manifest, but no path',
  async (name) => {
    const { adapters, kit, contents, rename, getKits } = await storeKit();
    await rename(name);
    expect(getKits()[0].name).toBe(name);
    expect(parseManifest(contents.get(getKits()[0].manifestPath)!)?.kitName).toBe(name);
    expect(listPaths(adapters)).toEqual(
      ['manifest-renamed.json', 'phone-thumbnail.jpg', 'phone.png'].map((fileName) => `kits/${kit.id}/${fileName}`),
    );
  },
);

test('a second rename returns to manifest.json', async () => {
  const { adapters, kit, rename, getKits } = await storeKit();
  const paths = listPaths(adapters);
  await rename('Night');
  await rename('Dawn');
  expect(getKits()).toEqual([{ ...kit, name: 'Dawn' }]);
  expect(listPaths(adapters)).toEqual(paths);
});

test('a 40-character duplicate is shortened to fit its suffix', async () => {
  const { addKit, rename, getKits } = await storeKit();
  await addKit('A'.repeat(40), ['phone']);
  await rename('a'.repeat(40));
  expect(getKits()[0].name).toBe(`${'a'.repeat(36)} (2)`);
});

test("a kit's own name gets no suffix", async () => {
  const { rename, getKits } = await storeKit();
  await rename(' DUSK ');
  expect(getKits()[0].name).toBe('DUSK');
});

test('a changed manifest is not replaced', async () => {
  const { kit, contents, rename } = await storeKit();
  contents.set(kit.manifestPath, new TextEncoder().encode('{}'));
  const expectedContents = new Map(contents);
  await expect(rename('Night')).rejects.toThrow('Files changed; rebuild or delete.');
  expect(contents).toEqual(expectedContents);
});

test('checks that overlap a rename find the kit intact', async () => {
  const { adapters, kitStore, kit, rename } = await storeKit();
  let isRenamed = false;
  const renaming = rename('Night').then(() => (isRenamed = true));
  while (!isRenamed) expect((await verifyKit(adapters, kitStore, kit.id, 'display')).status).toBe('intact');
  await renaming;
});
