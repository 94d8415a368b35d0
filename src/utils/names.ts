import { z } from 'zod';

import { UserFacingError } from './errors';

export const MAX_NAME_LENGTH = 40;

/** Counts the code points of the trimmed text; `String.length` would count most emoji twice. */
export function getNameLength(text: string): number {
  return [...text.trim()].length;
}

/** Returns the reason to show when `text` is not a valid name, else null. */
export function getNameError(text: string): string | null {
  const length = getNameLength(text);
  if (length === 0) return 'Enter a name.';
  if (length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return null;
}

export const nameSchema = z.string().refine((text) => getNameError(text) === null);

interface NamedRecord {
  id: string;
  name: string;
}

/** Validates and trims `text`, then appends " (2)", " (3)"… until it differs, ignoring case, from every record's name. */
export function createUniqueName(text: string, records: readonly Pick<NamedRecord, 'name'>[]): string {
  const nameError = getNameError(text);
  if (nameError) throw new UserFacingError(nameError);

  const existingNames = new Set(records.map((record) => record.name.toLowerCase()));
  const baseName = text.trim();
  let name = baseName;
  for (let copyNumber = 2; existingNames.has(name.toLowerCase()); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const shortenedBase = [...baseName].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    name = shortenedBase.trimEnd() + suffix;
  }
  return name;
}

/** Returns `records` with record `id` renamed. Its own current name does not count as a duplicate. */
export function renameRecord<Item extends NamedRecord>(records: readonly Item[], id: string, text: string): Item[] {
  const otherRecords = records.filter((record) => record.id !== id);
  const name = createUniqueName(text, otherRecords);
  return records.map((record) => (record.id === id ? { ...record, name } : record));
}
