import { Skia } from '@shopify/react-native-skia';

import { verifyKit } from '@/features/kits/services/verify-kit';
import { getOutputPath, getOutputThumbnailPath } from '@/features/kits/utils/kit-paths';

import { damagePng, DISPLAYED_STATUS_BY_DAMAGE, launchLibrary } from '../../support/stored-items';

async function storeKit() {
  const library = await launchLibrary();
  const kit = await library.addKit();
  const checkKit = async () => (await verifyKit(library.adapters, library.kitStore, kit.id, 'display')).status;
  return { ...library, kit, checkKit, squarePath: getOutputPath(kit.id, 'square') };
}

test.each(DISPLAYED_STATUS_BY_DAMAGE)('a PNG that is %s is reported as %s, and kept', async (damage, status) => {
  const { adapters, kitStore, kit, contents, checkKit, squarePath } = await storeKit();
  damagePng(adapters, squarePath, damage);
  const expectedContents = new Map(contents);
  expect(await checkKit()).toBe(status);
  expect(kitStore.checkResults.getState()[kit.id]).toEqual({
    [getOutputPath(kit.id, 'phone')]: 'intact',
    [squarePath]: status,
    [getOutputPath(kit.id, 'desktop')]: 'intact',
    [kit.manifestPath]: 'intact',
  });
  expect(contents).toEqual(expectedContents);
});

test.each<[string, (json: string) => string]>([
  ['another name', (json) => json.replace('Dusk', 'Dawn')],
  ['another hash', (json) => json.replace(/[0-9a-f]{64}/, '0'.repeat(64))],
  ['an added field', (json) => json.replace('{', '{"author":"Someone",')],
  ['truncated text', (json) => json.slice(0, 50)],
])('a manifest with %s marks the kit as failed', async (_description, alterJson) => {
  const { kit, contents, checkKit, getKits } = await storeKit();
  const json = new TextDecoder().decode(contents.get(kit.manifestPath));
  contents.set(kit.manifestPath, new TextEncoder().encode(alterJson(json)));
  expect(await checkKit()).toBe('changed');
  expect(getKits()[0].status).toBe('failed');
});

test('a missing manifest is a change', async () => {
  const { kit, contents, checkKit } = await storeKit();
  contents.delete(kit.manifestPath);
  expect(await checkKit()).toBe('changed');
});

test('a transient read error does not stick', async () => {
  const { adapters, kit, checkKit, getKits, squarePath } = await storeKit();
  adapters.faults.failCalls(({ target }) => target === squarePath, 1);
  await checkKit();
  expect(getKits()[0].readable).toBe(false);
  await checkKit();
  expect(getKits()).toEqual([kit]);
});

test('damage is reported even if the record cannot be updated', async () => {
  const { adapters, kitStore, kit, checkKit, squarePath } = await storeKit();
  damagePng(adapters, squarePath, 'truncated');
  adapters.faults.failCalls(({ operation }) => operation === 'storage.set');
  await checkKit();
  expect(kitStore.checkResults.getState()[kit.id][squarePath]).toBe('unreadable');
});

test('checking an intact kit decodes nothing and writes nothing', async () => {
  const { adapters, checkKit } = await storeKit();
  const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  adapters.faults.calls.length = 0;
  expect(await checkKit()).toBe('intact');
  expect(decodeImage).not.toHaveBeenCalled();
  expect(new Set(adapters.faults.calls.map((call) => call.operation))).toEqual(
    new Set(['files.getSize', 'files.readBytes']),
  );
  decodeImage.mockRestore();
});

test.each(['missing', 'truncated'] as const)('a %s thumbnail is made again', async (damage) => {
  const { adapters, kit, contents, checkKit } = await storeKit();
  const thumbnailPath = getOutputThumbnailPath(kit.id, 'phone');
  const expectedBytes = contents.get(thumbnailPath);
  damagePng(adapters, thumbnailPath, damage);
  expect(await checkKit()).toBe('intact');
  expect(contents.get(thumbnailPath)).toEqual(expectedBytes);
});

test('a check that overlaps a deletion leaves no file behind', async () => {
  const { kitStore, kit, contents, checkKit } = await storeKit();
  contents.delete(getOutputThumbnailPath(kit.id, 'desktop'));
  await Promise.all([checkKit(), kitStore.remove(kit.id)]);
  expect(contents.size).toBe(0);
});
