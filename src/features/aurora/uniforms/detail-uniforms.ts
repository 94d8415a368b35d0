import type { Uniforms } from '@shopify/react-native-skia';

import { clampNumber } from '@/utils/clamp-number';

import { computeAmbientLight } from './ambient-light';
import type { Scene } from '../utils/scene';

/** Returns the uniforms of the star and terrain shaders. */
export function createDetailUniforms(scene: Scene): Uniforms {
  'worklet';
  const { traits } = scene;
  return {
    ...traits,
    ...computeAmbientLight(scene),
    terrainPhase: [traits.peakPhase, traits.shoulderPhase, traits.ridgePhase, traits.reliefPhase],
    bayEdges: [traits.bayLeft, traits.bayRight],
    // The light comes from the side on which the bands are highest.
    lightDirection: clampNumber(3 * traits.tilt, -0.9, 0.9),
  };
}
