import { z } from 'zod';

export const captureSchema = z.object({
  id: z.string().min(1),
  path: z.string(),
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  createdAt: z.iso.datetime(),
  readable: z.boolean(),
});

export type Capture = z.infer<typeof captureSchema>;
