import { z } from 'zod';

import { itemIdSchema } from '@/services/file-collection';

export const CAPTURES_DIRECTORY = 'captures';

export const CAPTURE_EXTENSION = '.png';

export const captureSchema = z.object({
  id: itemIdSchema,
  path: z.string(),
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  /** Null, with a size of 0 × 0, for a file that was restored without its record and has not decoded yet. */
  sha256: z.hash('sha256').nullable(),
  createdAt: z.iso.datetime(),
  readable: z.boolean(),
});

export type Capture = z.infer<typeof captureSchema>;

export function getCapturePath(captureId: string): string {
  return `${CAPTURES_DIRECTORY}/${captureId}${CAPTURE_EXTENSION}`;
}

/** Thumbnails have their own directory, which halves the entries that recovery lists. */
export function getCaptureThumbnailPath(captureId: string): string {
  return `capture-thumbnails/${captureId}.jpg`;
}
