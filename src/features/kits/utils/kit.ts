import { z } from 'zod';

import { itemIdSchema } from '@/services/file-collection';
import { nameSchema } from '@/utils/names';

import { KIT_FORMATS } from './kit-formats';

export const MAX_KIT_COUNT = 20;

export const cropFractionSchema = z.number().min(0).max(1);

export const sourceTypeSchema = z.enum(['captured', 'wide']);

export const kitOutputSchema = z.object({
  format: z.enum(KIT_FORMATS),
  width: z.int().positive(),
  height: z.int().positive(),
  path: z.string(),
  bytes: z.int().positive(),
  sha256: z.hash('sha256'),
  upscaled: z.boolean(),
  scale: z.number().positive(),
});

export const kitSchema = z.object({
  id: itemIdSchema,
  name: nameSchema,
  createdAt: z.iso.datetime(),
  cropX: cropFractionSchema,
  cropY: cropFractionSchema,
  sourceType: sourceTypeSchema,
  sourceWidth: z.int().nonnegative(),
  sourceHeight: z.int().nonnegative(),
  status: z.enum(['building', 'verified', 'failed']),
  outputs: z.array(kitOutputSchema),
  manifestPath: z.string(),
  readable: z.boolean(),
});

export type SourceType = z.infer<typeof sourceTypeSchema>;
export type KitOutput = z.infer<typeof kitOutputSchema>;
export type Kit = z.infer<typeof kitSchema>;
