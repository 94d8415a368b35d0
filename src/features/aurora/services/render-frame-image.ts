import {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import { drawRasterImage } from '@/services/raster-image';
import type { Size } from '@/utils/geometry';

import { getAuroraEffects } from './aurora-effects';
import { drawDetailLayer, drawLightLayer } from './draw-layers';
import type { FrameState } from '../utils/frame-state';
import { createProjection, type FrameRegion, type Projection, type Rectangle } from '../utils/geometry';

/** Tiles bound the GPU memory and the duration of each GPU submission, whatever the output size. */
const TILE_SIZE = 1024;

let cachedTileSurface: SkSurface | null = null;

function getTileSurface(): SkSurface {
  cachedTileSurface ??= Skia.Surface.MakeOffscreen(TILE_SIZE, TILE_SIZE);
  if (!cachedTileSurface) {
    throw new Error(`Could not create a ${TILE_SIZE} × ${TILE_SIZE} GPU surface.`);
  }
  return cachedTileSurface;
}

/** A failed surface may have lost its GPU context, so the next render starts with a new one. */
function releaseTileSurface(): void {
  cachedTileSurface?.dispose();
  cachedTileSurface = null;
}

/** Passes are horizontal strips, so one column reveals any opaque pass that the GPU did not draw. */
function isLastColumnOpaque(image: SkImage): boolean {
  const info = { width: 1, height: image.height(), colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = image.readPixels(image.width() - 1, 0, info);
  return pixels !== null && pixels.every((value, index) => index % 4 !== 3 || value === 255);
}

function renderTile(frame: FrameState, tile: Rectangle, projection: Projection): SkImage {
  const effects = getAuroraEffects();
  const surface = getTileSurface();
  const canvas = surface.getCanvas();
  const bounds = { x: 0, y: 0, width: tile.width, height: tile.height };
  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(-tile.x, -tile.y);
  drawLightLayer(canvas, effects, frame, projection);
  drawDetailLayer(canvas, effects, frame.scene, projection);
  canvas.restore();
  surface.flush();

  const snapshot = surface.makeImageSnapshot(bounds);
  try {
    const image = snapshot.makeNonTextureImage();
    if (!image || !isLastColumnOpaque(image)) {
      image?.dispose();
      throw new Error(`The GPU readback of the tile at (${tile.x}, ${tile.y}) failed or is not opaque.`);
    }
    return image;
  } finally {
    snapshot.dispose();
  }
}

/**
 * Renders `frame` at full quality on the JS thread's GPU context. Returns an opaque non-texture image that the
 * caller disposes. Without `region`, the image shows the whole viewport.
 */
export function renderFrameImage(frame: FrameState, outputSize: Size, region?: FrameRegion): SkImage {
  const { width, height } = outputSize;
  if (![width, height].every((length) => Number.isInteger(length) && length > 0)) {
    throw new RangeError(`outputSize must consist of positive integers, but is ${width} × ${height}.`);
  }
  const projection = createProjection(outputSize, region);
  const copyPaint = Skia.Paint();
  // Tiles are opaque, so they are copied instead of blended.
  copyPaint.setBlendMode(BlendMode.Src);
  try {
    return drawRasterImage(outputSize, (canvas) => {
      for (let y = 0; y < height; y += TILE_SIZE) {
        for (let x = 0; x < width; x += TILE_SIZE) {
          const tile = { x, y, width: Math.min(TILE_SIZE, width - x), height: Math.min(TILE_SIZE, height - y) };
          const tileImage = renderTile(frame, tile, projection);
          canvas.drawImage(tileImage, x, y, copyPaint);
          tileImage.dispose();
        }
      }
    });
  } catch (error) {
    releaseTileSurface();
    throw error;
  } finally {
    copyPaint.dispose();
  }
}
