import type { Rectangle } from '@/features/aurora/utils/geometry';
import type { Size } from '@/utils/geometry';

/** The position of the crop window on each axis, from 0 (left, top) to 1 (right, bottom). */
export interface Crop {
  x: number;
  y: number;
}

export const CENTER_CROP: Crop = { x: 0.5, y: 0.5 };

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

/** Returns how far the window of `target` can move on each axis, in whole source pixels. */
export function computeCropTravel(source: Size, target: Size): Crop {
  const { x, y } = computeCropWindow(source, target, { x: 1, y: 1 });
  return { x: Math.round(x), y: Math.round(y) };
}
