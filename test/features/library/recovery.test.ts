import { verifyCapture } from '@/features/captures/services/verify-capture';
import { renameKit } from '@/features/kits/services/rename-kit';
import { verifyKit } from '@/features/kits/services/verify-kit';
import { MAX_KIT_COUNT } from '@/features/kits/utils/kit';

import { damagePng, launchLibrary, listPaths } from '../../support/stored-items';

const KITS_KEY = 'polarglow.kits.0';

async function storeKitAndCapture() {
  const library = await launchLibrary();
  return { ...library, kit: await library.addKit(), capture: await library.addCapture() };
}

describe('records lost while files remain', () => {
  test('a kit is restored from its manifest', async () => {
    const { adapters, kit } = await storeKitAndCapture();
    adapters.storage.values.clear();
    expect((await launchLibrary(adapters)).getKits()).toEqual([kit]);
  });

  test('a renamed kit is restored under its new name', async () => {
    const { adapters, kitStore, kit, getKits } = await storeKitAndCapture();
    await renameKit(adapters, kitStore, kit.id, 'Night');
    adapters.storage.values.clear();
    expect((await launchLibrary(adapters)).getKits()).toEqual(getKits());
  });

  test('a kit without a manifest is listed as unreadable and keeps its files', async () => {
    const { adapters, kit, contents } = await storeKitAndCapture();
    adapters.storage.values.clear();
    contents.delete(kit.manifestPath);
    const paths = listPaths(adapters);
    const { kitStore, getKits } = await launchLibrary(adapters);
    expect((await verifyKit(adapters, kitStore, kit.id, 'display')).status).toBe('unreadable');
    expect(getKits()).toMatchObject([{ id: kit.id, name: 'Recovered kit', readable: false }]);
    expect(listPaths(adapters)).toEqual(paths);
  });

  test('a manifest that failed to read at launch restores its kit at the next check', async () => {
    const { adapters, kit } = await storeKitAndCapture();
    adapters.storage.values.clear();
    adapters.faults.failCalls(({ target }) => target === kit.manifestPath, 1);
    const { kitStore, getKits } = await launchLibrary(adapters);
    expect(getKits()[0].readable).toBe(false);
    await verifyKit(adapters, kitStore, kit.id, 'display');
    expect(getKits()).toEqual([kit]);
  });

  test('kits are restored above the limit', async () => {
    const { adapters, kit, contents } = await storeKitAndCapture();
    for (let index = 0; index < MAX_KIT_COUNT; index++) {
      contents.set(`kits/copy${index}/manifest.json`, contents.get(kit.manifestPath)!);
    }
    expect((await launchLibrary(adapters)).getKits()).toHaveLength(MAX_KIT_COUNT + 1);
  });

  test('a capture gets its size and hash back at its first check', async () => {
    const { adapters, capture } = await storeKitAndCapture();
    adapters.storage.values.clear();
    const { captureStore, getCaptures } = await launchLibrary(adapters);
    await verifyCapture(adapters, captureStore, capture.id, 'display');
    expect(getCaptures()).toEqual([{ ...capture, createdAt: expect.any(String) }]);
  });

  test('a truncated capture is listed as unreadable', async () => {
    const { adapters, capture } = await storeKitAndCapture();
    adapters.storage.values.clear();
    damagePng(adapters, capture.path, 'truncated');
    const { captureStore, getCaptures } = await launchLibrary(adapters);
    await verifyCapture(adapters, captureStore, capture.id, 'display');
    expect(getCaptures()).toMatchObject([{ id: capture.id, readable: false, sha256: null }]);
  });

  test('launch reads no image', async () => {
    const { adapters } = await storeKitAndCapture();
    adapters.storage.values.clear();
    adapters.faults.calls.length = 0;
    await launchLibrary(adapters);
    const reads = adapters.faults.calls.filter(({ operation }) => operation === 'files.readBytes');
    expect(reads.map(({ target }) => target)).toEqual([expect.stringMatching(/manifest\.json$/)]);
  });
});

describe('stored JSON', () => {
  test.each<[string, (json: string) => string]>([
    ['is truncated', (json) => json.slice(0, -10)],
    ['holds an invalid record', (json) => json.replace('"verified"', '"unknown"')],
    ['has a newer version', (json) => json.replace('"schemaVersion":1', '"schemaVersion":2')],
  ])('that %s loses no kit and is not overwritten by the next save', async (_description, alterJson) => {
    const { adapters, kit } = await storeKitAndCapture();
    const alteredJson = alterJson(adapters.storage.values.get(KITS_KEY)!);
    adapters.storage.values.set(KITS_KEY, alteredJson);
    const { kitStore, addKit, getKits } = await launchLibrary(adapters);
    const newKit = await addKit('Night');
    expect(getKits()).toEqual([kit, newKit]);
    expect(kitStore.state.getState().hasPreservedData).toBe(true);
    expect(adapters.storage.values.get(KITS_KEY)).toBe(alteredJson);
  });

  test('that fails to read once is loaded by the next save', async () => {
    const { adapters, kit } = await storeKitAndCapture();
    adapters.faults.failCalls(({ target }) => target === KITS_KEY, 1);
    const { kitStore, addKit, getKits } = await launchLibrary(adapters);
    expect(kitStore.state.getState().status).toBe('error');
    const newKit = await addKit('Night');
    expect(getKits()).toEqual([kit, newKit]);
  });

  test('cannot name a directory outside its collection as a kit', async () => {
    const { adapters, kit, capture, contents } = await storeKitAndCapture();
    const records = [{ ...kit, id: '../captures', status: 'building' }];
    adapters.storage.values.set(KITS_KEY, JSON.stringify({ schemaVersion: 1, records }));
    expect((await launchLibrary(adapters)).getKits()).toEqual([kit]);
    expect(contents.has(capture.path)).toBe(true);
  });
});

test('a second load leaves a build in progress alone', async () => {
  const { kitStore, kit, getKits } = await storeKitAndCapture();
  await kitStore.update(() => [{ ...kit, status: 'building' }]);
  await kitStore.load();
  expect(getKits()).toMatchObject([{ id: kit.id, status: 'building' }]);
});

test('no record is published or saved while recovery fails', async () => {
  const { adapters } = await storeKitAndCapture();
  adapters.faults.failCalls(({ operation }) => operation === 'files.list');
  const { kitStore, addKit, addCapture } = await launchLibrary(adapters);
  await expect(addKit('Night')).rejects.toThrow('files.list');
  await expect(addCapture()).rejects.toThrow('Could not load');
  expect(kitStore.state.getState()).toMatchObject({ status: 'error', records: [] });
});
