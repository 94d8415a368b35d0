import { Skia } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { PHASE_PERIOD } from '@/features/aurora/utils/phase';
import { blendScenes } from '@/features/aurora/utils/scene';
import { addPulse, advanceTouchState, moveDrag, PULSE_DURATION_SECONDS } from '@/features/aurora/utils/touch-state';

import {
  BOREAL,
  computeDifference,
  computeMean,
  createFrame,
  EMBER,
  getShare,
  isLit,
  PHONE_SIZE,
  type Pixel,
  renderPixels,
} from './pixels';

/** One seed of each form: diagonal, drapery, swirl, corona, arc, serpentine. */
const FORM_SEEDS = [0, 1, 2, 4, 7, 714];
const WIDE_SIZE = { width: 5120, height: 2880 };

function createDraggedFrame(): FrameState {
  const frame = createFrame();
  return { ...frame, touch: moveDrag(moveDrag(frame.touch, { x: -0.04, y: 0.85 }), { x: 0.02, y: 0.85 }) };
}

function getMeanLevel(frame: FrameState): number {
  return computeMean(renderPixels(frame).flat());
}

function expectIncreasing(values: number[]) {
  values.slice(1).forEach((value, index) => expect(value).toBeGreaterThan(values[index]));
}

describe('renderFrameImage', () => {
  test('gives the same pixels for the same FrameState, also after JSON serialization', () => {
    const frame = createDraggedFrame();
    const expected = renderPixels(frame);
    renderPixels(createFrame({ seed: 5 }, EMBER));
    expect(renderPixels(JSON.parse(JSON.stringify(frame)))).toEqual(expected);
  });

  test('shows the captured frame at the centre of the wide scene, touch included', () => {
    const width = (WIDE_SIZE.height * PHONE_SIZE.width) / PHONE_SIZE.height;
    const window = { x: (WIDE_SIZE.width - width) / 2, y: 0, width, height: WIDE_SIZE.height };
    const frame = createDraggedFrame();
    const centre = renderPixels(frame, PHONE_SIZE, { sourceSize: WIDE_SIZE, window });
    expect(computeDifference(centre, renderPixels(frame))).toBeLessThan(0.05);
  });

  test('leaves no seam between tiles', () => {
    const sourceSize = { width: 1040, height: 2000 };
    const strip = renderPixels(
      createFrame(),
      { width: 1040, height: 1 },
      { sourceSize, window: { x: 0, y: 900, width: 1040, height: 1 } },
    );
    const seam = renderPixels(
      createFrame(),
      { width: 32, height: 1 },
      { sourceSize, window: { x: 1008, y: 900, width: 32, height: 1 } },
    );
    expect(computeDifference(strip.slice(1008), seam)).toBeLessThan(0.6);
  });

  test.each([0, -4, 2.5, NaN])('rejects a width of %d', (width) => {
    expect(() => renderFrameImage(createFrame(), { width, height: 4 })).toThrow(/outputSize/);
  });

  test('throws when the GPU draws nothing, and recovers afterwards', () => {
    const expected = renderPixels(createFrame());
    const surface = Skia.Surface.Make(1, 1)!;
    const drawRect = jest.spyOn(Object.getPrototypeOf(surface.getCanvas()), 'drawRect').mockReturnValue(undefined);
    expect(() => renderFrameImage(createFrame(), PHONE_SIZE)).toThrow(/not opaque/);
    drawRect.mockRestore();
    surface.dispose();
    expect(renderPixels(createFrame())).toEqual(expected);
  });
});

describe('a dark sky', () => {
  test.each([
    ['captured', { width: 1170, height: 2532 }],
    ['wide', WIDE_SIZE],
  ])('has no banding in the %s source', (_name, sourceSize) => {
    // Clear sky above the horizon, where blue rises by about one level in 15 rows.
    const size = { width: 32, height: 40 };
    const window = { x: sourceSize.width / 2 + 0.17 * sourceSize.height, y: 0.58 * sourceSize.height, ...size };
    const blues = renderPixels(createFrame({ bands: 1, brightness: 0 }), size, { sourceSize, window }).map(
      ([, , blue]) => blue,
    );
    const rowMeans = Array.from({ length: size.height }, (_, row) => {
      const values = blues.slice(row * size.width, (row + 1) * size.width);
      // Brighter pixels are stars.
      return computeMean(values.filter((value) => value <= Math.min(...values) + 1));
    });
    const steps = rowMeans.slice(1).map((mean, row) => Math.abs(mean - rowMeans[row]));
    expect(rowMeans[size.height - 1] - rowMeans[0]).toBeGreaterThan(1);
    // Without dither, a whole row steps by one level at once.
    expect(Math.max(...steps)).toBeLessThan(0.35);
  });
});

describe('motion', () => {
  const getFrameChange = (phase: number) =>
    computeDifference(
      renderPixels(createFrame({}, BOREAL, phase)),
      renderPixels(createFrame({}, BOREAL, phase + 1 / 60)),
    );

  test.each([
    ['after 72 hours', 72 * 3600 * 1.37],
    ['across the phase wrap', PHASE_PERIOD - 1 / 120],
  ])('changes as much per frame %s as after 1 second', (_name, phase) => {
    const ratio = getFrameChange(phase) / getFrameChange(1);
    expect(ratio).toBeGreaterThan(0.6);
    expect(ratio).toBeLessThan(1.6);
  });

  test('has no pop while one scene blends into another', () => {
    const [from, to] = [createFrame({ bands: 1 }), createFrame({ bands: 8, seed: 4 }, EMBER)];
    const images = Array.from({ length: 17 }, (_, index) =>
      renderPixels({ ...from, scene: blendScenes(from.scene, to.scene, index / 16) }),
    );
    const changes = images.slice(1).map((pixels, index) => computeDifference(pixels, images[index]));
    expect(Math.max(...changes)).toBeLessThan(2 * computeMean(changes));
  });

  test('fades a new band in', () => {
    expect(
      computeDifference(renderPixels(createFrame({ bands: 2 })), renderPixels(createFrame({ bands: 2.002 }))),
    ).toBeLessThan(0.3);
  });
});

