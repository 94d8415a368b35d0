import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { formatBytesAsHex } from '@/utils/format-bytes-as-hex';

import type { Hasher } from '../adapters';

export const deviceHasher: Hasher = {
  computeSha256: async (bytes) => formatBytesAsHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
};
