import type { Adapters, DirectoryEntry, Files } from '@/services/adapters';
import { createFileCollection, type FileCollection } from '@/services/file-collection';
import { getModificationDate } from '@/services/file-inspection';
import { createRequiredContext } from '@/utils/create-required-context';

import {
  CAPTURE_EXTENSION,
  CAPTURES_DIRECTORY,
  captureSchema,
  getCapturePath,
  getCaptureThumbnailPath,
  type Capture,
} from '../utils/capture';

export type CaptureStore = FileCollection<Capture>;

function parseCaptureId({ name, isDirectory }: DirectoryEntry): string | null {
  return !isDirectory && name.endsWith(CAPTURE_EXTENSION) ? name.slice(0, -CAPTURE_EXTENSION.length) : null;
}

async function restoreCapture(files: Files, id: string): Promise<Capture> {
  const path = getCapturePath(id);
  const createdAt = await getModificationDate(files, path);
  return { id, path, width: 0, height: 0, sha256: null, createdAt, readable: true };
}

export function createCaptureStore(adapters: Pick<Adapters, 'storage' | 'files'>): CaptureStore {
  return createFileCollection(adapters, {
    name: CAPTURES_DIRECTORY,
    recordSchema: captureSchema,
    parseItemId: parseCaptureId,
    getItemPaths: (captureId) => [getCapturePath(captureId), getCaptureThumbnailPath(captureId)],
    restoreRecord: (captureId) => restoreCapture(adapters.files, captureId),
  });
}

export const [CaptureStoreProvider, useCaptureStore] = createRequiredContext<CaptureStore>('CaptureStore');
