import { customAlphabet } from 'nanoid/non-secure';

/** Ids name files and directories, so the alphabet is safe on a case-insensitive file system. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
