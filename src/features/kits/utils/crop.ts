import type { Point, Rectangle } from '@/features/aurora/utils/geometry';
import type { Size } from '@/utils/geometry';

/** The position of the crop window on each axis, from 0 (left, top) to 1 (right, bottom). */
export interface Crop {
  x: number;
  y: number;
}

export const CENTER_CROP: Crop = { x: 0.5, y: 0.5 };

/** A 750 × 1334 display differs from the phone format by less than one pixel, which is no room for a crop. */
const MIN_TRAVEL_FRACTION = 0.002;

/** A rectangle in source pixels. `scale` is the number of target pixels per source pixel. */
export interface CropWindow extends Rectangle {
  scale: number;
  upscaled: boolean;
}

/** Returns the largest window of `source` with the aspect ratio of `target`, positioned by `crop`. */
export function computeCropWindow(source: Size, target: Size, crop: Crop): CropWindow {
  'worklet';
  const scale = Math.max(target.width / source.width, target.height / source.height);
  // The division can exceed the source by a rounding error.
  const width = Math.min(target.width / scale, source.width);
  const height = Math.min(target.height / scale, source.height);
  const x = crop.x * (source.width - width);
  const y = crop.y * (source.height - height);
  return { x, y, width, height, scale, upscaled: scale > 1 };
}

/** Returns how far the window of `target` can move on each axis, in source pixels; 0 if that would not be visible. */
export function computeCropTravel(source: Size, target: Size): Point {
  const { x, y, width, height } = computeCropWindow(source, target, { x: 1, y: 1 });
  return { x: x > width * MIN_TRAVEL_FRACTION ? x : 0, y: y > height * MIN_TRAVEL_FRACTION ? y : 0 };
}
