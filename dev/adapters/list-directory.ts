import type { DirectoryEntry } from '@/services/adapters';

/** Derives the children of `directoryPath` from a flat list of file paths. */
export function listDirectory(filePaths: Iterable<string>, directoryPath: string): DirectoryEntry[] {
  const prefix = `${directoryPath}/`;
  const entries = new Map<string, DirectoryEntry>();
  for (const filePath of filePaths) {
    if (!filePath.startsWith(prefix)) continue;
    const [name = '', ...descendants] = filePath.slice(prefix.length).split('/');
    entries.set(name, { name, isDirectory: descendants.length > 0 });
  }
  return [...entries.values()];
}

/** Returns the file paths that equal `path` or lie below it. */
export function findSubtreePaths(filePaths: Iterable<string>, path: string): string[] {
  return [...filePaths].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
}
