import { z } from 'zod';

import { createCollection, MAX_COLLECTION_BYTES } from '@/services/collection';

import { createFakeAdapters } from '../fakes/fake-adapters';

const FIRST_KEY = 'polarglow.notes.0';

const encodeRecords = (records: unknown[], schemaVersion = 1) => JSON.stringify({ schemaVersion, records });

function createSubject(storedValue?: string) {
  const { storage, faults } = createFakeAdapters();
  if (storedValue !== undefined) storage.values.set(FIRST_KEY, storedValue);
  const openCollection = () => createCollection(storage, 'notes', z.string());
  const collection = openCollection();

  return {
    storage,
    faults,
    collection,
    addRecord: (record: string) => collection.update((records) => [...records, record]),
    async readAfterRelaunch() {
      const reopenedCollection = openCollection();
      await reopenedCollection.load();
      return reopenedCollection.state.getState();
    },
  };
}

test('concurrent updates are all stored, in call order', async () => {
  const { addRecord, readAfterRelaunch } = createSubject();
  await Promise.all(['a', 'b', 'c'].map(addRecord));
  expect((await readAfterRelaunch()).records).toEqual(['a', 'b', 'c']);
});

test('a failed write leaves memory equal to storage', async () => {
  const { collection, faults, addRecord } = createSubject(encodeRecords(['a']));
  faults.failCalls(({ operation }) => operation === 'storage.set');
  await expect(addRecord('b')).rejects.toThrow();
  expect(collection.state.getState().records).toEqual(['a']);
});

test('an update that would exceed the size limit is refused', async () => {
  const { addRecord, readAfterRelaunch } = createSubject(encodeRecords(['a']));
  await expect(addRecord('é'.repeat(MAX_COLLECTION_BYTES / 2))).rejects.toThrow('There is no room for more notes.');
  expect((await readAfterRelaunch()).records).toEqual(['a']);
});

describe('a failed read', () => {
  test('is an error, not an empty collection', async () => {
    const { collection, faults } = createSubject(encodeRecords(['a']));
    faults.failCalls(({ operation }) => operation === 'storage.get');
    await collection.load();
    expect(collection.state.getState().status).toBe('error');
  });

  test('blocks writes while it lasts', async () => {
    const { storage, faults, addRecord } = createSubject(encodeRecords(['a']));
    faults.failCalls(({ operation }) => operation === 'storage.get');
    await expect(addRecord('b')).rejects.toThrow();
    expect([...storage.values]).toEqual([[FIRST_KEY, encodeRecords(['a'])]]);
  });

  test('is retried by the next update', async () => {
    const { collection, faults, addRecord, readAfterRelaunch } = createSubject(encodeRecords(['a']));
    faults.failCalls(({ operation }) => operation === 'storage.get', 1);
    await collection.load();
    await addRecord('b');
    expect((await readAfterRelaunch()).records).toEqual(['a', 'b']);
  });
});

describe.each([
  ['truncated JSON', encodeRecords(['a']).slice(0, -4), []],
  ['an invalid record', encodeRecords(['a', 42]), ['a']],
  ['a newer version', encodeRecords(['a'], 2), ['a']],
])('a stored value with %s', (_description, storedValue, validRecords) => {
  test('is never overwritten', async () => {
    const { storage, addRecord } = createSubject(storedValue);
    await addRecord('b');
    expect(storage.values.get(FIRST_KEY)).toBe(storedValue);
  });

  test('keeps its valid records beside later ones', async () => {
    const { addRecord, readAfterRelaunch } = createSubject(storedValue);
    await addRecord('b');
    expect((await readAfterRelaunch()).records).toEqual([...validRecords, 'b']);
  });

  test('is reported in one launch only', async () => {
    const { readAfterRelaunch } = createSubject(storedValue);
    expect((await readAfterRelaunch()).hasPreservedData).toBe(true);
    expect((await readAfterRelaunch()).hasPreservedData).toBe(false);
  });
});
