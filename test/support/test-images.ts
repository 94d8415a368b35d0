import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import type { Size } from '@/utils/geometry';

/** Returns an opaque image whose pixel at (x, y) is `getRgb(x, y)`. The caller disposes it. */
export function createTestImage({ width, height }: Size, getRgb: (x: number, y: number) => number[]) {
  const pixels = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels.set([...getRgb(x, y), 255], (y * width + x) * 4);
  }
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4)!;
}

/** Red grows from 0 to 255 along x and green along y, so a color tells which region of the image it came from. */
export function createCoordinateImage(size: Size) {
  return createTestImage(size, (x, y) => [(255 * (x + 0.5)) / size.width, (255 * (y + 0.5)) / size.height, 0]);
}

/** Decodes with pngjs, which shares no code with Skia. */
export function decodePng(bytes: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const getRgb = (x: number, y: number) => [...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3)];
  return { width, height, data, getRgb };
}

/** Returns the part of a `createCoordinateImage` source that a PNG shows, as fractions of that source's size. */
export function locateSourceRegion(bytes: Uint8Array) {
  const { width, height, getRgb } = decodePng(bytes);
  const [left, top] = getRgb(0, 0);
  const [right, bottom] = getRgb(width - 1, height - 1);
  return { left: left / 255, top: top / 255, right: right / 255, bottom: bottom / 255 };
}

/** Matches a result of `locateSourceRegion` to within 0.03, which covers half a pixel of a tiny output. */
export function matchRegion(region: ReturnType<typeof locateSourceRegion>) {
  return Object.fromEntries(Object.entries(region).map(([edge, value]) => [edge, expect.closeTo(value, 1.2)]));
}
