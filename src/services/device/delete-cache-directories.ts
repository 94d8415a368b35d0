import { Directory, Paths } from 'expo-file-system';

/** Deletes the named children of the cache directory. A missing one is not an error. */
export function deleteCacheDirectories(directoryNames: string[]): void {
  for (const name of directoryNames) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
