import { createStore, delMany, entries, set } from 'idb-keyval';

import type { Files } from '@/services/adapters';

import { findSubtreePaths, listDirectory } from './list-directory';

/** Keeps files in IndexedDB. A `File` is only a handle, so indexing all of them reads no content. */
export async function createBrowserFiles(databaseName: string): Promise<Files> {
  const database = createStore(`${databaseName}:files`, 'files');
  const filesByPath = new Map(await entries<string, File>(database));
  const urisByFile = new WeakMap<File, string>();

  function getFile(path: string): File {
    const file = filesByPath.get(path);
    if (!file) throw new Error(`${path} does not exist.`);
    return file;
  }

  async function putFile(path: string, file: File): Promise<void> {
    await set(path, file, database);
    filesByPath.set(path, file);
  }

  async function deletePath(path: string): Promise<void> {
    const paths = findSubtreePaths(filesByPath.keys(), path);
    await delMany(paths, database);
    for (const deletedPath of paths) filesByPath.delete(deletedPath);
  }

  return {
    write: (path, bytes) => putFile(path, new File([bytes as BlobPart], path)),
    readBytes: async (path) => new Uint8Array(await getFile(path).arrayBuffer()),
    getSize: async (path) => filesByPath.get(path)?.size ?? null,
    getModificationTime: async (path) => filesByPath.get(path)?.lastModified ?? null,
    async move(sourcePath, destinationPath) {
      if (filesByPath.has(destinationPath)) throw new Error(`${destinationPath} already exists.`);
      await putFile(destinationPath, getFile(sourcePath));
      await deletePath(sourcePath);
    },
    delete: deletePath,
    list: async (directoryPath) => listDirectory(filesByPath.keys(), directoryPath),
    getUri(path) {
      const file = filesByPath.get(path);
      // An empty image fails to load as a missing file does on a phone, and without a request.
      if (!file) return 'data:image/png,';
      const uri = urisByFile.get(file) ?? URL.createObjectURL(file);
      urisByFile.set(file, uri);
      return uri;
    },
  };
}
