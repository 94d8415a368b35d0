import { unzipSync } from 'fflate';

import { saveKitToPhotos, shareKit } from '@/features/kits/services/export-kit';
import { renameKit } from '@/features/kits/services/rename-kit';
import { getOutputPath } from '@/features/kits/utils/kit-paths';
import { parseManifest } from '@/features/kits/utils/manifest';

import {
  damagePng,
  getSharedFile,
  launchLibrary,
  listPaths,
  PNG_DAMAGE,
  type PngDamage,
} from '../../support/stored-items';

const CHANGED_MESSAGE = 'Files changed; rebuild or delete.';

async function storeKit() {
  const library = await launchLibrary();
  const kit = await library.addKit();
  const getPng = (format: 'phone' | 'square' | 'desktop') => library.contents.get(getOutputPath(kit.id, format));
  return { ...library, kit, getPng, exportArguments: [library.adapters, library.kitStore, kit.id] as const };
}

test('Share sends one ZIP with the PNGs and the manifest', async () => {
  const { adapters, kit, contents, getPng, exportArguments } = await storeKit();
  await shareKit(...exportArguments);
  const { name, bytes } = getSharedFile(adapters);
  expect(name).toBe('Dusk.zip');
  expect(unzipSync(bytes)).toEqual({
    'phone.png': getPng('phone'),
    'square.png': getPng('square'),
    'desktop.png': getPng('desktop'),
    'manifest.json': contents.get(kit.manifestPath),
  });
});

test("a renamed kit's ZIP holds manifest.json with the new name", async () => {
  const { adapters, exportArguments } = await storeKit();
  await renameKit(...exportArguments, 'Night');
  await shareKit(...exportArguments);
  expect(parseManifest(unzipSync(getSharedFile(adapters).bytes)['manifest.json'])?.kitName).toBe('Night');
});

test('a PNG shared alone holds the bytes that were hashed, even if the file changes afterwards', async () => {
  const { adapters, kit, getPng, exportArguments } = await storeKit();
  const expectedBytes = getPng('square');
  adapters.sharing.isAvailable.mockImplementation(async () => {
    damagePng(adapters, getOutputPath(kit.id, 'square'), 'empty');
    return true;
  });
  await shareKit(...exportArguments, 'square');
  expect(getSharedFile(adapters)).toEqual({ name: 'Dusk square.png', bytes: expectedBytes });
});

test.each(Object.keys(PNG_DAMAGE) as PngDamage[])('a PNG that is %s blocks every export', async (damage) => {
  const { adapters, kit, getKits, exportArguments } = await storeKit();
  damagePng(adapters, getOutputPath(kit.id, 'desktop'), damage);
  await expect(shareKit(...exportArguments)).rejects.toThrow(CHANGED_MESSAGE);
  await expect(shareKit(...exportArguments, 'phone')).rejects.toThrow(CHANGED_MESSAGE);
  await expect(saveKitToPhotos(...exportArguments)).rejects.toThrow(CHANGED_MESSAGE);
  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
  expect(adapters.photoLibrary.addImage).not.toHaveBeenCalled();
  expect(getKits()[0].status).toBe('failed');
});

test('a missing manifest blocks the export', async () => {
  const { kit, contents, exportArguments } = await storeKit();
  contents.delete(kit.manifestPath);
  await expect(saveKitToPhotos(...exportArguments)).rejects.toThrow(CHANGED_MESSAGE);
});

test('a read error blocks the export without marking the kit as failed', async () => {
  const { adapters, getKits, exportArguments } = await storeKit();
  adapters.faults.failCalls(({ operation }) => operation === 'files.readBytes', 1);
  await expect(shareKit(...exportArguments)).rejects.toThrow("Can't read");
  expect(getKits()[0].status).toBe('verified');
});

test('unavailable sharing changes nothing', async () => {
  const { adapters, kit, getKits, exportArguments } = await storeKit();
  adapters.sharing.isAvailable.mockResolvedValue(false);
  await expect(shareKit(...exportArguments)).rejects.toThrow("Sharing isn't available on this device.");
  expect(getKits()).toEqual([kit]);
  expect(listPaths(adapters, 'temp/')).toEqual([]);
});

test('a share sheet that fails to open leaves no copy', async () => {
  const { adapters, exportArguments } = await storeKit();
  adapters.sharing.shareFile.mockRejectedValue(new Error('Another share request is being processed.'));
  await expect(shareKit(...exportArguments)).rejects.toThrow('Another share request');
  expect(listPaths(adapters, 'temp/')).toEqual([]);
});

test('Save to Photos adds every PNG and leaves no copy', async () => {
  const { adapters, contents, getPng, exportArguments } = await storeKit();
  const addedImages: unknown[] = [];
  adapters.photoLibrary.addImage.mockImplementation(async (path) => void addedImages.push(contents.get(path)));
  await saveKitToPhotos(...exportArguments);
  expect(addedImages).toEqual([getPng('phone'), getPng('square'), getPng('desktop')]);
  expect(listPaths(adapters, 'temp/')).toEqual([]);
});

test('Save to Photos says how many PNGs it added before a failure', async () => {
  const { adapters, exportArguments } = await storeKit();
  adapters.photoLibrary.addImage.mockResolvedValueOnce(undefined).mockRejectedValue(new Error('The disk is full.'));
  await expect(saveKitToPhotos(...exportArguments)).rejects.toThrow('Saved only 1 of 3 to Photos.');
});
