import { BAND_FIELD_SKSL } from './band-field';
import { COMMON_SKSL } from './common';
import { CURTAINS_SKSL } from './curtains';
import { TOUCH_SKSL } from './touch';
import { RAMP_STOP_COUNT } from '../utils/color-ramp';

/** Unrolled, because indexing a uniform array in a loop is slow on some drivers. */
const RAMP_SEGMENTS = Array.from(
  { length: RAMP_STOP_COUNT - 1 },
  (_, index) => `color += (ramp[${index + 1}] - ramp[${index}]) * saturate(0.5 + (stop - ${index}.5) * sharpness);`,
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

// Samples the ramp through a box filter. At spread 0 the filter is 1.4 stops wide.
float3 sampleRamp(float position, float spread) {
  float sharpness = 1.0 / (1.4 + 9.0 * spread);
  float stop = position * ${RAMP_STOP_COUNT - 1}.0;
  float3 color = ramp[0];
  ${RAMP_SEGMENTS}
  return color;
}

// Overlapping curtains average their positions on the ramp instead of their colors, so the sum never turns gray.
// The spread of the positions softens the result, which would otherwise show contours between contrasting colors.
// Dim light moves up the ramp, away from the pale first color.
float3 colorizeEmission(Emission emission, float gain) {
  float intensity = emission.intensity * gain;
  float2 moments = emission.colorMoments / (emission.intensity + 1e-5);
  float deviation = sqrt(max(moments.y - moments.x * moments.x, 0.0));
  float position = 0.9 * moments.x - 0.05 + 0.23 / (1.0 + intensity * intensity);
  return sampleRamp(position, deviation) * intensity + glowColor * emission.scatteredLight * gain * 0.06;
}

// Dim orange and yellow read as brown. Removing part of their green turns them crimson, like embers.
float3 removeBrown(float3 color) {
  float yellow = max(min(color.r, color.g) - color.b, 0.0) * (1.0 - smoothstep(0.0, 0.9, getPeakChannel(color)));
  float brown = yellow * smoothstep(0.45, 1.4, color.r / (color.g + 1e-5));
  return color + float3(0.0, -0.8, 0.2) * brown;
}

// Dim light shifts towards blue, as it does for the dark-adapted eye. Pale palettes fade to silver instead of gray.
float3 applyPurkinjeShift(float3 color) {
  float gray = min(color.r, min(color.g, color.b));
  return color + float3(-0.34, -0.16, 0.3) * gray / (1.0 + 4.0 * getPeakChannel(color));
}

// Compresses the peak channel towards 1, which keeps the hue, and whitens only the brightest cores.
float3 mapTone(float3 radiance) {
  float3 color = applyPurkinjeShift(removeBrown(radiance));
  float peak = getPeakChannel(color);
  float whiteness = 0.76 * peak * peak / (peak * peak + 12.0);
  return mix(color, float3(peak), whiteness) * inversesqrt(1.0 + peak * (0.45 + peak));
}

float3 computeSkyRadiance(float2 point, float blur) {
  float3 touch = computeDragEffect(point) + computePulseEffect(point);
  float2 source = float2(point.x - touch.x, max(point.y - touch.y, 0.0)) * skyScale;
  RayPoint rayPoint = convertToRayPoint(source, (pixelSize + 0.1 * blur) * skyScale);
  float extinction = smoothstep(-0.01, 0.15, point.y);
  float gain = exposure * (1.0 + 1.8 * touch.z) * rayPoint.visibility * extinction;
  float3 airglow = mix(zenithColor, horizonColor, exp(-6.0 * point.y));
  return colorizeEmission(computeEmission(rayPoint, blur, touch.z), gain) + airglow;
}
`;
