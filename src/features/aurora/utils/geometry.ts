export interface Size {
  width: number;
  height: number;
}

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
