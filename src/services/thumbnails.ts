import { FilterMode, ImageFormat, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { fitSize, type Size } from '@/utils/geometry';

const THUMBNAIL_BOUNDS: Size = { width: 720, height: 720 };
const JPEG_QUALITY = 88;

/** Returns a JPEG of `image` that fits `THUMBNAIL_BOUNDS` and is never enlarged. The caller still owns `image`. */
export function encodeThumbnail(image: SkImage): Uint8Array {
  const imageSize = { width: image.width(), height: image.height() };
  const fittedSize = fitSize(imageSize, THUMBNAIL_BOUNDS);
  const width = Math.ceil(Math.min(fittedSize.width, imageSize.width));
  const height = Math.ceil(Math.min(fittedSize.height, imageSize.height));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not create a ${width} × ${height} surface.`);

  const source = { x: 0, y: 0, ...imageSize };
  const destination = { x: 0, y: 0, width, height };
  surface.getCanvas().drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Nearest);
  const thumbnail = surface.makeImageSnapshot();
  try {
    return thumbnail.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    thumbnail.dispose();
    surface.dispose();
  }
}
