/** `changed`: missing, or different from its record. `unreadable`: the read failed, or the content does not decode. */
export type FileStatus = 'intact' | 'changed' | 'unreadable';

/** The result of checking one item: the status of each of its files, by path. */
export type FileStatuses = Record<string, FileStatus>;

export const FILES_CHANGED_MESSAGE = 'Files changed; rebuild or delete.';

export const UNREADABLE_LABEL = "Can't read";

/** Returns the most severe status among an item's files. */
export function getItemStatus(fileStatuses: FileStatuses): FileStatus {
  const statuses = Object.values(fileStatuses);
  if (statuses.includes('unreadable')) return 'unreadable';
  return statuses.includes('changed') ? 'changed' : 'intact';
}

/** An undefined `status` stands for a file that has not been checked yet. */
export function isDamaged(status: FileStatus | undefined): status is Exclude<FileStatus, 'intact'> {
  return status === 'changed' || status === 'unreadable';
}
