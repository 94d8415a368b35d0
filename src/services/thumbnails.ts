import { FilterMode, ImageFormat, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import { fitSize, type Size } from '@/utils/geometry';

import { drawRasterImage, getImageSize } from './raster-image';

const THUMBNAIL_BOUNDS: Size = { width: 720, height: 720 };
const JPEG_QUALITY = 88;

/** Returns a JPEG of `image` that fits `THUMBNAIL_BOUNDS` and is never enlarged. The caller still owns `image`. */
export function encodeThumbnail(image: SkImage): Uint8Array {
  const imageSize = getImageSize(image);
  const fittedSize = fitSize(imageSize, THUMBNAIL_BOUNDS);
  const width = Math.max(Math.round(Math.min(fittedSize.width, imageSize.width)), 1);
  const height = Math.max(Math.round(Math.min(fittedSize.height, imageSize.height)), 1);
  const source = { x: 0, y: 0, ...imageSize };
  const destination = { x: 0, y: 0, width, height };
  const thumbnail = drawRasterImage(destination, (canvas) =>
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Nearest),
  );
  try {
    return thumbnail.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    thumbnail.dispose();
  }
}