describe('parameters', () => {
  const extremes = [1, 8].flatMap((bands) =>
    [0, 1].flatMap((turbulence) =>
      [0, 1].flatMap((brightness) => [0, 1].map((horizon) => ({ bands, turbulence, brightness, horizon }))),
    ),
  );

  test.each(FORM_SEEDS)('no extreme gives an empty or clipped sky with seed %d', (seed) => {
    for (const params of extremes) {
      const pixels = renderPixels(
        { ...createFrame({ ...params, seed }), soundLevel: params.brightness },
        { width: 8, height: 18 },
      );
      expect(getShare(pixels, isLit)).toBeGreaterThan(0.02);
      expect(getShare(pixels, (pixel) => Math.min(...pixel) > 245)).toBe(0);
    }
  });

  test('brightness raises the mean level', () => {
    expectIncreasing([0, 0.25, 0.5, 0.75, 1].map((brightness) => getMeanLevel(createFrame({ brightness }))));
  });

  test('more bands light more of the sky', () => {
    expectIncreasing([1, 3, 8].map((bands) => getShare(renderPixels(createFrame({ bands })), isLit)));
  });

  test.each(['turbulence', 'horizon'])('%s moves the picture farther from its minimum', (name) => {
    const [minimum, ...others] = [0, 0.1, 0.4, 1].map((value) => renderPixels(createFrame({ [name]: value })));
    expectIncreasing([1, ...others.map((pixels) => computeDifference(pixels, minimum))]);
  });

  test('sound raises the mean level', () => {
    expectIncreasing([0, 0.5, 1].map((soundLevel) => getMeanLevel({ ...createFrame(), soundLevel })));
  });
});

describe('seeds', () => {
  test.each(FORM_SEEDS)('curtains reach both outer quarters of a 16:9 viewport with seed %d', (seed) => {
    const pixels = renderPixels(createFrame({ seed }), { width: 32, height: 18 });
    for (const quarter of [0, 3]) {
      expect(
        getShare(
          pixels.filter((_, index) => Math.floor((index % 32) / 8) === quarter),
          isLit,
        ),
      ).toBeGreaterThan(0.05);
    }
  });

  test('a stored seed keeps its picture', () => {
    const pixels = renderPixels(
      createFrame({ seed: 714, bands: 3, turbulence: 0.5, brightness: 0.6, horizon: 0.45 }, BOREAL, 100),
      { width: 3, height: 6 },
    );
    const expected = [
      '10122b 0e2035 0b3144',
      '193b59 125163 1a7e60',
      '11647a 0f7d82 101c31',
      '4ac491 209b82 095f5a',
      '081822 081723 071521',
      '033339 072535 03282d',
    ].flatMap((row) => row.split(' ').map((hex) => [...Buffer.from(hex, 'hex')] as Pixel));
    expect(computeDifference(pixels, expected)).toBeLessThan(1);
  });
});

describe('palettes', () => {
  test.each([
    ['black', ['#000000', '#000000']],
    ['dark blue', ['#000010', '#000040']],
    ['eight grays', ['#111111', '#222222', '#333333', '#444444', '#555555', '#666666', '#777777', '#ffffff']],
  ])('%s gives a luminous aurora', (_name, colors) => {
    expect(getShare(renderPixels(createFrame({}, colors)), (pixel) => Math.max(...pixel) > 150)).toBeGreaterThan(0.1);
  });

  test('the dim regions of a warm palette are not brown', () => {
    const dimPixels = renderPixels(createFrame({}, EMBER)).filter(([red]) => red > 40 && red < 110);
    expect(dimPixels.length).toBeGreaterThan(60);
    expect(getShare(dimPixels, ([red, green, blue]) => green > 0.6 * red && blue < 0.75 * green)).toBeLessThan(0.02);
  });
});

describe('touch', () => {
  test('a drag changes the sky under the finger and not far from it', () => {
    const [dragged, still] = [renderPixels(createDraggedFrame()), renderPixels(createFrame())];
    const getRowChange = (start: number, end: number) =>
      computeDifference(
        dragged.slice(start * PHONE_SIZE.width, end * PHONE_SIZE.width),
        still.slice(start * PHONE_SIZE.width, end * PHONE_SIZE.width),
      );
    expect(getRowChange(2, 7)).toBeGreaterThan(10);
    expect(getRowChange(15, 22)).toBe(0);
  });

  const createPulsedFrame = (ageSeconds: number): FrameState => {
    const frame = createFrame();
    return { ...frame, touch: advanceTouchState(addPulse(frame.touch, { x: 0, y: 0.6 }), ageSeconds) };
  };

  test('a pulse adds light', () => {
    expect(getMeanLevel(createPulsedFrame(0.3))).toBeGreaterThan(getMeanLevel(createFrame()) + 2);
  });

  test.each([0.001, PULSE_DURATION_SECONDS - 0.01])(
    'a pulse is invisible at an age of %d s, so that it does not pop',
    (ageSeconds) => {
      expect(computeDifference(renderPixels(createPulsedFrame(ageSeconds)), renderPixels(createFrame()))).toBeLessThan(
        0.1,
      );
    },
  );
});
