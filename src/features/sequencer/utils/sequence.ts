import { z } from 'zod';

import { nameSchema } from '@/utils/names';

export const sequenceSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  loop: z.boolean(),
  keyframes: z.array(z.object({ momentId: z.string(), durationSec: z.number().min(1).max(120) })),
});

export type Sequence = z.infer<typeof sequenceSchema>;
