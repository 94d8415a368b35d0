import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { verifyCapture } from '@/features/captures/services/verify-capture';
import { verifyKit } from '@/features/kits/services/verify-kit';
import { createStores } from '@/startup/stores';

import { createFakeAdapters } from '../fakes/fake-adapters';
import STORED_VALUES from '../fixtures/storage-v1/storage.json';

const DOCUMENT_DIRECTORY = path.join(__dirname, '../fixtures/storage-v1/documents');

async function loadFixture() {
  const adapters = createFakeAdapters();
  for (const [key, value] of Object.entries(STORED_VALUES)) adapters.storage.values.set(key, JSON.stringify(value));
  for (const relativePath of readdirSync(DOCUMENT_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
    const filePath = path.join(DOCUMENT_DIRECTORY, relativePath);
    if (statSync(filePath).isDirectory()) continue;
    await adapters.files.write(relativePath.replaceAll(path.sep, '/'), readFileSync(filePath));
  }
  const stores = createStores(adapters);
  await Promise.all(Object.values(stores).map((store) => store.load()));
  return { adapters, stores };
}

test('every collection of storage format 1 loads completely', async () => {
  const { stores } = await loadFixture();
  for (const [name, store] of Object.entries(stores)) {
    const { records } = STORED_VALUES[`polarglow.${name}.0` as keyof typeof STORED_VALUES];
    expect(store.state.getState()).toMatchObject({ status: 'ready', hasPreservedData: false, records });
  }
});

test('the kits and captures of storage format 1 verify', async () => {
  const { adapters, stores } = await loadFixture();
  const statuses = [];
  for (const { id } of stores.kits.state.getState().records) {
    statuses.push((await verifyKit(adapters, stores.kits, id, 'export')).status);
  }
  for (const { id } of stores.captures.state.getState().records) {
    statuses.push((await verifyCapture(adapters, stores.captures, id, 'export')).image.status);
  }
  expect(statuses).toEqual(['intact', 'intact', 'intact']);
});
