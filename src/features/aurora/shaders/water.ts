import { REFLECTION_SKSL } from './reflection';
import { SKY_LIGHT_SKSL } from './sky-light';

/** The light layer below the shoreline: the sky, mirrored by a rippled lake. */
export const WATER_SKSL = `
${SKY_LIGHT_SKSL}
${REFLECTION_SKSL}

uniform float4 rippleScroll;

const float4 RIPPLE_FREQUENCY = float4(4.0, 13.0, 31.0, 67.0);
const float3 WATER_TINT = float3(0.86, 0.95, 1.0);

// Slope of the surface. Ripples lie on the ground plane, where range is proportional to 1 / depth.
float computeRippleSlope(float x, float depth) {
  float range = 1.0 / (depth + 0.07);
  float4 alongCrest = range * (x * float4(1.3, 2.9, 5.3, 9.0) + float4(3.0, -7.0, 11.0, -19.0));
  float4 bend = sampleNoise(alongCrest + rippleScroll.yzwx);
  float4 ripples = sampleNoise(range * RIPPLE_FREQUENCY + bend * float4(0.9, 1.5, 2.0, 2.5) + rippleScroll);
  float4 weights = getOctaveWeights(1.5 * RIPPLE_FREQUENCY * range * range * pixelSize);
  return dot(ripples * weights, float4(0.3, 0.45, 0.6, 0.5));
}

half4 main(float2 position) {
  float2 point = convertToScenePoint(position);
  float depth = max(-point.y, 0.0);
  float slope = computeRippleSlope(point.x, depth);
  float2 mirrored = float2(point.x + 0.025 * slope * depth, MIRROR_SCALE * depth * (1.0 + 0.07 * slope));
  float reflectance = computeReflectance(depth) * (1.0 + 0.18 * slope);
  float3 radiance = computeSkyRadiance(mirrored, 0.008 + 0.12 * depth) * reflectance;
  return half4(encodeColor(mapTone(radiance * WATER_TINT)) + getDither(position), 1.0);
}
`;
