import * as fc from 'fast-check';

import { computeCropTravel, computeCropWindow } from '@/features/kits/utils/crop';
import { FORMAT_SIZES } from '@/features/kits/utils/kit-formats';

const sizeArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 8000 }),
  height: fc.integer({ min: 1, max: 8000 }),
});
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const cropArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
const TOLERANCE = 1e-9;

describe('computeCropWindow', () => {
  test('follows the formula for a phone capture and the desktop format', () => {
    expect(computeCropWindow({ width: 1280, height: 2720 }, FORMAT_SIZES.desktop, { x: 0.9, y: 0.25 })).toEqual({
      x: 0,
      y: 500,
      width: 1280,
      height: 720,
      scale: 2,
      upscaled: true,
    });
  });

  test('stays inside the source', () => {
    fc.assert(
      fc.property(sizeArbitrary, sizeArbitrary, cropArbitrary, (source, target, crop) => {
        const { x, y, width, height } = computeCropWindow(source, target, crop);
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(source.width + TOLERANCE);
        expect(y + height).toBeLessThanOrEqual(source.height + TOLERANCE);
      }),
    );
  });

  test('scales both axes alike, which keeps the aspect ratio', () => {
    fc.assert(
      fc.property(sizeArbitrary, sizeArbitrary, cropArbitrary, (source, target, crop) => {
        const { width, height, scale } = computeCropWindow(source, target, crop);
        expect(width * scale).toBeCloseTo(target.width, 6);
        expect(height * scale).toBeCloseTo(target.height, 6);
      }),
    );
  });

  test('spans the source on one axis', () => {
    fc.assert(
      fc.property(sizeArbitrary, sizeArbitrary, cropArbitrary, (source, target, crop) => {
        const { width, height } = computeCropWindow(source, target, crop);
        expect(Math.min(source.width - width, source.height - height)).toBeLessThan(TOLERANCE);
      }),
    );
  });

  test('is upscaled exactly when the target exceeds the source on an axis', () => {
    fc.assert(
      fc.property(sizeArbitrary, sizeArbitrary, cropArbitrary, (source, target, crop) => {
        const isLarger = target.width > source.width || target.height > source.height;
        expect(computeCropWindow(source, target, crop).upscaled).toBe(isLarger);
      }),
      { examples: [[FORMAT_SIZES.phone, FORMAT_SIZES.phone, { x: 0, y: 0 }]] },
    );
  });
});

describe('computeCropTravel', () => {
  test('is the part of the source outside the window', () => {
    expect(computeCropTravel({ width: 1024, height: 2500 }, FORMAT_SIZES.square)).toEqual({ x: 0, y: 1476 });
  });

  test('is zero for a display that has the aspect ratio of the format to within a pixel', () => {
    expect(computeCropTravel({ width: 750, height: 1334 }, FORMAT_SIZES.phone)).toEqual({ x: 0, y: 0 });
  });
});
