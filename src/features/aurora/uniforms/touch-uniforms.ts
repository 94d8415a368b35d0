import type { Uniforms } from '@shopify/react-native-skia';

import { MIRROR_SCALE } from '../shaders/reflection';
import { computeSmoothStep } from '../utils/interpolation';
import {
  type Drag,
  MAX_DRAG_COUNT,
  MAX_PULSE_COUNT,
  type Pulse,
  PULSE_DURATION_SECONDS,
  type TouchState,
} from '../utils/touch-state';

// Lengths are in scene units.
const MAX_DRAG_DISPLACEMENT = 0.17;
const MIN_DRAG_RADIUS = 0.17;
/** The kernel's steepest slope is 1.72 / radius, so a radius that grows at this rate never folds the picture. */
const DRAG_RADIUS_PER_DISPLACEMENT = 1.8;
const MAX_PULSE_RADIUS = 0.42;

/** A touch on the lake acts on the part of the sky that is mirrored under the finger. */
function convertToSkyY(viewportY: number, shorelineY: number): number {
  'worklet';
  return Math.max(viewportY - shorelineY, (shorelineY - viewportY) * MIRROR_SCALE);
}

function describeDrag(drag: Drag, shorelineY: number): Record<string, number> {
  'worklet';
  const y = convertToSkyY(drag.y, shorelineY);
  const offsetY = y - convertToSkyY(drag.y - drag.offsetY, shorelineY);
  const offsetLength = Math.hypot(drag.offsetX, offsetY);
  // Follows the finger one to one at first, then approaches MAX_DRAG_DISPLACEMENT.
  const compliance = 1 / Math.hypot(1, offsetLength / MAX_DRAG_DISPLACEMENT);
  const displacement = offsetLength * compliance;
  return {
    dragX: drag.x,
    dragY: y,
    dragOffsetX: drag.offsetX * compliance,
    dragOffsetY: offsetY * compliance,
    dragFalloff: (MIN_DRAG_RADIUS + DRAG_RADIUS_PER_DISPLACEMENT * displacement) ** -2,
    dragGlow: 3 * displacement,
  };
}

function describePulse(pulse: Pulse, shorelineY: number): Record<string, number> {
  'worklet';
  const progress = pulse.ageSeconds / PULSE_DURATION_SECONDS;
  const radius = MAX_PULSE_RADIUS * progress * (2 - progress);
  return {
    pulseX: pulse.x,
    pulseY: convertToSkyY(pulse.y, shorelineY),
    pulseRadius: radius,
    pulseFalloff: 1 / (0.035 + 0.17 * radius),
    pulseStrength: 1.7 * computeSmoothStep(0, 0.05, progress) * (1 - progress) ** 1.5,
  };
}

/** Returns one vector of `length` components for each of `names`. Components without a record are 0. */
function transposeRecords(records: Record<string, number>[], names: string[], length: number): Uniforms {
  'worklet';
  const vectors: Uniforms = {};
  for (const name of names) {
    vectors[name] = Array.from({ length }, (_, index) => records[index]?.[name] ?? 0);
  }
  return vectors;
}

/** Returns the uniforms of `TOUCH_SKSL`. `shorelineY` is in viewport coordinates. */
export function createTouchUniforms({ drags, pulses }: TouchState, shorelineY: number): Uniforms {
  'worklet';
  return {
    ...transposeRecords(
      drags.map((drag) => describeDrag(drag, shorelineY)),
      ['dragX', 'dragY', 'dragOffsetX', 'dragOffsetY', 'dragFalloff', 'dragGlow'],
      MAX_DRAG_COUNT,
    ),
    ...transposeRecords(
      pulses.map((pulse) => describePulse(pulse, shorelineY)),
      ['pulseX', 'pulseY', 'pulseRadius', 'pulseFalloff', 'pulseStrength'],
      MAX_PULSE_COUNT,
    ),
  };
}
