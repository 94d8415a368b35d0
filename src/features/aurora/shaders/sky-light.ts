import { BAND_FIELD_SKSL } from './band-field';
import { COMMON_SKSL } from './common';
import { CURTAINS_SKSL } from './curtains';
import { TOUCH_SKSL } from './touch';
import { RAMP_STOP_COUNT } from '../utils/color-ramp';

/** Unrolled, because indexing a uniform array in a loop is slow on some drivers. */
const RAMP_SEGMENTS = Array.from(
  { length: RAMP_STOP_COUNT - 1 },
  (_, index) => `color = mix(color, ramp[${index + 1}], saturate(stop - ${index}.0));`,
).join('\n  ');

/** The color of the sky, shared by the sky and by its reflection. */
export const SKY_LIGHT_SKSL = `
${COMMON_SKSL}
${TOUCH_SKSL}
${BAND_FIELD_SKSL}
${CURTAINS_SKSL}

uniform float3 ramp[${RAMP_STOP_COUNT}];
uniform float3 glowColor;
uniform float3 horizonColor;
uniform float3 zenithColor;
uniform float exposure;
uniform float skyScale; // Fits the composition between the shoreline and the top of the viewport.

float getPeakChannel(float3 color) {
  return max(color.r, max(color.g, color.b));
}

float3 sampleRamp(float position) {
  float stop = position * ${RAMP_STOP_COUNT - 1}.0;
  float3 color = ramp[0];
  ${RAMP_SEGMENTS}
  return color;
}

// Overlapping curtains average their positions on the ramp instead of their colors, so the sum never turns gray.
// Dim light moves up the ramp, away from the pale first color.
float3 colorizeEmission(Emission emission, float gain) {
  float intensity = emission.intensity * gain;
  float position = 0.9 * emission.colorMoment / (emission.intensity + 1e-5) - 0.04 + 0.24 / (1.0 + intensity * intensity);
  return sampleRamp(position) * intensity + glowColor * emission.scatteredLight * gain * 0.1;
}

// Dim orange and yellow read as brown. Removing part of their green turns them crimson, like embers.
float3 removeBrown(float3 color) {
  float yellow = max(min(color.r, color.g) - color.b, 0.0) * (1.0 - smoothstep(0.0, 0.9, getPeakChannel(color)));
  float brown = yellow * smoothstep(0.7, 1.15, color.r / (color.g + 1e-5));
  return color + float3(0.0, -0.72, 0.14) * brown;
}

// Compresses the peak channel towards 1, which keeps the hue, and whitens only the brightest cores.
float3 mapTone(float3 radiance) {
  float3 color = removeBrown(radiance);
  float peak = getPeakChannel(color);
  float whiteness = 0.74 * peak * peak / (peak * peak + 16.0);
  return mix(color, float3(peak), whiteness) * inversesqrt(1.0 + peak * (0.6 + peak));
}

float3 computeSkyRadiance(float2 point, float blur) {
  float3 touch = computeDragEffect(point) + computePulseEffect(point);
  float2 source = float2(point.x - touch.x, max(point.y - touch.y, 0.0)) * skyScale;
  RayPoint rayPoint = convertToRayPoint(source, (pixelSize + 0.1 * blur) * skyScale);
  float extinction = smoothstep(-0.01, 0.15, point.y);
  float gain = exposure * (1.0 + 2.2 * touch.z) * rayPoint.visibility * extinction;
  float3 airglow = mix(zenithColor, horizonColor, exp(-6.0 * point.y)) + 0.07 * touch.z * touch.z * glowColor;
  return colorizeEmission(computeEmission(rayPoint, blur), gain) + airglow;
}
`;
