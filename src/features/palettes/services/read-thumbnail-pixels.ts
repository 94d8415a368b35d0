import { AlphaType, ColorType, Skia, type ImageInfo, type SkImage } from '@shopify/react-native-skia';

import { ImageDecodeError } from '@/services/image-decode-error';
import { getImageSize } from '@/services/raster-image';
import { shrinkImage } from '@/services/thumbnails';

const THUMBNAIL_BOUNDS = { width: 128, height: 128 };

function readRgbaPixels(image: SkImage, alphaType: AlphaType): { info: ImageInfo; pixels: Uint8Array } {
  const info = { ...getImageSize(image), colorType: ColorType.RGBA_8888, alphaType };
  const pixels = image.readPixels(0, 0, info);
  if (!pixels) throw new ImageDecodeError();
  return { info, pixels: pixels as Uint8Array };
}

/** Decodes a base64 image, reduces it to `THUMBNAIL_BOUNDS` and returns its unpremultiplied RGBA pixels. */
export function readThumbnailPixels(base64Image: string): Uint8Array {
  const resources: { dispose(): void }[] = [];
  function trackResource<Resource extends { dispose(): void }>(resource: Resource | null): Resource {
    if (!resource) throw new ImageDecodeError();
    resources.unshift(resource);
    return resource;
  }

  try {
    const image = trackResource(Skia.Image.MakeImageFromEncoded(trackResource(Skia.Data.fromBase64(base64Image))));
    // Filtering unpremultiplied pixels would blend the hidden color of transparent pixels into their neighbours.
    const { info, pixels } = readRgbaPixels(image, AlphaType.Premul);
    const pixelData = trackResource(Skia.Data.fromBytes(pixels));
    const premultipliedImage = trackResource(Skia.Image.MakeImage(info, pixelData, info.width * 4));
    return readRgbaPixels(trackResource(shrinkImage(premultipliedImage, THUMBNAIL_BOUNDS)), AlphaType.Unpremul).pixels;
  } finally {
    for (const resource of resources) resource.dispose();
  }
}
