import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import { createZip } from '@/utils/create-zip';

const computeHash = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

test.each([0, 1, 65_535, 512 * 1024, 512 * 1024 + 1, 1_200_000])('an entry of %i bytes round-trips', async (length) => {
  const bytes = new Uint8Array(length).map((_, index) => index % 251);
  const entries = unzipSync(await createZip(['first', 'second'].map((name) => ({ name, bytes }))));
  expect(Object.values(entries).map(computeHash)).toEqual([computeHash(bytes), computeHash(bytes)]);
});
