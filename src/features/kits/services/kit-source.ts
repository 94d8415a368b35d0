import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import type { Rectangle } from '@/features/aurora/utils/geometry';
import { drawRasterImage, getImageSize } from '@/services/raster-image';
import type { Size } from '@/utils/geometry';

/** The virtual size of the wide scene. No image of this size is ever allocated. */
export const WIDE_SCENE_SIZE: Size = { width: 5120, height: 2880 };

/** The Catmull-Rom cubic, which keeps stars and rays sharper than the Mitchell cubic. */
const CUBIC_COEFFICIENTS = { B: 0, C: 0.5 };

/** What a kit is cropped from: the captured pixels, or the frozen frame with its sky extended sideways. */
export type KitSource = { type: 'captured'; image: SkImage } | { type: 'wide'; frame: FrameState };

export function getSourceSize(source: KitSource): Size {
  return source.type === 'captured' ? getImageSize(source.image) : WIDE_SCENE_SIZE;
}

function resampleImage(image: SkImage, sourceWindow: Rectangle, outputSize: Size): SkImage {
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  // Interpolation smooths the source's dither, so rounding to 8 bits without a new one would band a dark sky.
  paint.setDither(true);
  const destination = { x: 0, y: 0, ...outputSize };
  const { B, C } = CUBIC_COEFFICIENTS;
  try {
    return drawRasterImage(outputSize, (canvas) =>
      canvas.drawImageRectCubic(image, sourceWindow, destination, B, C, paint),
    );
  } finally {
    paint.dispose();
  }
}

/** Returns `sourceWindow` at `outputSize` as an image that the caller disposes. A wide source needs the GPU. */
export function renderOutputImage(source: KitSource, sourceWindow: Rectangle, outputSize: Size): SkImage {
  return source.type === 'captured'
    ? resampleImage(source.image, sourceWindow, outputSize)
    : renderFrameImage(source.frame, outputSize, { sourceSize: WIDE_SCENE_SIZE, window: sourceWindow });
}
