import { getLinearColor } from '../utils/color-ramp';
import type { Scene } from '../utils/scene';

/** In linear RGB. */
export interface AmbientLight {
  horizonColor: number[];
  zenithColor: number[];
  groundLight: number[];
}

/** Returns the light away from the curtains: the blue of the night, tinted by the palette. */
export function computeAmbientLight(scene: Scene): AmbientLight {
  'worklet';
  const addTint = (base: number[], stopIndex: number, amount: number): number[] =>
    getLinearColor(scene.colorRamp, stopIndex).map(
      (channel, index) => (base[index] ?? 0) + channel * amount * (0.4 + scene.brightness),
    );
  return {
    horizonColor: addTint([0.002, 0.013, 0.038], 4, 0.034),
    zenithColor: addTint([0.0005, 0.0012, 0.006], 5, 0.002),
    groundLight: addTint([0.05, 0.09, 0.17], 2, 0.32),
  };
}
