import { Zip, ZipDeflate } from 'fflate';

import { yieldToEventLoop } from './yield-to-event-loop';

const CHUNK_BYTES = 512 * 1024;

export interface ZipEntry {
  name: string;
  bytes: Uint8Array;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns an uncompressed ZIP. Yields between chunks, because the CRC-32 is computed on the JS thread. */
export async function createZip(entries: ZipEntry[]): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, bytes } of entries) {
    // A streamed entry ends with a data descriptor, which Android's ZipInputStream accepts only for DEFLATE entries.
    const stream = new ZipDeflate(name, { level: 0 });
    zip.add(stream);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      stream.push(bytes.subarray(offset, offset + CHUNK_BYTES));
      await yieldToEventLoop();
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
  return concatenateBytes(chunks);
}
