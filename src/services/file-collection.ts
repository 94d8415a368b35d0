import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from '@/utils/create-task-queue';
import { logHandledError } from '@/utils/errors';

import type { Adapters, DirectoryEntry } from './adapters';
import { createCollection, type Collection } from './collection';
import type { FileStatuses } from './file-status';

const TOMBSTONE_EXTENSION = '.deleted';

/** An id becomes one segment of the paths that `remove` deletes, so it can be neither `..` nor nested. */
export const itemIdSchema = z.string().regex(/^(?!\.+$)[^/]+$/);

export interface FileCollectionOptions<Item> {
  /** The name of the collection and of the directory that holds its files. */
  name: string;
  recordSchema: z.ZodType<Item>;
  /** Returns the id of the item that an entry of the directory holds, or null if it holds none. */
  parseItemId(entry: DirectoryEntry): string | null;
  /** Returns every file or directory that belongs to the item. */
  getItemPaths(id: string): string[];
  /** Creates the record of an item that has files but no record. Must not read an image. */
  restoreRecord(id: string): Promise<Item>;
  /** Runs at the end of recovery, on the underlying collection. */
  finishRecovery?(collection: Collection<Item>): Promise<void>;
}

/** A collection whose records own files. `load` and `update` first complete launch recovery, which succeeds once. */
export interface FileCollection<Item> extends Collection<Item> {
  /** The latest check of each item in this launch, by id. It is correct even if the record could not be updated. */
  checkResults: StoreApi<Record<string, FileStatuses>>;
  /** Runs `task` on the current record while no other task or `remove` runs. Rejects if there is no record `id`. */
  runExclusively<Result>(id: string, task: (item: Item) => Promise<Result>): Promise<Result>;
  /** Publishes a check's result, and stores `checkedItem` if it differs from its record. Never rejects. */
  saveCheckResult(checkedItem: Item, fileStatuses: FileStatuses): Promise<void>;
  /** Deletes the record and its files. After a rejection the record remains, possibly without its files. */
  remove(id: string): Promise<void>;
}

export function createFileCollection<Item extends { id: string }>(
  { storage, files }: Pick<Adapters, 'storage' | 'files'>,
  { name, recordSchema, parseItemId, getItemPaths, restoreRecord, finishRecovery }: FileCollectionOptions<Item>,
): FileCollection<Item> {
  const collection = createCollection(storage, name, recordSchema);
  // Follows `collection.state` only after recovery, so that no screen shows a record that recovery then removes.
  const state = createStore(() => collection.state.getState());
  const checkResults = createStore<Record<string, FileStatuses>>(() => ({}));
  const enqueueRecovery = createTaskQueue();
  const enqueueItemTask = createTaskQueue();

  const getTombstonePath = (id: string): string => `${name}/${id}${TOMBSTONE_EXTENSION}`;
  const findRecord = (id: string): Item | undefined => state.getState().records.find((record) => record.id === id);

  function deleteRecord(id: string): Promise<void> {
    return collection.update((records) => records.filter((record) => record.id !== id));
  }

  async function deleteItemFiles(id: string): Promise<void> {
    for (const path of getItemPaths(id)) await files.delete(path);
  }

  async function deleteFilesAndTombstone(id: string): Promise<void> {
    await deleteItemFiles(id);
    await files.delete(getTombstonePath(id));
  }

  /** On a full disk nothing can be written until space is freed, so a failure deletes the files and tries again. */
  async function commitDeletion(id: string): Promise<void> {
    try {
      // While the tombstone exists, recovery completes the deletion instead of restoring the remaining files.
      await files.write(getTombstonePath(id), new Uint8Array());
      await deleteRecord(id);
    } catch (error) {
      logHandledError(error);
      await deleteItemFiles(id);
      await deleteRecord(id);
    }
  }

  async function deleteItem(id: string): Promise<void> {
    await commitDeletion(id);
    await deleteFilesAndTombstone(id).catch(logHandledError);
  }

  async function reconcileWithDirectory(): Promise<void> {
    const entries = await files.list(name);
    const deletedIds = entries
      .filter((entry) => !entry.isDirectory && entry.name.endsWith(TOMBSTONE_EXTENSION))
      .map((entry) => entry.name.slice(0, -TOMBSTONE_EXTENSION.length))
      .filter(isItemId);
    for (const id of deletedIds) await deleteItem(id);

    const knownIds = new Set([...deletedIds, ...collection.state.getState().records.map((record) => record.id)]);
    const orphanIds = entries
      .map(parseItemId)
      .filter((id): id is string => id !== null && !knownIds.has(id) && isItemId(id));
    const restoredRecords = await Promise.all(orphanIds.map(restoreRecord));
    if (restoredRecords.length > 0) await collection.update((records) => [...records, ...restoredRecords]);
  }

  async function recoverOnce(): Promise<void> {
    if (state.getState().status === 'ready') return;
    state.setState({ status: 'loading' });
    try {
      await collection.load();
      if (collection.state.getState().status !== 'ready') throw new Error(`Could not load collection ${name}.`);
      await reconcileWithDirectory();
      await finishRecovery?.(collection);
    } catch (error) {
      state.setState({ status: 'error' });
      throw error;
    }
    collection.state.subscribe((collectionState) => state.setState(collectionState));
    state.setState(collection.state.getState());
  }

  function runExclusively<Result>(id: string, task: (item: Item) => Promise<Result>): Promise<Result> {
    return enqueueItemTask(async () => {
      const item = findRecord(id);
      if (!item) throw new Error(`Collection ${name} has no record with id ${id}.`);
      return task(item);
    });
  }

  return {
    state,
    checkResults,
    runExclusively,
    load: () => enqueueRecovery(recoverOnce).catch(logHandledError),
    async update(change) {
      await enqueueRecovery(recoverOnce);
      await collection.update(change);
    },
    async saveCheckResult(checkedItem, fileStatuses) {
      const { id } = checkedItem;
      checkResults.setState({ [id]: fileStatuses });
      if (JSON.stringify(checkedItem) === JSON.stringify(findRecord(id))) return;
      await collection
        .update((records) => records.map((record) => (record.id === id ? checkedItem : record)))
        .catch(logHandledError);
    },
    remove: (id) => runExclusively(id, () => deleteItem(id)),
  };
}

function isItemId(text: string): boolean {
  return itemIdSchema.safeParse(text).success;
}
