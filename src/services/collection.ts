import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from '@/utils/create-task-queue';
import { logHandledError, UserFacingError } from '@/utils/errors';

import type { Storage } from './adapters';

const SCHEMA_VERSION = 1;

/** Android cannot read a value above about 2 MB back, and allows 6 MB for all keys together. */
export const MAX_COLLECTION_BYTES = 1_000_000;

const envelopeSchema = z.object({ schemaVersion: z.number(), records: z.array(z.unknown()) });

export interface CollectionState<Item> {
  /** With `error` the stored records are unknown, which differs from an empty collection. */
  status: 'loading' | 'ready' | 'error';
  records: Item[];
  /** True if this launch found stored data that it could not read and left it untouched. */
  hasPreservedData: boolean;
}

/** A list of validated records, held in memory and stored as one JSON value. */
export interface Collection<Item> {
  state: StoreApi<CollectionState<Item>>;
  /** Reads the records unless they are loaded. Never rejects: a failure sets `status` to `error`. */
  load(): Promise<void>;
  /**
   * Stores `change(records)`, then publishes it, so that memory never differs from storage. Calls run in order.
   * Rejects without any change if `change` throws, the records cannot be loaded or the write fails.
   */
  update(change: (records: Item[]) => Item[]): Promise<void>;
}

interface ParsedValue<Item> {
  records: Item[];
  /** False if writing `records` back would lose part of the stored value. */
  isComplete: boolean;
}

function parseStoredValue<Item>(json: string, recordSchema: z.ZodType<Item>): ParsedValue<Item> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(json));
    const results = envelope.records.map((record) => recordSchema.safeParse(record));
    const records = results.filter((result) => result.success).map((result) => result.data);
    return { records, isComplete: envelope.schemaVersion === SCHEMA_VERSION && records.length === results.length };
  } catch (error) {
    logHandledError(error);
    return { records: [], isComplete: false };
  }
}

/**
 * A collection lives under the last existing key of `polarglow.NAME.0`, `polarglow.NAME.1`…. A value that is
 * unparsable, holds an invalid record or has a newer version is never written again: its valid records continue
 * under the next key.
 */
export function createCollection<Item>(
  storage: Storage,
  name: string,
  recordSchema: z.ZodType<Item>,
): Collection<Item> {
  const state = createStore<CollectionState<Item>>(() => ({ status: 'loading', records: [], hasPreservedData: false }));
  const enqueueTask = createTaskQueue();
  const getKey = (keyIndex: number): string => `polarglow.${name}.${keyIndex}`;
  let writableKeyIndex = 0;

  async function readStoredValues(): Promise<string[]> {
    const values: string[] = [];
    for (;;) {
      const json = await storage.get(getKey(values.length));
      if (json === null) return values;
      values.push(json);
    }
  }

  async function writeRecords(records: Item[]): Promise<void> {
    const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, records });
    if (new TextEncoder().encode(json).length > MAX_COLLECTION_BYTES) {
      throw new UserFacingError(`There is no room for more ${name}. Delete some, then try again.`);
    }
    await storage.set(getKey(writableKeyIndex), json);
  }

  async function readRecords(): Promise<void> {
    if (state.getState().status === 'ready') return;
    try {
      const values = await readStoredValues();
      const json = values.at(-1);
      const { records, isComplete } =
        json === undefined ? { records: [], isComplete: true } : parseStoredValue(json, recordSchema);
      writableKeyIndex = isComplete ? Math.max(values.length - 1, 0) : values.length;
      // Starting the next key now means that the next launch finds a complete value and reports nothing.
      if (!isComplete) await writeRecords(records).catch(logHandledError);
      state.setState({ status: 'ready', records, hasPreservedData: !isComplete });
    } catch (error) {
      state.setState({ status: 'error' });
      throw error;
    }
  }

  return {
    state,
    load: () => enqueueTask(readRecords).catch(logHandledError),
    update: (change) =>
      enqueueTask(async () => {
        await readRecords();
        const records = change(state.getState().records);
        await writeRecords(records);
        state.setState({ records });
      }),
  };
}
