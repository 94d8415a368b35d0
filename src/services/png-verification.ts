import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/utils/geometry';

import type { Adapters } from './adapters';
import { getImageSize } from './raster-image';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Length, type and CRC fields, 4 bytes each. */
const CHUNK_OVERHEAD_BYTES = 12;
const IEND_CHUNK_TYPE = 0x49454e44;

/** Checks the signature and that the chunk lengths lead to an IEND chunk inside `bytes`. */
function hasCompleteChunkStructure(bytes: Uint8Array): boolean {
  if (!PNG_SIGNATURE.every((byte, index) => bytes[index] === byte)) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = PNG_SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length) {
    if (view.getUint32(offset + 4) === IEND_CHUNK_TYPE) return true;
    offset += CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return false;
}

/** Skia fills the rows that it could not decode with alpha 0, and every image of the app is opaque. */
function isLastRowOpaque(image: SkImage): boolean {
  const rowInfo = { width: image.width(), height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const row = image.readPixels(0, image.height() - 1, rowInfo);
  return row !== null && row.every((channel, index) => index % 4 !== 3 || channel === 255);
}

/**
 * Decodes an opaque PNG completely and returns its dimensions, or null if it is truncated, corrupt or not a PNG.
 * `bytes` must span its whole buffer, because `Skia.Data.fromBytes` ignores view offsets.
 */
export function decodePngSize(bytes: Uint8Array): Size | null {
  if (!hasCompleteChunkStructure(bytes)) return null;
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    return image && isLastRowOpaque(image) ? getImageSize(image) : null;
  } finally {
    image?.dispose();
    data.dispose();
  }
}

export interface VerifiedFile {
  bytes: number;
  sha256: string;
}

/** Reopens the PNG at `path`, checks its dimensions and byte length against `expected`, and hashes what it read. */
export async function verifyWrittenPng(
  { files, hasher }: Pick<Adapters, 'files' | 'hasher'>,
  path: string,
  expected: Size & { bytes: number },
): Promise<VerifiedFile> {
  const storedBytes = await files.readBytes(path);
  const size = decodePngSize(storedBytes);
  if (!size) throw new Error(`${path} does not decode completely.`);
  if (size.width !== expected.width || size.height !== expected.height) {
    throw new Error(`${path} is ${size.width} × ${size.height}; expected ${expected.width} × ${expected.height}.`);
  }
  const byteLength = await files.getSize(path);
  if (byteLength !== expected.bytes) throw new Error(`${path} has ${byteLength} bytes; expected ${expected.bytes}.`);
  return { bytes: byteLength, sha256: await hasher.computeSha256(storedBytes) };
}
