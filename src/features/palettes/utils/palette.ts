import { z } from 'zod';

import { nameSchema } from '@/utils/names';

export const MIN_COLOR_COUNT = 2;
export const MAX_COLOR_COUNT = 8;

/** `#rrggbb` values, ordered from the lowest altitude of the aurora to the highest. */
export const colorsSchema = z
  .array(z.string().regex(/^#[0-9a-f]{6}$/i))
  .min(MIN_COLOR_COUNT)
  .max(MAX_COLOR_COUNT);

export const paletteSchema = z.object({
  id: z.string(),
  name: nameSchema,
  colors: colorsSchema,
  source: z.enum(['builtin', 'photo', 'user']),
  createdAt: z.iso.datetime(),
});

export type Palette = z.infer<typeof paletteSchema>;

export function areColorsEqual(left: readonly string[], right: readonly string[]): boolean {
  return left.join() === right.join();
}
