import type { Size } from '@/utils/geometry';

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & Size;

/**
 * Converts a position in a view of `size` to viewport coordinates: 1 unit is the view's height, x is 0 at its
 * centre, and y is 0 at its bottom edge and points up. They are independent of resolution and width.
 */
export function convertToViewportPoint(position: Point, size: Size): Point {
  'worklet';
  return { x: (position.x - size.width / 2) / size.height, y: 1 - position.y / size.height };
}

/** Maps an image of `width` × `height` pixels to viewport coordinates. */
export interface Projection extends Size {
  /** Viewport coordinates of the image's top-left corner. */
  origin: Point;
  /** Side of one pixel in viewport units. */
  pixelSize: number;
}

/** A `window` of a virtual viewport of `sourceSize`, both in source pixels. */
export interface FrameRegion {
  sourceSize: Size;
  window: Rectangle;
}

/** Returns the projection of an image of `size` that shows `region`, or the whole viewport without one. */
export function createProjection(size: Size, region?: FrameRegion): Projection {
  const sourceSize = region?.sourceSize ?? size;
  const sourceWindow = region?.window ?? { x: 0, y: 0, ...size };
  return {
    width: size.width,
    height: size.height,
    origin: convertToViewportPoint(sourceWindow, sourceSize),
    pixelSize: sourceWindow.height / sourceSize.height / size.height,
  };
}
