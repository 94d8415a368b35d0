import type { Files } from '@/services/adapters';
import type { Collection } from '@/services/collection';
import { getModificationDate } from '@/services/file-inspection';
import { logHandledError } from '@/utils/errors';

import type { Kit } from '../utils/kit';
import {
  getKitDirectory,
  getManifestPath,
  getManifestPaths,
  getStagingDirectory,
  getUnusedManifestPath,
} from '../utils/kit-paths';
import { createKitFromManifest, parseManifest } from '../utils/manifest';

const RECOVERED_KIT_NAME = 'Recovered kit';

/** Resolves to the record that the kit's manifest describes, or null if no manifest can be read. */
export async function readKitFromManifest(files: Files, kitId: string): Promise<Kit | null> {
  for (const path of getManifestPaths(kitId)) {
    const manifest = await files.readBytes(path).then(parseManifest, () => null);
    if (manifest) return createKitFromManifest(kitId, path, manifest);
  }
  return null;
}

/** Without a valid manifest the record has no outputs, and every later check looks for the manifest again. */
export async function restoreKit(files: Files, kitId: string): Promise<Kit> {
  const kit = await readKitFromManifest(files, kitId);
  if (kit) return kit;
  const directory = getKitDirectory(kitId);
  const [firstEntry] = await files.list(directory);
  return {
    id: kitId,
    name: RECOVERED_KIT_NAME,
    createdAt: await getModificationDate(files, firstEntry ? `${directory}/${firstEntry.name}` : directory),
    cropX: 0,
    cropY: 0,
    sourceType: 'captured',
    sourceWidth: 0,
    sourceHeight: 0,
    status: 'failed',
    outputs: [],
    manifestPath: getManifestPath(kitId),
    readable: false,
  };
}

async function deleteUnusedManifest(files: Files, kit: Kit): Promise<void> {
  const hasManifest = kit.outputs.length > 0 && (await files.getSize(kit.manifestPath)) !== null;
  if (hasManifest) await files.delete(getUnusedManifestPath(kit));
}

/** Removes the files and record of every `building` kit. No build may be running. */
export async function removeUnfinishedKits(files: Files, collection: Collection<Kit>): Promise<void> {
  for (const kit of collection.state.getState().records.filter(({ status }) => status === 'building')) {
    await Promise.all([files.delete(getStagingDirectory(kit.id)), files.delete(getKitDirectory(kit.id))]);
    // The record goes last: without it, the next launch would restore the partial directory.
    await collection.update((kits) => kits.filter(({ id }) => id !== kit.id));
  }
}

/** Removes what an interrupted build or rename left behind. */
export async function cleanUpInterruptedKits(files: Files, collection: Collection<Kit>): Promise<void> {
  await removeUnfinishedKits(files, collection);
  for (const kit of collection.state.getState().records) await deleteUnusedManifest(files, kit).catch(logHandledError);
}
