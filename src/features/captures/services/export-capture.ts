import { format } from 'date-fns/format';

import type { Adapters } from '@/services/adapters';
import { getExportableBytes, saveToPhotos, shareFile, type ExportedFile } from '@/services/file-export';

import { verifyCapture } from './verify-capture';
import type { CaptureStore } from '../stores/capture-store';

async function readVerifiedCapture(
  adapters: Adapters,
  captureStore: CaptureStore,
  captureId: string,
): Promise<ExportedFile> {
  const { capture, image } = await verifyCapture(adapters, captureStore, captureId, 'export');
  const baseName = `Polarglow ${format(capture.createdAt, 'yyyy-MM-dd HH-mm-ss')}`;
  return { baseName, type: 'png', bytes: getExportableBytes(image) };
}

export async function shareCapture(adapters: Adapters, captureStore: CaptureStore, captureId: string): Promise<void> {
  await shareFile(adapters, await readVerifiedCapture(adapters, captureStore, captureId));
}

export async function saveCaptureToPhotos(
  adapters: Adapters,
  captureStore: CaptureStore,
  captureId: string,
): Promise<void> {
  await saveToPhotos(adapters, [await readVerifiedCapture(adapters, captureStore, captureId)]);
}
