import { z } from 'zod';

import { logHandledError } from '@/utils/errors';
import { nameSchema } from '@/utils/names';

import { cropFractionSchema, kitOutputSchema, sourceTypeSchema, type Kit } from './kit';
import { getOutputFileName, getOutputPath } from './kit-paths';

const MANIFEST_SCHEMA_VERSION = 1;

export const VERIFICATION_NOTE =
  'Verification covers dimensions and bytes only. It makes no claim about print colour, display appearance or authorship.';

const manifestSchema = z.strictObject({
  schemaVersion: z.literal(MANIFEST_SCHEMA_VERSION),
  kitName: nameSchema,
  createdAt: z.iso.datetime(),
  source: z.strictObject({ type: sourceTypeSchema, width: z.int().positive(), height: z.int().positive() }),
  crop: z.strictObject({ x: cropFractionSchema, y: cropFractionSchema }),
  files: z.array(kitOutputSchema.omit({ path: true }).extend({ name: z.string() }).strict()).min(1),
  note: z.string(),
});

export type Manifest = z.infer<typeof manifestSchema>;

function createManifest(kit: Kit): Manifest {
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

/** Returns null unless `bytes` are a manifest of the current schema version. */
export function parseManifest(bytes: Uint8Array): Manifest | null {
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    logHandledError(error);
    return null;
  }
}

export function isManifestOfKit(bytes: Uint8Array, kit: Kit): boolean {
  // Parsing both sides puts their keys in the schema's order.
  const manifest = parseManifest(bytes);
  return manifest !== null && JSON.stringify(manifest) === JSON.stringify(parseManifest(encodeManifest(kit)));
}

/** The inverse of `createManifest`. */
export function createKitFromManifest(id: string, manifestPath: string, manifest: Manifest): Kit {
  return {
    id,
    name: manifest.kitName,
    createdAt: manifest.createdAt,
    cropX: manifest.crop.x,
    cropY: manifest.crop.y,
    sourceType: manifest.source.type,
    sourceWidth: manifest.source.width,
    sourceHeight: manifest.source.height,
    status: 'verified',
    outputs: manifest.files.map(({ name: _name, ...file }) => ({ ...file, path: getOutputPath(id, file.format) })),
    manifestPath,
    readable: true,
  };
}
