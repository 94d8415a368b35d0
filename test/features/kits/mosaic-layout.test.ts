import * as fc from 'fast-check';

import { FORMAT_SIZES, KIT_FORMATS } from '@/features/kits/utils/kit-formats';
import { computeMosaicLayout } from '@/features/kits/utils/mosaic-layout';

const GAP = 8;
const formatsArbitrary = fc.subarray([...KIT_FORMATS], { minLength: 1 });
const lengthArbitrary = fc.integer({ min: 100, max: 1400 });
const boundsArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });

test('every format gets one tile at its aspect ratio', () => {
  fc.assert(
    fc.property(formatsArbitrary, boundsArbitrary, (formats, bounds) => {
      const tiles = computeMosaicLayout(formats, bounds, GAP);
      expect(tiles.map(({ format }) => format).sort()).toEqual([...formats].sort());
      for (const { format, width, height } of tiles) {
        expect(width / height).toBeCloseTo(FORMAT_SIZES[format].width / FORMAT_SIZES[format].height);
      }
    }),
  );
});

test('the tiles are centered and reach the bounds on one axis', () => {
  fc.assert(
    fc.property(formatsArbitrary, boundsArbitrary, (formats, bounds) => {
      const tiles = computeMosaicLayout(formats, bounds, GAP);
      const [firstTile, lastTile] = [tiles[0], tiles[tiles.length - 1]];
      expect(bounds.width - lastTile.left - lastTile.width).toBeCloseTo(firstTile.left);
      expect(bounds.height - lastTile.top - lastTile.height).toBeCloseTo(firstTile.top);
      expect(Math.min(firstTile.left, firstTile.top)).toBeCloseTo(0);
    }),
  );
});

test.each([
  [{ width: 350, height: 420 }, 2],
  [{ width: 700, height: 200 }, 1],
])('three formats in %o have a row count of %i', (bounds, rowCount) => {
  expect(new Set(computeMosaicLayout(KIT_FORMATS, bounds, GAP).map(({ top }) => top)).size).toBe(rowCount);
});
