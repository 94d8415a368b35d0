import type { Uniforms } from '@shopify/react-native-skia';

import { computeAmbientLight } from './ambient-light';
import { clampNumber } from '../utils/interpolation';
import type { Scene } from '../utils/scene';

/** Returns the uniforms of the star and terrain shaders. */
export function createDetailUniforms(scene: Scene): Uniforms {
  'worklet';
  const { composition } = scene;
  return {
    ...composition,
    ...computeAmbientLight(scene),
    terrainPhase: [composition.peakPhase, composition.shoulderPhase, composition.ridgePhase, composition.reliefPhase],
    bayEdges: [composition.bayLeft, composition.bayRight],
    // The light comes from the side on which the bands are highest.
    lightDirection: clampNumber(3 * composition.tilt, -0.9, 0.9),
  };
}
