import { createFaultInjector } from './fault-injector';
import { findSubtreePaths, listDirectory } from '../../dev/adapters/list-directory';

export function createFakeFiles({ interceptCall } = createFaultInjector()) {
  const contents = new Map<string, Uint8Array>();
  const modificationTimes = new Map<string, number>();

  function getContent(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`${path} does not exist.`);
    return bytes;
  }

  const files = {
    /** File bytes by path. Tests read and alter it directly. */
    contents,
    documentUri: 'file:///documents/',
    async write(path: string, bytes: Uint8Array) {
      await interceptCall('files.write', path, () => contents.set(path, bytes.slice(0, bytes.length / 2)));
      contents.set(path, Uint8Array.from(bytes));
      modificationTimes.set(path, Date.now());
    },
    async readBytes(path: string) {
      await interceptCall('files.readBytes', path);
      return Uint8Array.from(getContent(path));
    },
    async getSize(path: string) {
      await interceptCall('files.getSize', path);
      return contents.get(path)?.length ?? null;
    },
    async getModificationTime(path: string) {
      await interceptCall('files.getModificationTime', path);
      return contents.has(path) ? (modificationTimes.get(path) ?? Date.now()) : null;
    },
    async move(sourcePath: string, destinationPath: string) {
      await interceptCall('files.move', sourcePath);
      if (contents.has(destinationPath)) throw new Error(`${destinationPath} already exists.`);
      contents.set(destinationPath, getContent(sourcePath));
      modificationTimes.set(destinationPath, modificationTimes.get(sourcePath) ?? Date.now());
      contents.delete(sourcePath);
    },
    async delete(path: string) {
      await interceptCall('files.delete', path, () => {
        const filePaths = findSubtreePaths(contents.keys(), path);
        for (const filePath of filePaths.slice(0, filePaths.length / 2)) contents.delete(filePath);
      });
      for (const filePath of findSubtreePaths(contents.keys(), path)) contents.delete(filePath);
    },
    async list(directoryPath: string) {
      await interceptCall('files.list', directoryPath);
      return listDirectory(contents.keys(), directoryPath);
    },
    getUri: (path: string) => files.documentUri + path,
  };
  return files;
}
