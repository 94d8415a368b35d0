import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import { ImageDecodeError } from '@/services/image-decode-error';
import { shrinkImage } from '@/services/thumbnails';

const THUMBNAIL_BOUNDS = { width: 128, height: 128 };

/** Decodes a base64 image, reduces it to `THUMBNAIL_BOUNDS` and returns its unpremultiplied RGBA pixels. */
export function readThumbnailPixels(base64Image: string): ArrayLike<number> {
  const data = Skia.Data.fromBase64(base64Image);
  const image = Skia.Image.MakeImageFromEncoded(data);
  let thumbnail: SkImage | undefined;
  try {
    if (!image) throw new ImageDecodeError();
    thumbnail = shrinkImage(image, THUMBNAIL_BOUNDS);
    const pixels = thumbnail.readPixels(0, 0, {
      width: thumbnail.width(),
      height: thumbnail.height(),
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!pixels) throw new ImageDecodeError();
    return pixels;
  } finally {
    thumbnail?.dispose();
    image?.dispose();
    data.dispose();
  }
}
