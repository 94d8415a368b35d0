import { COMMON_SKSL } from './common';

/** Stars fade out in the haze, and are invisible below this scene height. */
export const MIN_STAR_Y = 0.04;

/** The stars of the detail layer, premultiplied. Each cell of a grid holds one. */
export const STARS_SKSL = `
${COMMON_SKSL}

uniform float starOffset;

const float CELLS_PER_UNIT = 105.0;
const float MIN_STAR_VARIANCE = 1.3e-7;
const float3 HOT_STAR_COLOR = float3(0.74, 0.86, 1.0);
const float3 COOL_STAR_COLOR = float3(1.0, 0.93, 0.82);

half4 main(float2 position) {
  float2 point = convertToScenePoint(position);
  // The grid is rotated, so that its rows do not line up with the horizon.
  float2 grid = float2x2(0.8, 0.6, -0.6, 0.8) * (point + float2(starOffset, 0.0)) * CELLS_PER_UNIT;
  float2 cell = floor(grid);
  float4 random = hashCells(cell.x + float4(0.0, 311.0, 0.0, 0.0), cell.y + float4(0.0, 173.0, 0.0, 0.0));
  float3 traits = fract(random.y * float3(1.0, 17.0, 59.0));
  float2 offset = (grid - cell - 0.2 - 0.6 * traits.xy) / CELLS_PER_UNIT;

  // A power law: a few bright stars among many faint ones.
  float flux = 0.024 * random.x * random.x / (1.007 - random.x);
  // A Gaussian, convolved with the pixel so that a star keeps its total light at any resolution.
  float variance = MIN_STAR_VARIANCE * (1.0 + 1.1 * flux);
  float blurredVariance = variance + 0.35 * pixelSize * pixelSize;
  float opacity = sqrt(flux) * variance / blurredVariance * exp(-dot(offset, offset) / blurredVariance);
  opacity = min(opacity, 1.0) * smoothstep(${MIN_STAR_Y}, 0.28, point.y);
  return half4(mix(HOT_STAR_COLOR, COOL_STAR_COLOR, traits.z * traits.z), 1.0) * opacity;
}
`;
