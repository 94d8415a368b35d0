import { Skia } from '@shopify/react-native-skia';

import { logHandledError } from '@/utils/errors';

import type { Adapters, Files } from './adapters';
import type { FileStatus } from './file-status';
import { decodePngSize } from './png-verification';
import { encodeThumbnail } from './thumbnails';

const JPEG_END_MARKER = [0xff, 0xd9];

/** A check for `export` only compares hashes. One for `display` also classifies damage and repairs thumbnails. */
export type CheckPurpose = 'display' | 'export';

export interface InspectedFile {
  path: string;
  status: FileStatus;
  /** The content that `status` describes, or null if the file is missing or the read failed. */
  bytes: Uint8Array | null;
}

export interface StoredPng {
  path: string;
  thumbnailPath: string;
  sha256: string;
}

/** Reads the file at `path` and reports it as intact if `isExpectedContent` accepts its bytes. Never rejects. */
export async function inspectFile(
  files: Files,
  path: string,
  isExpectedContent: (bytes: Uint8Array) => boolean | Promise<boolean>,
): Promise<InspectedFile> {
  try {
    if ((await files.getSize(path)) === null) return { path, status: 'changed', bytes: null };
    const bytes = await files.readBytes(path);
    return { path, status: (await isExpectedContent(bytes)) ? 'intact' : 'changed', bytes };
  } catch (error) {
    logHandledError(error);
    return { path, status: 'unreadable', bytes: null };
  }
}

function isCompleteJpeg(bytes: Uint8Array): boolean {
  return JPEG_END_MARKER.every((byte, index) => bytes[bytes.length - JPEG_END_MARKER.length + index] === byte);
}

async function repairThumbnail(files: Files, thumbnailPath: string, pngBytes: Uint8Array): Promise<void> {
  const thumbnail = await inspectFile(files, thumbnailPath, isCompleteJpeg);
  if (thumbnail.status !== 'changed') return;
  const data = Skia.Data.fromBytes(pngBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    if (!image) throw new Error(`The source of ${thumbnailPath} does not decode.`);
    await files.write(thumbnailPath, encodeThumbnail(image));
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** A PNG was decoded before its hash was recorded, so a matching hash needs no second decode. Never rejects. */
export async function inspectPng(
  { files, hasher }: Pick<Adapters, 'files' | 'hasher'>,
  { path, thumbnailPath, sha256 }: StoredPng,
  purpose: CheckPurpose,
): Promise<InspectedFile> {
  const file = await inspectFile(files, path, async (bytes) => (await hasher.computeSha256(bytes)) === sha256);
  if (purpose === 'export' || !file.bytes) return file;
  if (file.status === 'changed') return decodePngSize(file.bytes) ? file : { ...file, status: 'unreadable' };
  await repairThumbnail(files, thumbnailPath, file.bytes).catch(logHandledError);
  return file;
}

/** Returns the modification time of `path` as an ISO date, or the current time if the file is missing. */
export async function getModificationDate(files: Files, path: string): Promise<string> {
  return new Date((await files.getModificationTime(path)) ?? Date.now()).toISOString();
}
