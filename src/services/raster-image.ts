import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/utils/geometry';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Runs `draw` on a CPU surface, which also works in the background. The caller disposes the returned image. */
export function drawRasterImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not create a ${width} × ${height} surface.`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
