import { differenceEuclidean, oklch } from 'culori';
import { array, assert, integer, property, tuple } from 'fast-check';

import { extractPalette } from '@/features/palettes/utils/extract-palette';

const computeDistance = differenceEuclidean('oklab');
const channel = integer({ min: 0, max: 255 });
const opaquePixels = array(tuple(channel, channel, channel), { minLength: 1, maxLength: 40 }).map((colors) =>
  colors.flatMap((color) => [...color, 255]),
);

function repeatPixel(rgba: number[], count: number) {
  return Array.from({ length: count }, () => rgba).flat();
}

function createGrayPixels(values: number[]) {
  return values.flatMap((value) => [value, value, value, 255]);
}

test('returns the colors of an image that has exactly five', () => {
  const pixels = [
    [255, 0, 0, 255],
    [0, 200, 0, 255],
    [0, 0, 255, 255],
    [250, 240, 10, 255],
    [17, 17, 17, 255],
  ].flatMap((rgba, index) => repeatPixel(rgba, 10 * (index + 1)));
  expect(extractPalette(pixels)?.sort()).toEqual(['#0000ff', '#00c800', '#111111', '#faf00a', '#ff0000']);
});

test('any opaque image gives five clearly different colors', () => {
  assert(
    property(opaquePixels, (pixels) => {
      const colors = extractPalette(pixels)!;
      const distances = colors.flatMap((color, index) => colors.slice(0, index).map((c) => computeDistance(color, c)));
      expect(colors.join(' ')).toMatch(/^#[0-9a-f]{6}( #[0-9a-f]{6}){4}$/);
      expect(Math.min(...distances)).toBeGreaterThan(0.03);
    }),
  );
});

test('the same pixels give the same palette', () => {
  assert(property(opaquePixels, (pixels) => void expect(extractPalette(pixels)).toEqual(extractPalette(pixels))));
});

test('transparent pixels do not change the palette', () => {
  assert(
    property(opaquePixels, (pixels) => {
      expect(extractPalette([...pixels, ...repeatPixel([255, 0, 255, 0], 50)])).toEqual(extractPalette(pixels));
    }),
  );
});

test('a fully transparent image gives null', () => {
  expect(extractPalette(repeatPixel([10, 200, 30, 0], 9))).toBeNull();
});

test('a uniformly translucent image gives its color', () => {
  expect(extractPalette(repeatPixel([0, 200, 0, 40], 9))).toContain('#00c800');
});

test('a grayscale image gives grays', () => {
  assert(
    property(array(channel, { minLength: 1, maxLength: 40 }), (values) => {
      for (const color of extractPalette(createGrayPixels(values))!) expect(color).toMatch(/^#(..)\1\1$/);
    }),
  );
});

test('a single color is completed with lightness steps of its hue', () => {
  const colors = extractPalette(repeatPixel([255, 0, 0, 255], 9))!;
  expect(colors).toContain('#ff0000');
  for (const color of colors) expect(Math.abs(oklch(color)!.h! - oklch('#ff0000')!.h!)).toBeLessThan(3);
});

test('keeps a vivid accent that covers under 1% of a dull image', () => {
  const grayPixels = createGrayPixels(Array.from({ length: 2560 }, (_, index) => index % 256));
  const colors = extractPalette([...grayPixels, ...repeatPixel([255, 40, 120, 255], 12)]);
  expect(colors).toContain('#ff2878');
});

test('orders the colors from lightest to darkest', () => {
  const colors = extractPalette([...createGrayPixels([90, 0, 240, 160]), 40, 240, 140, 255]);
  expect(colors).toEqual(['#f0f0f0', '#28f08c', '#a0a0a0', '#5a5a5a', '#000000']);
});
