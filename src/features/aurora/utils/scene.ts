import { createColorRamp } from './color-ramp';
import { mixArrays, mixNumbers } from './interpolation';
import type { SceneParams } from './scene-params';
import { blendSeedTraits, type SeedTraits, createSeedTraits } from './seed-traits';

/** Everything that determines the picture apart from time, touch and sound. Plain and serializable. */
export interface Scene {
  speed: number;
  /** Fractional during a blend. */
  bands: number;
  turbulence: number;
  brightness: number;
  horizon: number;
  colorRamp: number[];
  traits: SeedTraits;
}

/** `hexColors` holds 2–8 colors, lowest altitude first. Runs on the JS thread. */
export function createScene(params: SceneParams, hexColors: readonly string[]): Scene {
  const { speed, bands, turbulence, brightness, horizon, seed } = params;
  const traits = createSeedTraits(seed);
  return { speed, bands, turbulence, brightness, horizon, colorRamp: createColorRamp(hexColors), traits };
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
    traits: blendSeedTraits(from.traits, to.traits, progress),
  };
}

/** Returns the height of the shoreline in viewport coordinates. */
export function getShorelineY(scene: Scene): number {
  'worklet';
  return mixNumbers(0.06, 0.48, scene.horizon);
}
