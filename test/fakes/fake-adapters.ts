import { createHash } from 'node:crypto';

import { createFakeFiles } from './fake-files';
import { createFakeMicrophone } from './fake-microphone';
import { createFakeStorage } from './fake-storage';
import { createFaultInjector } from './fault-injector';

export function createFakeAdapters() {
  const faults = createFaultInjector();
  return {
    faults,
    storage: createFakeStorage(faults),
    files: createFakeFiles(faults),
    hasher: { computeSha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex') },
    sharing: { isAvailable: jest.fn(async () => true), shareFile: jest.fn(async (_path: string) => undefined) },
    photoLibrary: {
      requestAddPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
      addImage: jest.fn(async (_path: string) => undefined),
    },
    photoPicker: {
      /** The user cancels, unless a test provides a photo. */
      pickPhoto: jest.fn(async (_maxDimension: number): Promise<string | null> => null),
      deleteCopies: jest.fn(async () => undefined),
    },
    microphone: createFakeMicrophone(),
    haptics: { playLightImpact: jest.fn() },
    keepAwake: { activate: jest.fn(async () => undefined), deactivate: jest.fn(async () => undefined) },
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
