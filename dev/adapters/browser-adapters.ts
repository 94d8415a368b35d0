import { createStore, del, get, set } from 'idb-keyval';

import type { Adapters, Files, KeepAwake, Storage } from '@/services/adapters';
import { formatBytesAsHex } from '@/utils/format-bytes-as-hex';

import { createBrowserFiles } from './browser-files';
import { createBrowserMicrophone } from './browser-microphone';
import { browserPhotoPicker } from './browser-photo-picker';

function createBrowserStorage(databaseName: string): Storage {
  const database = createStore(`${databaseName}:storage`, 'storage');
  return {
    get: async (key) => (await get<string>(key, database)) ?? null,
    set: (key, json) => set(key, json, database),
    remove: (key) => del(key, database),
  };
}

function createBrowserKeepAwake(): KeepAwake {
  let wakeLock: Promise<WakeLockSentinel> | undefined;
  return {
    async activate() {
      wakeLock = navigator.wakeLock.request('screen');
      await wakeLock;
    },
    deactivate: async () => (await wakeLock)?.release(),
  };
}

async function downloadFile(files: Files, path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = files.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** Sharing and Save to Photos both download the file. */
export async function createBrowserAdapters(databaseName: string): Promise<Adapters> {
  const files = await createBrowserFiles(databaseName);
  return {
    storage: createBrowserStorage(databaseName),
    files,
    hasher: {
      computeSha256: async (bytes) => formatBytesAsHex(await crypto.subtle.digest('SHA-256', bytes as BufferSource)),
    },
    sharing: { isAvailable: async () => true, shareFile: (path) => downloadFile(files, path) },
    photoLibrary: {
      requestAddPermission: async () => ({ granted: true, canAskAgain: true }),
      addImage: (path) => downloadFile(files, path),
    },
    photoPicker: browserPhotoPicker,
    microphone: createBrowserMicrophone(),
    haptics: { playLightImpact: () => void navigator.vibrate?.(10) },
    keepAwake: createBrowserKeepAwake(),
  };
}
