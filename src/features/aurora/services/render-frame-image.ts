import { AlphaType, ColorType, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { drawFrame, getAuroraEffect } from './draw-frame';
import type { FrameState } from '../utils/frame-state';
import { convertToViewportPoint, type Rectangle, type Size } from '../utils/geometry';

/** Tiles bound the GPU memory and the duration of each GPU submission, whatever the output size. */
const TILE_SIZE = 1024;

/** A `window` of a virtual viewport of `sourceSize`, both in source pixels. */
export interface FrameRegion {
  sourceSize: Size;
  window: Rectangle;
}

let cachedTileSurface: SkSurface | null = null;

function getTileSurface(): SkSurface {
  cachedTileSurface ??= Skia.Surface.MakeOffscreen(TILE_SIZE, TILE_SIZE);
  if (!cachedTileSurface) {
    throw new Error(`Could not create a ${TILE_SIZE} × ${TILE_SIZE} GPU surface.`);
  }
  return cachedTileSurface;
}

function renderTile(frame: FrameState, tile: Rectangle, viewport: number[]): SkImage {
  const surface = getTileSurface();
  const canvas = surface.getCanvas();
  const bounds = Skia.XYWHRect(0, 0, tile.width, tile.height);
  canvas.save();
  canvas.clipRect(bounds, 1, false);
  canvas.translate(-tile.x, -tile.y);
  drawFrame(canvas, getAuroraEffect(), frame, viewport);
  canvas.restore();
  surface.flush();
  const snapshot = surface.makeImageSnapshot(bounds);
  const image = snapshot.makeNonTextureImage();
  snapshot.dispose();
  const info = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  if (image?.readPixels(tile.width - 1, tile.height - 1, info)?.[3] !== 255) {
    throw new Error(`The GPU readback of the tile at (${tile.x}, ${tile.y}) is not opaque.`);
  }
  return image;
}

/**
 * Renders `frame` at full quality on the JS thread's GPU context. Returns an opaque non-texture image that the
 * caller disposes. Without `region`, the image shows the whole viewport.
 */
export function renderFrameImage(frame: FrameState, outputSize: Size, region?: FrameRegion): SkImage {
  const { sourceSize, window: sourceWindow } = region ?? {
    sourceSize: outputSize,
    window: { x: 0, y: 0, ...outputSize },
  };
  const origin = convertToViewportPoint(sourceWindow, sourceSize);
  const viewport = [sourceWindow.height / sourceSize.height / outputSize.height, origin.x, origin.y];
  const output = Skia.Surface.Make(outputSize.width, outputSize.height);
  if (!output) {
    throw new Error(`Could not create a surface of outputSize ${outputSize.width} × ${outputSize.height}.`);
  }
  try {
    for (let y = 0; y < outputSize.height; y += TILE_SIZE) {
      for (let x = 0; x < outputSize.width; x += TILE_SIZE) {
        const width = Math.min(TILE_SIZE, outputSize.width - x);
        const height = Math.min(TILE_SIZE, outputSize.height - y);
        const tileImage = renderTile(frame, { x, y, width, height }, viewport);
        output.getCanvas().drawImage(tileImage, x, y);
        tileImage.dispose();
      }
    }
    return output.makeImageSnapshot();
  } finally {
    output.dispose();
  }
}
