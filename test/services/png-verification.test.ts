import { createHash } from 'node:crypto';

import { ImageFormat } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { decodePngSize, verifyWrittenPng } from '@/services/png-verification';

import { createFakeAdapters } from '../fakes/fake-adapters';
import { trackSkiaAllocations } from '../support/skia-allocations';
import { createTestImage } from '../support/test-images';

const SIZE = { width: 96, height: 64 };
/** Noise, so that the compressed pixels span several IDAT chunks. */
const IMAGE = createTestImage(SIZE, (x, y) => [...createHash('md5').update(`${x},${y}`).digest().subarray(0, 3)]);
const PNG_BYTES = IMAGE.encodeToBytes(ImageFormat.PNG);
const IEND_CHUNK_BYTES = 12;

/** Returns the PNG without its last IDAT chunk, which leaves a valid chunk structure around incomplete pixels. */
function removeLastDataChunk() {
  const chunkOffset = Buffer.from(PNG_BYTES).lastIndexOf('IDAT') - 4;
  return Uint8Array.from([...PNG_BYTES.slice(0, chunkOffset), ...PNG_BYTES.slice(-IEND_CHUNK_BYTES)]);
}

describe('decodePngSize', () => {
  test('returns the dimensions of a complete PNG', () => {
    expect(decodePngSize(PNG_BYTES)).toEqual(SIZE);
  });

  test('rejects a PNG truncated at any length', () => {
    fc.assert(
      fc.property(fc.nat(PNG_BYTES.length - 1), (byteLength) => decodePngSize(PNG_BYTES.slice(0, byteLength)) === null),
      { examples: [[0], [200], [PNG_BYTES.length - IEND_CHUNK_BYTES], [PNG_BYTES.length - 1]] },
    );
  });

  test('rejects complete chunks that lack the last rows', () => {
    expect(decodePngSize(removeLastDataChunk())).toBeNull();
  });

  test('rejects corrupt pixel data', () => {
    expect(decodePngSize(PNG_BYTES.slice().fill(0, 1000, 2000))).toBeNull();
  });

  test('rejects another image format', () => {
    expect(decodePngSize(IMAGE.encodeToBytes(ImageFormat.JPEG, 90))).toBeNull();
  });

  test('disposes the decoded image whether or not it is complete', () => {
    const allocations = trackSkiaAllocations();
    decodePngSize(PNG_BYTES);
    decodePngSize(removeLastDataChunk());
    allocations.stop();
    expect(allocations.countUndisposed()).toBe(0);
  });
});

describe('verifyWrittenPng', () => {
  function verifyContent(content: Uint8Array, expectedSize = SIZE) {
    const adapters = createFakeAdapters();
    adapters.files.contents.set('a.png', content);
    return verifyWrittenPng(adapters, 'a.png', { ...expectedSize, bytes: PNG_BYTES.length });
  }

  test('returns the byte length and hash of the stored file', async () => {
    const sha256 = createHash('sha256').update(PNG_BYTES).digest('hex');
    expect(await verifyContent(PNG_BYTES)).toEqual({ bytes: PNG_BYTES.length, sha256 });
  });

  test('rejects a truncated file', async () => {
    await expect(verifyContent(PNG_BYTES.slice(0, 200))).rejects.toThrow('a.png does not decode completely.');
  });

  test('rejects other dimensions', async () => {
    await expect(verifyContent(PNG_BYTES, { width: 64, height: 96 })).rejects.toThrow('96 × 64; expected 64 × 96');
  });

  test('rejects another byte length', async () => {
    await expect(verifyContent(Uint8Array.from([...PNG_BYTES, 0]))).rejects.toThrow(`expected ${PNG_BYTES.length}.`);
  });
});
