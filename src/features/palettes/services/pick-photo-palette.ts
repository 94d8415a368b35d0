import type { PhotoPicker } from '@/services/adapters';
import { ImageDecodeError } from '@/services/image-decode-error';
import { UserFacingError } from '@/utils/errors';

import { readThumbnailPixels } from './read-thumbnail-pixels';
import { extractPalette } from '../utils/extract-palette';

/** In pixels. Sharp at the size at which the review sheet shows the photo. */
const PREVIEW_MAX_DIMENSION = 512;

export interface PhotoPalette {
  /** A data URI, so the photo exists only in memory. */
  photoUri: string;
  colors: string[];
}

/** Lets the user pick a photo and extracts its colors. Resolves to null if the user cancels. */
export async function pickPhotoPalette(photoPicker: PhotoPicker): Promise<PhotoPalette | null> {
  try {
    const base64Png = await photoPicker.pickPhoto(PREVIEW_MAX_DIMENSION);
    if (base64Png === null) return null;
    const colors = extractPalette(readThumbnailPixels(base64Png));
    if (!colors) throw new UserFacingError('That image is fully transparent, so it has no colours. Choose another.');
    return { photoUri: `data:image/png;base64,${base64Png}`, colors };
  } catch (error) {
    if (!(error instanceof ImageDecodeError)) throw error;
    throw new UserFacingError("Can't read that photo: it's damaged or in an unsupported format. Choose another.", {
      cause: error,
    });
  }
}
