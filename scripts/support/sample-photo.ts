import { PNG } from 'pngjs';

export type RgbaColor = [red: number, green: number, blue: number, alpha: number];

/** Encodes a PNG. `getColor` receives coordinates in [0, 1). */
export function createPng(width: number, height: number, getColor: (x: number, y: number) => RgbaColor): Buffer {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    png.data.set(getColor((index % width) / width, Math.floor(index / width) / height), index * 4);
  }
  return PNG.sync.write(png);
}

/** A sun that sets over the sea. */
export function createSunsetPng(width: number, height: number): Buffer {
  return createPng(width, height, (x, y) => {
    if (y > 0.65) return [20, 150 - 110 * y, 210 - 120 * y, 255];
    if (Math.hypot(((x - 0.6) * width) / height, y - 0.58) < 0.16) return [255, 226, 140, 255];
    return [90 + 250 * y, 50 + 130 * y, 170 - 140 * y, 255];
  });
}
