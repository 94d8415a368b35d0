import type { SkImage } from '@shopify/react-native-skia';

import type { Adapters } from '@/services/adapters';
import { verifyWrittenPng } from '@/services/png-verification';
import { getImageSize } from '@/services/raster-image';
import { TEMP_DIRECTORY } from '@/services/temp-directory';
import { encodeThumbnail } from '@/services/thumbnails';
import { createId } from '@/utils/create-id';
import { logHandledError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import type { CaptureStore } from '../stores/capture-store';
import { CAPTURE_EXTENSION, getCapturePath, getCaptureThumbnailPath, type Capture } from '../utils/capture';

/** Stores `image` as a verified PNG. A rejection leaves no file and no record. The caller still owns `image`. */
export async function saveCapture(adapters: Adapters, captureStore: CaptureStore, image: SkImage): Promise<Capture> {
  const { files } = adapters;
  const id = createId();
  const createdAt = new Date().toISOString();
  const size = getImageSize(image);
  const tempPath = `${TEMP_DIRECTORY}/${id}${CAPTURE_EXTENSION}`;
  const path = getCapturePath(id);
  const thumbnailPath = getCaptureThumbnailPath(id);

  // Recovery must not run after the move below: it would restore the new file as a second record.
  await captureStore.load();
  if (captureStore.state.getState().status !== 'ready') throw new Error('Could not load the captures.');

  try {
    const pngBytes = image.encodeToBytes();
    await files.write(tempPath, pngBytes);
    await yieldToEventLoop();
    const { sha256 } = await verifyWrittenPng(adapters, tempPath, { ...size, bytes: pngBytes.length });
    await files.move(tempPath, path);
    await files.write(thumbnailPath, encodeThumbnail(image));
    const capture: Capture = { id, path, ...size, sha256, createdAt, readable: true };
    await captureStore.update((captures) => [...captures, capture]);
    return capture;
  } catch (error) {
    for (const writtenPath of [tempPath, thumbnailPath, path]) await files.delete(writtenPath).catch(logHandledError);
    throw error;
  }
}
