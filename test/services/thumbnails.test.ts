import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { encodeThumbnail } from '@/services/thumbnails';

import { trackSkiaAllocations } from '../support/skia-allocations';
import {
  createCoordinateImage,
  createTestImage,
  decodePng,
  locateSourceRegion,
  matchRegion,
} from '../support/test-images';

function convertToPng(jpeg: Uint8Array) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg))!.encodeToBytes(ImageFormat.PNG);
}

test('is a JPEG of the whole image', () => {
  const thumbnail = encodeThumbnail(createCoordinateImage({ width: 900, height: 60 }));
  expect([...thumbnail.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  expect(locateSourceRegion(convertToPng(thumbnail))).toEqual(matchRegion({ left: 0, top: 0, right: 1, bottom: 1 }));
});

test.each([
  [1440, 40, 720, 20],
  [30, 2160, 10, 720],
  [40, 30, 40, 30],
  [3000, 1, 720, 1],
])('an image of %i × %i becomes %i × %i', (width, height, expectedWidth, expectedHeight) => {
  const thumbnail = decodePng(convertToPng(encodeThumbnail(createCoordinateImage({ width, height }))));
  expect([thumbnail.width, thumbnail.height]).toEqual([expectedWidth, expectedHeight]);
});

test('averages detail that is finer than its pixels', () => {
  const stripes = createTestImage({ width: 2560, height: 16 }, (x) => Array(3).fill(x % 2 === 0 ? 0 : 200));
  const { width, getRgb } = decodePng(convertToPng(encodeThumbnail(stripes)));
  const deviations = Array.from({ length: width }, (_, x) => Math.abs(getRgb(x, 2)[1] - 100));
  expect(Math.max(...deviations)).toBeLessThan(5);
});

test('disposes what it allocates and leaves the image to the caller', () => {
  const allocations = trackSkiaAllocations();
  const image = createCoordinateImage({ width: 800, height: 8 });
  encodeThumbnail(image);
  allocations.stop();
  expect(allocations.countUndisposed()).toBe(1);
  expect(image.width()).toBe(800);
});
