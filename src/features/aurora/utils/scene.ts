import { createColorRamp } from './color-ramp';
import { mixArrays, mixNumbers } from './interpolation';
import { createRandomGenerator } from './random';
import type { SceneParams } from './scene-params';

/** Everything that determines the picture apart from time, touch and sound. Plain and serializable. */
export interface Scene {
  speed: number;
  /** Fractional during a blend. */
  bands: number;
  turbulence: number;
  brightness: number;
  horizon: number;
  colorRamp: number[];
  composition: number[];
}

/** `hexColors` holds 2–8 colors, lowest altitude first. Runs on the JS thread. */
export function createScene(params: SceneParams, hexColors: readonly string[]): Scene {
  const { speed, bands, turbulence, brightness, horizon, seed } = params;
  const composition = Array.from({ length: 4 }, createRandomGenerator(seed));
  return { speed, bands, turbulence, brightness, horizon, colorRamp: createColorRamp(hexColors), composition };
}

/** Returns `from` at progress 0 and `to` at progress 1. The result can be the input of another blend. */
export function blendScenes(from: Scene, to: Scene, progress: number): Scene {
  'worklet';
  return {
    speed: mixNumbers(from.speed, to.speed, progress),
    bands: mixNumbers(from.bands, to.bands, progress),
    turbulence: mixNumbers(from.turbulence, to.turbulence, progress),
    brightness: mixNumbers(from.brightness, to.brightness, progress),
    horizon: mixNumbers(from.horizon, to.horizon, progress),
    colorRamp: mixArrays(from.colorRamp, to.colorRamp, progress),
    composition: mixArrays(from.composition, to.composition, progress),
  };
}
