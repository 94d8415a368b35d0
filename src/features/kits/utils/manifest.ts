import { z } from 'zod';

import { nameSchema } from '@/utils/names';

import { cropFractionSchema, kitOutputSchema, sourceTypeSchema, type Kit } from './kit';
import { getOutputFileName } from './kit-paths';

const MANIFEST_SCHEMA_VERSION = 1;

export const VERIFICATION_NOTE =
  'Verification covers dimensions and bytes only. It makes no claim about print colour, display appearance or authorship.';

export const manifestSchema = z.object({
  schemaVersion: z.literal(MANIFEST_SCHEMA_VERSION),
  kitName: nameSchema,
  createdAt: z.iso.datetime(),
  source: z.object({ type: sourceTypeSchema, width: z.int().positive(), height: z.int().positive() }),
  crop: z.object({ x: cropFractionSchema, y: cropFractionSchema }),
  files: z.array(kitOutputSchema.omit({ path: true }).extend({ name: z.string() })).min(1),
  note: z.string(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function createManifest(kit: Kit): Manifest {
  return {
    schemaVersion: MANIFEST_SCHEMA_VERSION,
    kitName: kit.name,
    createdAt: kit.createdAt,
    source: { type: kit.sourceType, width: kit.sourceWidth, height: kit.sourceHeight },
    crop: { x: kit.cropX, y: kit.cropY },
    files: kit.outputs.map(({ path: _path, ...output }) => ({ name: getOutputFileName(output.format), ...output })),
    note: VERIFICATION_NOTE,
  };
}

export function encodeManifest(kit: Kit): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(createManifest(kit), null, 2)}\n`);
}
