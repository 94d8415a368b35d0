import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';
import { renderOutputImage, WIDE_SCENE_SIZE } from '@/features/kits/services/kit-source';
import { CENTER_CROP, computeCropWindow } from '@/features/kits/utils/crop';
import type { Size } from '@/utils/geometry';

import { createTestImage, decodePng } from '../../support/test-images';
import { computeMean } from '../aurora/pixels';

const FRAME = createFrameState(createScene(DEFAULT_COMPOSITION.params, DEFAULT_COMPOSITION.colors), 12);

function readImage(image: SkImage) {
  const png = decodePng(image.encodeToBytes(ImageFormat.PNG));
  image.dispose();
  return png;
}

function enlargeImage(sourceSize: Size, getLevel: (x: number, y: number) => number, scale: number) {
  const image = createTestImage(sourceSize, (x, y) => Array(3).fill(getLevel(x, y)));
  const outputSize = { width: sourceSize.width * scale, height: sourceSize.height * scale };
  return readImage(renderOutputImage({ type: 'captured', image }, { x: 0, y: 0, ...sourceSize }, outputSize));
}

function getRowLevels({ width, getRgb }: ReturnType<typeof decodePng>, y: number) {
  return Array.from({ length: width }, (_, x) => getRgb(x, y)[2]);
}

describe('captured source', () => {
  test('resampling is cubic: it interpolates an edge and, unlike a linear filter, overshoots it', () => {
    const levels = getRowLevels(
      enlargeImage({ width: 8, height: 2 }, (x) => (x < 4 ? 50 : 200), 8),
      8,
    );
    expect(levels.filter((level) => level > 60 && level < 190).length).toBeGreaterThan(4);
    expect(Math.max(...levels)).toBeGreaterThan(205);
  });

  test('levels between two 8-bit values survive as dither instead of becoming a band', () => {
    const output = enlargeImage({ width: 8, height: 8 }, (_x, y) => (y < 4 ? 10 : 11), 16);
    // The level passes 10.5 between rows 63 and 64, where rounding alone would step by a whole level.
    const getMeanLevel = (rows: number[]) => computeMean(rows.flatMap((y) => getRowLevels(output, y)));
    expect(getMeanLevel([64, 65]) - getMeanLevel([62, 63])).toBeLessThan(0.3);
  });
});

describe('wide source', () => {
  test('the center of an output matches the captured frame', () => {
    const capturedSize = { width: 42, height: 90 };
    const outputSize = { width: 160, height: 90 };
    const captured = readImage(renderFrameImage(FRAME, capturedSize));
    const cropWindow = computeCropWindow(WIDE_SCENE_SIZE, outputSize, CENTER_CROP);
    const output = readImage(renderOutputImage({ type: 'wide', frame: FRAME }, cropWindow, outputSize));

    function measureDifference(left: number) {
      const differences = Array.from(captured.data, (level, index) => {
        const pixelIndex = Math.floor(index / 4);
        const [x, y] = [pixelIndex % captured.width, Math.floor(pixelIndex / captured.width)];
        return Math.abs(level - output.data[(y * output.width + left + x) * 4 + (index % 4)]);
      });
      return computeMean(differences);
    }

    // The two images have independent dither, which differs by less than one level on average.
    expect(measureDifference((outputSize.width - capturedSize.width) / 2)).toBeLessThan(1);
    expect(measureDifference(0)).toBeGreaterThan(3);
  });

  test('a dark sky is dithered at the output resolution', () => {
    const darkScene = createScene(
      { ...DEFAULT_COMPOSITION.params, bands: 1, brightness: 0 },
      DEFAULT_COMPOSITION.colors,
    );
    const source = { type: 'wide', frame: createFrameState(darkScene) } as const;
    // A 64 × 64 corner of the desktop output, which has half the source's resolution.
    const output = readImage(
      renderOutputImage(source, { x: 0, y: 0, width: 128, height: 128 }, { width: 64, height: 64 }),
    );
    const levelCounts = Array.from({ length: output.height }, (_, y) => new Set(getRowLevels(output, y)).size);
    expect(levelCounts.filter((levelCount) => levelCount > 1).length).toBeGreaterThan(output.height * 0.8);
  });
});
