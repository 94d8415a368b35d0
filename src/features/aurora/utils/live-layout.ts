import type { Size } from '@/utils/geometry';

import { createProjection, type Projection } from './geometry';

/** The light layer has about this many pixels on any display. A smaller view is drawn at its own resolution. */
export const LIGHT_PIXEL_BUDGET = 360_000;

export interface LayerLayout {
  /** Size of the layer's canvas in points. */
  size: Size;
  /** Enlargement about the top-left corner that makes the canvas cover the view. */
  scale: number;
  projection: Projection;
}

export interface LiveLayout {
  light: LayerLayout;
  detail: LayerLayout;
}

function createLayerLayout(viewSize: Size, size: Size, pixelRatio: number): LayerLayout {
  const scale = viewSize.height / size.height;
  const projection = createProjection(
    { width: size.width * pixelRatio, height: size.height * pixelRatio },
    { sourceSize: viewSize, window: { x: 0, y: 0, width: size.width * scale, height: viewSize.height } },
  );
  return { size, scale, projection };
}

/** Returns the two canvases of a live view of `size` points. */
export function computeLiveLayout(size: Size, pixelRatio: number): LiveLayout {
  // A view that has not been measured yet has no area.
  const viewSize = { width: Math.max(size.width, 1), height: Math.max(size.height, 1) };
  const pixelCount = viewSize.width * viewSize.height * pixelRatio ** 2;
  const lightHeight = Math.ceil(viewSize.height * Math.min(Math.sqrt(LIGHT_PIXEL_BUDGET / pixelCount), 1));
  const lightWidth = Math.ceil((viewSize.width * lightHeight) / viewSize.height);
  return {
    light: createLayerLayout(viewSize, { width: lightWidth, height: lightHeight }, pixelRatio),
    detail: createLayerLayout(viewSize, viewSize, pixelRatio),
  };
}
