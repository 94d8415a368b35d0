import type { Adapters } from '@/services/adapters';
import { getExportableBytes, saveToPhotos, shareFile, type ExportedFile } from '@/services/file-export';
import { createZip } from '@/utils/create-zip';

import { verifyKit } from './verify-kit';
import type { KitStore } from '../stores/kit-store';
import type { KitFormat } from '../utils/kit-formats';
import { getOutputFileName, MANIFEST_FILE_NAME } from '../utils/kit-paths';

interface VerifiedKit {
  name: string;
  images: (ExportedFile & { format: KitFormat })[];
  manifestBytes: Uint8Array;
}

/** Rejects with the reason to show unless every file of the kit is intact. */
async function readVerifiedKit(adapters: Adapters, kitStore: KitStore, kitId: string): Promise<VerifiedKit> {
  const { kit, images, manifest } = await verifyKit(adapters, kitStore, kitId, 'export');
  return {
    name: kit.name,
    images: images.map((image) => ({
      format: image.format,
      baseName: `${kit.name} ${image.format}`,
      type: 'png',
      bytes: getExportableBytes(image),
    })),
    manifestBytes: getExportableBytes(manifest),
  };
}

/** Shares one ZIP with the PNGs and the manifest or, given `format`, that PNG alone. */
export async function shareKit(
  adapters: Adapters,
  kitStore: KitStore,
  kitId: string,
  format?: KitFormat,
): Promise<void> {
  const { name, images, manifestBytes } = await readVerifiedKit(adapters, kitStore, kitId);
  if (format) {
    const image = images.find((candidate) => candidate.format === format);
    if (!image) throw new Error(`Kit ${kitId} has no output of format ${format}.`);
    return shareFile(adapters, image);
  }
  const zipBytes = await createZip([
    ...images.map((image) => ({ name: getOutputFileName(image.format), bytes: image.bytes })),
    { name: MANIFEST_FILE_NAME, bytes: manifestBytes },
  ]);
  return shareFile(adapters, { baseName: name, type: 'zip', bytes: zipBytes });
}

/** Saves every PNG or, given `format`, that PNG alone. */
export async function saveKitToPhotos(
  adapters: Adapters,
  kitStore: KitStore,
  kitId: string,
  format?: KitFormat,
): Promise<void> {
  const { images } = await readVerifiedKit(adapters, kitStore, kitId);
  await saveToPhotos(adapters, format ? images.filter((image) => image.format === format) : images);
}
