import type { Adapters } from '@/services/adapters';
import { inspectFile, inspectPng, type CheckPurpose, type InspectedFile } from '@/services/file-inspection';
import { getItemStatus, type FileStatus } from '@/services/file-status';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { readKitFromManifest } from './kit-recovery';
import type { KitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';
import type { KitFormat } from '../utils/kit-formats';
import { getOutputThumbnailPath } from '../utils/kit-paths';
import { isManifestOfKit } from '../utils/manifest';

export interface KitInspection {
  kit: Kit;
  status: FileStatus;
  images: (InspectedFile & { format: KitFormat })[];
  manifest: InspectedFile;
}

const RECORD_CHANGES: Record<FileStatus, Partial<Kit>> = {
  intact: { status: 'verified', readable: true },
  changed: { status: 'failed', readable: true },
  unreadable: { readable: false },
};

export async function inspectManifest({ files }: Pick<Adapters, 'files'>, kit: Kit): Promise<InspectedFile> {
  // A kit without outputs was restored without a valid manifest.
  if (kit.outputs.length === 0) return { path: kit.manifestPath, status: 'unreadable', bytes: null };
  return inspectFile(files, kit.manifestPath, (bytes) => isManifestOfKit(bytes, kit));
}

/** Compares the kit's PNGs and manifest with its record, and saves the result. Deletes nothing. */
export function verifyKit(
  adapters: Adapters,
  kitStore: KitStore,
  kitId: string,
  purpose: CheckPurpose,
): Promise<KitInspection> {
  return kitStore.runExclusively(kitId, async (record) => {
    if (record.status === 'building') throw new Error(`Kit ${kitId} is still building.`);
    const kit = record.outputs.length > 0 ? record : ((await readKitFromManifest(adapters.files, kitId)) ?? record);

    const images: KitInspection['images'] = [];
    for (const { format, path, sha256 } of kit.outputs) {
      const thumbnailPath = getOutputThumbnailPath(kitId, format);
      images.push({ format, ...(await inspectPng(adapters, { path, thumbnailPath, sha256 }, purpose)) });
      // The hash is computed on the JS thread.
      await yieldToEventLoop();
    }
    const manifest = await inspectManifest(adapters, kit);

    const fileStatuses = Object.fromEntries([...images, manifest].map((file) => [file.path, file.status]));
    const status = getItemStatus(fileStatuses);
    const checkedKit = { ...kit, ...RECORD_CHANGES[status] };
    await kitStore.saveCheckResult(checkedKit, fileStatuses);
    return { kit: checkedKit, status, images, manifest };
  });
}
