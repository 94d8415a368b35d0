import { ImageFormat } from '@shopify/react-native-skia';

import type { Adapters } from '@/services/adapters';
import { verifyWrittenPng } from '@/services/png-verification';
import { encodeThumbnail } from '@/services/thumbnails';
import { createId } from '@/utils/create-id';
import { logHandledError, UserFacingError } from '@/utils/errors';
import type { Size } from '@/utils/geometry';
import { createUniqueName } from '@/utils/names';
import { waitForForeground } from '@/utils/wait-for-foreground';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { removeUnfinishedKits } from './kit-recovery';
import { getSourceSize, renderOutputImage, type KitSource } from './kit-source';
import type { KitStore } from '../stores/kit-store';
import { computeCropWindow, type Crop } from '../utils/crop';
import type { Kit, KitOutput } from '../utils/kit';
import { FORMAT_SIZES, KIT_FORMATS, type KitFormat } from '../utils/kit-formats';
import { isKitLimitReached, KIT_LIMIT_MESSAGE } from '../utils/kit-limit';
import {
  getStagingDirectory,
  getManifestPath,
  getOutputFileName,
  getOutputPath,
  getOutputThumbnailPath,
} from '../utils/kit-paths';
import { encodeManifest } from '../utils/manifest';

export const NO_FORMAT_MESSAGE = 'Choose at least one format.';

export interface BuildDependencies extends Pick<Adapters, 'files' | 'hasher'> {
  kitStore: KitStore;
}

export interface BuildRequest {
  name: string;
  /** The caller owns a captured image and keeps it alive until the build settles or `signal` aborts. */
  source: KitSource;
  formats: readonly KitFormat[];
  crop: Crop;
  /** Defaults to `FORMAT_SIZES`. */
  formatSizes?: Record<KitFormat, Size>;
  signal?: AbortSignal;
  /** Called before each step. Formats are built one at a time, in the order of `KIT_FORMATS`. */
  onProgress?: (progress: BuildProgress) => void;
}

export interface BuildProgress {
  format: KitFormat;
  step: 'rendering' | 'checking';
}

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The build was aborted through request.signal.');
}

/** Drawing, encoding and hashing block the JS thread, so a press on Cancel can only arrive between them. */
async function yieldToCancellation(signal: AbortSignal | undefined): Promise<void> {
  await yieldToEventLoop();
  throwIfAborted(signal);
}

/** The record precedes every file, so that the next launch can remove what an interrupted build left. */
async function storeBuildingRecord(kitStore: KitStore, { name, source, crop }: BuildRequest): Promise<Kit> {
  const id = createId();
  const sourceSize = getSourceSize(source);
  const kit: Kit = {
    id,
    name,
    createdAt: new Date().toISOString(),
    cropX: crop.x,
    cropY: crop.y,
    sourceType: source.type,
    sourceWidth: sourceSize.width,
    sourceHeight: sourceSize.height,
    status: 'building',
    outputs: [],
    manifestPath: getManifestPath(id),
    readable: true,
  };
  await kitStore.update((kits) => {
    if (isKitLimitReached(kits)) throw new UserFacingError(KIT_LIMIT_MESSAGE);
    kit.name = createUniqueName(name, kits);
    return [...kits, kit];
  });
  return kit;
}

/** Releases the output's pixels before it resolves, so that they never coexist with the decoded copy. */
async function encodeOutput(
  { source, crop, signal }: BuildRequest,
  size: Size,
): Promise<{ png: Uint8Array; thumbnail: Uint8Array }> {
  await yieldToEventLoop();
  if (source.type === 'wide') await waitForForeground(signal);
  throwIfAborted(signal);
  const image = renderOutputImage(source, computeCropWindow(getSourceSize(source), size, crop), size);
  try {
    await yieldToCancellation(signal);
    return { png: image.encodeToBytes(ImageFormat.PNG), thumbnail: encodeThumbnail(image) };
  } finally {
    image.dispose();
  }
}

async function buildOutput(
  dependencies: BuildDependencies,
  request: BuildRequest,
  kit: Kit,
  format: KitFormat,
): Promise<KitOutput> {
  const { files } = dependencies;
  const { crop, formatSizes = FORMAT_SIZES, signal, onProgress } = request;
  const size = formatSizes[format];
  const stagingPath = `${getStagingDirectory(kit.id)}/${getOutputFileName(format)}`;
  const path = getOutputPath(kit.id, format);

  onProgress?.({ format, step: 'rendering' });
  const { png, thumbnail } = await encodeOutput(request, size);
  await files.write(stagingPath, png);

  onProgress?.({ format, step: 'checking' });
  await yieldToCancellation(signal);
  const { bytes, sha256 } = await verifyWrittenPng(dependencies, stagingPath, { ...size, bytes: png.length });
  await files.move(stagingPath, path);
  await files.write(getOutputThumbnailPath(kit.id, format), thumbnail);

  const { upscaled, scale } = computeCropWindow({ width: kit.sourceWidth, height: kit.sourceHeight }, size, crop);
  return { format, ...size, path, bytes, sha256, upscaled, scale };
}

async function buildOutputsAndManifest(dependencies: BuildDependencies, request: BuildRequest): Promise<Kit> {
  const { files, kitStore } = dependencies;
  const buildingKit = await storeBuildingRecord(kitStore, request);
  const outputs: KitOutput[] = [];
  for (const format of KIT_FORMATS.filter((candidate) => request.formats.includes(candidate))) {
    outputs.push(await buildOutput(dependencies, request, buildingKit, format));
  }
  const kit: Kit = { ...buildingKit, outputs, status: 'verified' };
  await files.write(kit.manifestPath, encodeManifest(kit));
  await files.delete(getStagingDirectory(kit.id));
  await yieldToCancellation(request.signal);
  await kitStore.update((kits) => kits.map((record) => (record.id === kit.id ? kit : record)));
  return kit;
}

/**
 * Writes and verifies one PNG per format, then the manifest, and resolves to the stored `verified` kit. After any
 * failure, or when `request.signal` aborts, it removes the kit's files and record and rejects.
 */
export async function buildKit(dependencies: BuildDependencies, request: BuildRequest): Promise<Kit> {
  const { files, kitStore } = dependencies;
  if (request.formats.length === 0) throw new UserFacingError(NO_FORMAT_MESSAGE);

  return kitStore.enqueueBuild(async () => {
    // Launch recovery removes every `building` kit, so it has to finish before this one exists.
    await kitStore.load();
    // An earlier build whose cleanup failed must not hold a name or count towards the limit.
    await removeUnfinishedKits(files, kitStore);
    throwIfAborted(request.signal);
    try {
      return await buildOutputsAndManifest(dependencies, request);
    } catch (error) {
      await removeUnfinishedKits(files, kitStore).catch(logHandledError);
      throw error;
    }
  });
}
