import { convertToOklab, type OklabColor } from './oklab';

/** 4 bits for each of red, green and blue. */
const BIN_COUNT = 1 << 12;

export interface WeightedColor extends OklabColor {
  weight: number;
}

/**
 * Groups unpremultiplied RGBA `pixels` into bins and returns the mean color of each occupied bin. Its weight is the sum
 * of its pixels' alpha values, so transparent pixels do not count.
 */
export function createColorHistogram(pixels: ArrayLike<number>): WeightedColor[] {
  const bins = new Array<{ red: number; green: number; blue: number; weight: number } | undefined>(BIN_COUNT);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3] ?? 0;
    if (alpha === 0) continue;
    const red = pixels[offset] ?? 0;
    const green = pixels[offset + 1] ?? 0;
    const blue = pixels[offset + 2] ?? 0;
    const bin = (bins[((red >> 4) << 8) | (green & 0xf0) | (blue >> 4)] ??= { red: 0, green: 0, blue: 0, weight: 0 });
    bin.red += red * alpha;
    bin.green += green * alpha;
    bin.blue += blue * alpha;
    bin.weight += alpha;
  }

  return bins
    .filter((bin) => bin !== undefined)
    .map(({ red, green, blue, weight }) => {
      // A mean halfway between two 8-bit values would round differently in each channel and tint a grey.
      const getMean = (sum: number): number => Math.round(sum / weight) / 255;
      const { l, a, b } = convertToOklab({ mode: 'rgb', r: getMean(red), g: getMean(green), b: getMean(blue) });
      return { l, a, b, weight };
    });
}
