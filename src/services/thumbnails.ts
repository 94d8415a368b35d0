import { FilterMode, ImageFormat, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import { fitSize, type Size } from '@/utils/geometry';

import { drawRasterImage, getImageSize } from './raster-image';

const THUMBNAIL_BOUNDS: Size = { width: 720, height: 720 };
const JPEG_QUALITY = 88;

/** Returns a copy of `image` that fits `bounds` and is never enlarged. The caller disposes both images. */
export function shrinkImage(image: SkImage, bounds: Size): SkImage {
  const imageSize = getImageSize(image);
  const fittedSize = fitSize(imageSize, bounds);
  const width = Math.max(Math.round(Math.min(fittedSize.width, imageSize.width)), 1);
  const height = Math.max(Math.round(Math.min(fittedSize.height, imageSize.height)), 1);
  return drawRasterImage({ width, height }, (canvas) => {
    // `drawImageRectOptions` ignores mipmaps, which makes stars and fine rays alias.
    canvas.scale(width / imageSize.width, height / imageSize.height);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}

/** Returns a JPEG of `image` that fits `THUMBNAIL_BOUNDS`. The caller still owns `image`. */
export function encodeThumbnail(image: SkImage): Uint8Array {
  const thumbnail = shrinkImage(image, THUMBNAIL_BOUNDS);
  try {
    return thumbnail.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    thumbnail.dispose();
  }
}
