import { z } from 'zod';

import { compositionSchema } from '@/features/canvas/utils/composition';
import { nameSchema } from '@/utils/names';

export const momentSchema = compositionSchema.extend({
  id: z.string().min(1),
  name: nameSchema,
  thumbPath: z.string(),
  createdAt: z.iso.datetime(),
});

export type Moment = z.infer<typeof momentSchema>;

export function getThumbnailPath(momentId: string): string {
  return `moments/${momentId}.jpg`;
}
