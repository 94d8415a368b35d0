/** `sampleNoise` repeats after this many cells, so an offset that wraps here scrolls it seamlessly. */
export const NOISE_PERIOD = 256;

/**
 * Declarations that every shader starts with.
 *
 * Scene coordinates: 1 unit is the viewport's height, x is 0 at its centre, y is 0 at the shoreline and points up.
 * Colors are linear RGB until `encodeColor`.
 */
export const COMMON_SKSL = `
uniform float2 origin; // Scene coordinates of the image's top-left corner.
uniform float pixelSize; // Side of one pixel in scene units.

const float PI = 3.14159265;

float2 convertToScenePoint(float2 position) {
  return origin + position * float2(pixelSize, -pixelSize);
}

// The hashes map integers to [0, 1). Their first step is exact in 32-bit floats, so all GPUs agree on the result.
float4 hashIndices(float4 index) {
  float4 permuted = fract(index * (159.0 / ${NOISE_PERIOD}.0));
  return fract(permuted * (permuted * 61.0 + 17.0));
}

float4 hashCells(float4 column, float4 row) {
  float4 first = fract(column * (2531.0 / 4096.0) + row * (869.0 / 4096.0));
  float4 second = fract(row * (3093.0 / 4096.0) + column * (1698.0 / 4096.0));
  return fract((first * 53.0 + 3.0) * (second * 47.0 + first * 11.0 + 5.0));
}

// Four independent samples of smooth value noise in [-0.5, 0.5].
float4 sampleNoise(float4 x) {
  float4 index = floor(x);
  float4 fraction = x - index;
  return mix(hashIndices(index), hashIndices(index + 1.0), fraction * fraction * (3.0 - 2.0 * fraction)) - 0.5;
}

// Fades out noise octaves whose cells are too small for the pixel grid, which would alias.
float4 getOctaveWeights(float4 cellsPerPixel) {
  return saturate(1.6 - 1.5 * cellsPerPixel);
}

// Gamma 2, which deepens the shadows slightly compared with sRGB.
float3 encodeColor(float3 color) {
  return sqrt(color);
}

// An offset of up to half an 8-bit level from the R2 low-discrepancy sequence.
float getDither(float2 position) {
  return (fract(dot(position, float2(0.7548777, 0.5698403))) - 0.5) / 255.0;
}
`;
