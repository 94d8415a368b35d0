import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { formatHex } from '@/utils/format-hex';

import type { Hasher } from '../adapters';

export const deviceHasher: Hasher = {
  computeSha256: async (bytes) => formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
};
