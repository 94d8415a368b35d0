import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../adapters';

const getFile = (path: string): File => new File(Paths.document, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, path);

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const deviceFiles: Files = {
  async write(path, bytes) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(bytes);
  },
  readBytes: async (path) => getFile(path).bytes(),
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async getModificationTime(path) {
    const file = getFile(path);
    return file.exists ? file.modificationTime : null;
  },
  async move(sourcePath, destinationPath) {
    const destination = getFile(destinationPath);
    createParentDirectory(destination);
    await getFile(sourcePath).move(destination);
  },
  async delete(path) {
    // `exists` is false for a path of the other type, and `delete` throws for a missing path.
    [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
  },
  async list(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },
  getUri: (path) => getFile(path).uri,
};
