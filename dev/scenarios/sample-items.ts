import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createRandomGenerator } from '@/features/aurora/utils/random';
import { createScene } from '@/features/aurora/utils/scene';
import { createRandomSceneParams } from '@/features/aurora/utils/scene-params';
import { getCapturePath, getCaptureThumbnailPath, type Capture } from '@/features/captures/utils/capture';
import { WIDE_SCENE_SIZE } from '@/features/kits/services/kit-source';
import type { Kit, KitOutput } from '@/features/kits/utils/kit';
import { FORMAT_SIZES, KIT_FORMATS, type KitFormat } from '@/features/kits/utils/kit-formats';
import { getManifestPath, getOutputPath, getOutputThumbnailPath } from '@/features/kits/utils/kit-paths';
import { encodeManifest } from '@/features/kits/utils/manifest';
import { BUILTIN_PALETTES, DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';
import type { Adapters } from '@/services/adapters';
import { encodeThumbnail } from '@/services/thumbnails';
import { createId } from '@/utils/create-id';
import type { Size } from '@/utils/geometry';

/** Samples are small and repeat a few skies, so that a scenario loads in seconds without a GPU. */
const SKY_COUNT = 4;
const KIT_SCALE = 1 / 4;
const CAPTURE_SIZE: Size = { width: 260, height: 563 };

interface SampleImage {
  png: Uint8Array;
  thumbnail: Uint8Array;
}

const imageCache = new Map<string, SampleImage>();

function renderSampleImage(skyIndex: number, size: Size): SampleImage {
  const { colors } = BUILTIN_PALETTES[skyIndex] ?? DEFAULT_PALETTE;
  const scene = createScene(createRandomSceneParams(createRandomGenerator(skyIndex + 1)), colors);
  const image = renderFrameImage(createFrameState(scene), size);
  try {
    return { png: image.encodeToBytes(), thumbnail: encodeThumbnail(image) };
  } finally {
    image.dispose();
  }
}

export function getSampleImage(sampleIndex: number, size: Size): SampleImage {
  const skyIndex = sampleIndex % SKY_COUNT;
  const key = `${skyIndex} ${size.width} ${size.height}`;
  const image = imageCache.get(key) ?? renderSampleImage(skyIndex, size);
  imageCache.set(key, image);
  return image;
}

/** Writes the files of a kit and returns its record. A larger `sampleIndex` is older. */
export async function writeSampleKit(
  { files, hasher }: Adapters,
  sampleIndex: number,
  name: string,
  formats: readonly KitFormat[] = KIT_FORMATS,
): Promise<Kit> {
  const id = createId();
  const outputs: KitOutput[] = [];
  for (const format of formats) {
    const size = { width: FORMAT_SIZES[format].width * KIT_SCALE, height: FORMAT_SIZES[format].height * KIT_SCALE };
    const { png, thumbnail } = getSampleImage(sampleIndex + 1, size);
    const path = getOutputPath(id, format);
    await files.write(path, png);
    await files.write(getOutputThumbnailPath(id, format), thumbnail);
    const sha256 = await hasher.computeSha256(png);
    const scale = size.height / WIDE_SCENE_SIZE.height;
    outputs.push({ format, ...size, path, bytes: png.length, sha256, upscaled: false, scale });
  }
  const kit: Kit = {
    id,
    name,
    createdAt: subDays(Date.now(), sampleIndex).toISOString(),
    cropX: 0.5,
    cropY: 0.5,
    sourceType: 'wide',
    sourceWidth: WIDE_SCENE_SIZE.width,
    sourceHeight: WIDE_SCENE_SIZE.height,
    status: 'verified',
    outputs,
    manifestPath: getManifestPath(id),
    readable: true,
  };
  await files.write(kit.manifestPath, encodeManifest(kit));
  return kit;
}

/** Writes the files of a capture and returns its record. Each day has six, and a larger `sampleIndex` is older. */
export async function writeSampleCapture({ files, hasher }: Adapters, sampleIndex: number): Promise<Capture> {
  const id = createId();
  const path = getCapturePath(id);
  const { png, thumbnail } = getSampleImage(sampleIndex, CAPTURE_SIZE);
  await Promise.all([files.write(path, png), files.write(getCaptureThumbnailPath(id), thumbnail)]);
  const createdAt = subMinutes(subDays(Date.now(), Math.floor(sampleIndex / 6)), sampleIndex % 6).toISOString();
  return { id, path, ...CAPTURE_SIZE, sha256: await hasher.computeSha256(png), createdAt, readable: true };
}
