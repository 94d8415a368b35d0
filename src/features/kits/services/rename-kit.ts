import type { Adapters } from '@/services/adapters';
import { FILES_CHANGED_MESSAGE } from '@/services/file-status';
import { logHandledError, UserFacingError } from '@/utils/errors';
import { createUniqueName } from '@/utils/names';

import { inspectManifest, verifyKit } from './verify-kit';
import type { KitStore } from '../stores/kit-store';
import { getUnusedManifestPath } from '../utils/kit-paths';
import { encodeManifest } from '../utils/manifest';

/**
 * Writes a second manifest, then switches the record's name and `manifestPath` in one write. The record therefore
 * points at a matching manifest at every moment.
 */
export async function renameKit(adapters: Adapters, kitStore: KitStore, kitId: string, text: string): Promise<void> {
  const { files } = adapters;
  // The manifest of a damaged kit is kept as it is, like its other files.
  const { status } = await verifyKit(adapters, kitStore, kitId, 'display');
  if (status === 'changed') throw new UserFacingError(FILES_CHANGED_MESSAGE);
  if (status === 'unreadable') throw new Error(`A file of kit ${kitId} is unreadable.`);

  await kitStore.runExclusively(kitId, async (kit) => {
    const otherKits = kitStore.state.getState().records.filter(({ id }) => id !== kitId);
    const name = createUniqueName(text, otherKits);
    if (name === kit.name) return;

    const renamedKit = { ...kit, name, manifestPath: getUnusedManifestPath(kit) };
    try {
      await files.write(renamedKit.manifestPath, encodeManifest(renamedKit));
      const writtenManifest = await inspectManifest(adapters, renamedKit);
      if (writtenManifest.status !== 'intact') throw new Error(`Could not read ${renamedKit.manifestPath} back.`);
      await kitStore.update((kits) => kits.map((record) => (record.id === kitId ? renamedKit : record)));
    } catch (error) {
      await files.delete(renamedKit.manifestPath).catch(logHandledError);
      throw error;
    }
    await files.delete(kit.manifestPath).catch(logHandledError);
  });
}
