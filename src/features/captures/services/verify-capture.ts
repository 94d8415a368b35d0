import type { Adapters } from '@/services/adapters';
import { inspectFile, inspectPng, type CheckPurpose, type InspectedFile } from '@/services/file-inspection';
import { decodePngSize } from '@/services/png-verification';

import type { CaptureStore } from '../stores/capture-store';
import { getCaptureThumbnailPath, type Capture } from '../utils/capture';

export interface CaptureInspection {
  capture: Capture;
  image: InspectedFile;
}

async function inspectCapture(adapters: Adapters, capture: Capture, purpose: CheckPurpose): Promise<CaptureInspection> {
  const { id, path, sha256 } = capture;
  if (sha256 !== null) {
    const image = await inspectPng(adapters, { path, thumbnailPath: getCaptureThumbnailPath(id), sha256 }, purpose);
    return { capture, image };
  }

  // A restored capture gets its size and hash from the first complete decode.
  const image = await inspectFile(adapters.files, path, () => true);
  if (!image.bytes) return { capture, image };
  const size = decodePngSize(image.bytes);
  if (!size) return { capture, image: { ...image, status: 'unreadable' } };
  const decodedCapture = { ...capture, ...size, sha256: await adapters.hasher.computeSha256(image.bytes) };
  return inspectCapture(adapters, decodedCapture, purpose);
}

/** Compares the capture's PNG with its record, and saves the result. Deletes nothing. */
export function verifyCapture(
  adapters: Adapters,
  captureStore: CaptureStore,
  captureId: string,
  purpose: CheckPurpose,
): Promise<CaptureInspection> {
  return captureStore.runExclusively(captureId, async (record) => {
    const { capture, image } = await inspectCapture(adapters, record, purpose);
    const checkedCapture = { ...capture, readable: image.status !== 'unreadable' };
    await captureStore.saveCheckResult(checkedCapture, { [image.path]: image.status });
    return { capture: checkedCapture, image };
  });
}
