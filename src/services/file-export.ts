import { createId } from '@/utils/create-id';
import { logHandledError, UserFacingError } from '@/utils/errors';

import type { Adapters, Files, SharedFileType } from './adapters';
import type { InspectedFile } from './file-inspection';
import { FILES_CHANGED_MESSAGE, UNREADABLE_LABEL } from './file-status';
import { TEMP_DIRECTORY } from './temp-directory';

const FALLBACK_BASE_NAME = 'Polarglow';

/**
 * An allowlist, because expo-file-system leaves `[`, `]`, `|` and `^` unescaped in a URI, which Android then rejects.
 * It also excludes separators, leading dots, bidirectional controls and the characters that Windows reserves.
 */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}\p{Emoji_Modifier}()_-]+/gu;

export interface ExportedFile {
  /** The file name without its extension. Can be the user's text: 40 code points take at most 160 of 255 bytes. */
  baseName: string;
  type: SharedFileType;
  bytes: Uint8Array;
}

export class PhotosDeniedError extends UserFacingError {
  constructor() {
    super('Allow Polarglow to add photos in Settings, then try again.');
  }
}

export function createFileName({ baseName, type }: Omit<ExportedFile, 'bytes'>): string {
  return `${baseName.replace(UNSAFE_CHARACTERS, ' ').trim() || FALLBACK_BASE_NAME}.${type}`;
}

/** Returns the bytes that were checked, or throws the reason why `file` cannot be exported. */
export function getExportableBytes({ status, bytes }: InspectedFile): Uint8Array {
  if (status === 'intact' && bytes) return bytes;
  throw new UserFacingError(
    status === 'changed' ? FILES_CHANGED_MESSAGE : `${UNREADABLE_LABEL} the files. Nothing was exported.`,
  );
}

/** The receiver gets a copy of the checked bytes, so a later change of the stored file cannot reach it. */
async function writeTempCopy(files: Files, directory: string, file: ExportedFile): Promise<string> {
  const path = `${directory}/${createFileName(file)}`;
  await files.write(path, file.bytes);
  return path;
}

/** The shared copy stays until the next launch, because the receiver can read it after the share sheet closes. */
export async function shareFile(
  { files, sharing }: Pick<Adapters, 'files' | 'sharing'>,
  file: ExportedFile,
): Promise<void> {
  if (!(await sharing.isAvailable())) throw new UserFacingError("Sharing isn't available on this device.");
  const directory = `${TEMP_DIRECTORY}/${createId()}`;
  try {
    await sharing.shareFile(await writeTempCopy(files, directory, file), file.type);
  } catch (error) {
    await files.delete(directory).catch(logHandledError);
    throw error;
  }
}

export async function saveToPhotos(
  { files, photoLibrary }: Pick<Adapters, 'files' | 'photoLibrary'>,
  images: ExportedFile[],
): Promise<void> {
  if (!(await photoLibrary.requestAddPermission()).granted) throw new PhotosDeniedError();
  const directory = `${TEMP_DIRECTORY}/${createId()}`;
  let savedCount = 0;
  try {
    for (const image of images) {
      await photoLibrary.addImage(await writeTempCopy(files, directory, image));
      savedCount += 1;
    }
  } catch (error) {
    if (savedCount === 0) throw error;
    throw new UserFacingError(`Saved only ${savedCount} of ${images.length} to Photos.`, { cause: error });
  } finally {
    await files.delete(directory).catch(logHandledError);
  }
}
