import type { Uniforms } from '@shopify/react-native-skia';

import { computeAmbientLight } from './ambient-light';
import { createTouchUniforms } from './touch-uniforms';
import { CENTER_Y, SHORELINE_OFFSET, ZENITH_OFFSET } from '../shaders/band-field';
import { NOISE_PERIOD } from '../shaders/common';
import { STEP_SIZE } from '../shaders/curtains';
import { getLinearColor, RAMP_STOP_COUNT } from '../utils/color-ramp';
import type { FrameState } from '../utils/frame-state';
import { getCyclePosition } from '../utils/phase';
import { getShorelineY, type Scene } from '../utils/scene';
import type { SeedTraits } from '../utils/seed-traits';

/** The height of the sky, in viewport units, for which the compositions are designed. */
const REFERENCE_SKY_HEIGHT = 0.77;
const PLEAT_FREQUENCY = 13;
/** A step finds one band only, so the field must change by less than the distance between two bands. */
const MAX_FIELD_CHANGE_PER_STEP = 0.78;

function createProjectionUniforms({ zenithX, zenithY }: SeedTraits): Uniforms {
  'worklet';
  const centerDistance = Math.hypot(zenithX, zenithY - CENTER_Y);
  return {
    zenith: [zenithX, zenithY],
    centerAngle: Math.atan2(-zenithX, zenithY - CENTER_Y),
    centerDistance,
    centerElevation: Math.log((CENTER_Y + SHORELINE_OFFSET) / (centerDistance + ZENITH_OFFSET)),
  };
}

function createFieldUniforms({ traits, bands, turbulence }: Scene): Uniforms {
  'worklet';
  const foldSteepness = traits.foldSteepness * (0.6 + 0.7 * turbulence);
  const pleatSteepness = 0.06 + 0.8 * turbulence;
  const maxBandDensity = MAX_FIELD_CHANGE_PER_STEP / (STEP_SIZE * (1 + foldSteepness + pleatSteepness));
  const waveFrequency = [traits.foldFrequency, PLEAT_FREQUENCY, 3.1, 4.3];
  return {
    bands,
    bandDensity: Math.min((1.2 + 0.29 * bands) / traits.bandSpacing, maxBandDensity),
    flutterAmplitude: 0.02 * turbulence,
    driftFrequency: [traits.swellFrequency, 7.7, 17, 43],
    waveAmplitude: [foldSteepness / traits.foldFrequency, pleatSteepness / PLEAT_FREQUENCY],
    waveFrequency,
    waveShear: [traits.foldShear, traits.pleatShear, 4.5, -3],
    waveRecurrence: waveFrequency.map((frequency) => 2 * Math.cos(frequency * STEP_SIZE)),
  };
}

/** Time reaches the shaders only as angles and noise offsets that are wrapped here, in double precision. */
function createMotionUniforms(traits: SeedTraits, phase: number): Uniforms {
  'worklet';
  const { swellPhase, foldPhase, pleatPhase, activityPhase } = traits;
  const getAngle = (cycleSeconds: number): number => 2 * Math.PI * getCyclePosition(phase, cycleSeconds);
  const getScroll = (cellsPerSecond: number): number =>
    NOISE_PERIOD * getCyclePosition(phase, NOISE_PERIOD / cellsPerSecond);
  return {
    wavePhase: [
      foldPhase + getAngle(47),
      pleatPhase - getAngle(19),
      activityPhase + getAngle(23),
      swellPhase - getAngle(37),
    ],
    driftPhase: [
      swellPhase + getAngle(71),
      pleatPhase - getAngle(41),
      activityPhase + getAngle(29),
      foldPhase - getAngle(7),
    ],
    rayScroll: [0.2, -0.55, 1.1, -1.9].map(getScroll),
    rippleScroll: [0.2, -0.4, 0.7, -0.9].map(getScroll),
  };
}

function createEmissionUniforms(scene: Scene, soundLevel: number): Uniforms {
  'worklet';
  const { traits, bands, brightness, turbulence, colorRamp } = scene;
  const ramp = Array.from({ length: RAMP_STOP_COUNT }, (_, stopIndex) => getLinearColor(colorRamp, stopIndex));
  // Brightness spans three stops of exposure. More bands are each shorter and dimmer, so that they stay distinct.
  const exposure = 0.66 * traits.gain * 2 ** (3 * brightness) * bands ** -0.25;
  return {
    ramp,
    glowColor: getLinearColor(colorRamp, 3),
    exposure: exposure * (1 + 1.1 * soundLevel),
    curtainHeight: traits.curtainHeight * (1.14 - 0.05 * bands) * (1 + 0.65 * soundLevel),
    rayContrast: traits.rayContrast * (0.8 + 0.4 * turbulence) * (1 + 0.25 * soundLevel),
  };
}

/** Returns the uniforms of the sky and water shaders. */
export function createLightUniforms({ scene, phase, soundLevel, touch }: FrameState): Uniforms {
  'worklet';
  const shorelineY = getShorelineY(scene);
  return {
    ...scene.traits,
    ...computeAmbientLight(scene),
    ...createProjectionUniforms(scene.traits),
    ...createFieldUniforms(scene),
    ...createMotionUniforms(scene.traits, phase),
    ...createEmissionUniforms(scene, soundLevel),
    ...createTouchUniforms(touch, shorelineY),
    skyScale: REFERENCE_SKY_HEIGHT / (1 - shorelineY),
  };
}
