import { converter } from 'culori';
import * as fc from 'fast-check';

import { createColorRamp, getLinearColor, RAMP_STOP_COUNT } from '@/features/aurora/utils/color-ramp';
import { computeLiveLayout, LIGHT_PIXEL_BUDGET } from '@/features/aurora/utils/live-layout';
import { createRandomGenerator } from '@/features/aurora/utils/random';
import { blendScenes, createScene, type Scene } from '@/features/aurora/utils/scene';
import { createRandomSceneParams, DEFAULT_SCENE_PARAMS, sceneParamsSchema } from '@/features/aurora/utils/scene-params';
import {
  addPulse,
  advanceTouchState,
  createTouchState,
  MAX_PULSE_COUNT,
  moveDrag,
  releaseDrag,
} from '@/features/aurora/utils/touch-state';

fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 50 });

const hexColors = fc.array(
  fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`),
  { minLength: 2, maxLength: 8 },
);
const scenes = fc
  .tuple(fc.integer(), hexColors)
  .map(([seed, colors]) => createScene(createRandomSceneParams(createRandomGenerator(seed)), colors));

function listNumbers({ colorRamp, traits, ...sliders }: Scene): number[] {
  return [...Object.values(sliders), ...colorRamp, ...Object.values(traits)];
}

describe('scene parameters', () => {
  test('the default and every shuffle are valid', () => {
    expect(sceneParamsSchema.parse(DEFAULT_SCENE_PARAMS)).toEqual(DEFAULT_SCENE_PARAMS);
    fc.assert(
      fc.property(fc.double({ min: 0, max: 0.999_999_999, noNaN: true }), (random) => {
        expect(sceneParamsSchema.safeParse(createRandomSceneParams(() => random)).success).toBe(true);
      }),
    );
  });

  test.each([{ speed: 0 }, { bands: 2.5 }, { bands: 9 }, { horizon: NaN }, { seed: 0.5 }])(
    '%j is invalid',
    (override) => {
      expect(sceneParamsSchema.safeParse({ ...DEFAULT_SCENE_PARAMS, ...override }).success).toBe(false);
    },
  );
});

describe('createScene', () => {
  test('gives finite numbers for any seed and palette', () => {
    fc.assert(fc.property(scenes, (scene) => listNumbers(scene).every(Number.isFinite)));
  });

  test('names a color that it cannot parse', () => {
    expect(() => createScene(DEFAULT_SCENE_PARAMS, ['#ffffff', '#12'])).toThrow('"#12"');
  });
});

describe('blendScenes', () => {
  test('equals its endpoints at 0 and 1', () => {
    fc.assert(
      fc.property(scenes, scenes, (from, to) => {
        expect(blendScenes(from, to, 0)).toEqual(from);
        expect(blendScenes(from, to, 1)).toEqual(to);
      }),
    );
  });

  test('changes every number in proportion to the progress, also from a half-finished blend', () => {
    fc.assert(
      fc.property(scenes, scenes, scenes, fc.double({ min: 0, max: 1, noNaN: true }), (first, second, to, progress) => {
        const from = blendScenes(first, second, 0.5);
        const [start, end] = [listNumbers(from), listNumbers(to)];
        return listNumbers(blendScenes(from, to, progress)).every(
          (value, index) => Math.abs(value - start[index] - progress * (end[index] - start[index])) < 1e-9,
        );
      }),
    );
  });
});

describe('the color ramp', () => {
  const listStops = (colors: string[]) =>
    Array.from({ length: RAMP_STOP_COUNT }, (_, index) => getLinearColor(createColorRamp(colors), index));

  test('keeps a vivid, light color', () => {
    const { r, g, b } = converter('lrgb')('#7dffb0')!;
    expect(listStops(['#7dffb0', '#7a4dff'])[0]).toEqual([r, g, b].map((channel) => expect.closeTo(channel, 1)));
  });

  test('has no dark stop for any palette', () => {
    fc.assert(
      fc.property(hexColors, (colors) =>
        listStops(colors).every(([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b > 0.115),
      ),
    );
  });

  test('passes through blue instead of gray or yellow between green and magenta', () => {
    const [red, , blue] = listStops(['#30ff90', '#ff30c0'])[4];
    expect(blue).toBeGreaterThan(3 * red);
  });

  test('fades from white to red without another hue', () => {
    const [, green, blue] = listStops(['#ffffff', '#ff0000'])[4];
    expect(blue).toBeLessThanOrEqual(green);
  });
});

describe('touch state', () => {
  const dragged = moveDrag(moveDrag(createTouchState(), { x: 0, y: 0.5 }), { x: 0.1, y: 0.5 });

  test('a released drag relaxes over about a second', () => {
    const getOffset = (seconds: number) => advanceTouchState(releaseDrag(dragged), seconds).drags[0]?.offsetX;
    expect(getOffset(0.2)).toBeGreaterThan(0.05);
    expect(getOffset(1)).toBeLessThan(0.01);
    expect(getOffset(3)).toBeUndefined();
  });

  test('a new drag leaves the previous one relaxing', () => {
    const { drags } = moveDrag(releaseDrag(dragged), { x: -0.2, y: 0.8 });
    expect(drags.map((drag) => drag.offsetX)).toEqual([0.1, 0]);
  });

  test('the newest pulses overlap', () => {
    const touch = [0, 1, 2, 3, 4, 5].reduce((state, x) => addPulse(state, { x, y: 0 }), createTouchState());
    expect(touch.pulses.map((pulse) => pulse.x)).toEqual([0, 1, 2, 3, 4, 5].slice(-MAX_PULSE_COUNT));
  });
});

describe('computeLiveLayout', () => {
  const layouts = fc.record({
    width: fc.integer({ min: 100, max: 1400 }),
    height: fc.integer({ min: 100, max: 1400 }),
    pixelRatio: fc.constantFrom(1, 2, 2.625, 3),
  });

  test('keeps the light layer within the pixel budget', () => {
    fc.assert(
      fc.property(layouts, ({ pixelRatio, ...size }) => {
        const { width, height } = computeLiveLayout(size, pixelRatio).light.projection;
        expect(width * height).toBeLessThan(1.03 * LIGHT_PIXEL_BUDGET);
      }),
    );
  });

  test('aligns both layers and covers the view without stretching', () => {
    fc.assert(
      fc.property(layouts, ({ pixelRatio, ...size }) => {
        const { light, detail } = computeLiveLayout(size, pixelRatio);
        expect(light.projection.origin).toEqual(detail.projection.origin);
        expect(light.projection.pixelSize / light.scale).toBeCloseTo(detail.projection.pixelSize, 12);
        expect(light.size.width * light.scale).toBeGreaterThan(size.width - 1e-9);
      }),
    );
  });

  test('is finite for a view without area', () => {
    expect(computeLiveLayout({ width: 0, height: 0 }, 3).light.projection.pixelSize).toBeCloseTo(1 / 3);
  });
});
