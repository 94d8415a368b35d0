/** The noise functions of the terrain. Requires `COMMON_SKSL`. */
export const TERRAIN_NOISE_SKSL = `
// Maps random values through a triangle wave. Changing phase makes the terrain rise and sink in place, without sliding.
float4 morphValues(float4 random, float4 phase) {
  return abs(2.0 * fract(random + phase) - 1.0);
}

struct Profiles {
  float4 height;
  float4 slope;
};

// Four zigzag lines in [0, 1] whose vertices are peaks at odd x and saddles at even x.
Profiles sampleProfiles(float4 x, float4 phase) {
  float4 index = floor(x);
  float4 isOdd = mod(index, 2.0);
  float4 start = 0.36 * morphValues(hashIndices(index), phase) + 0.64 * isOdd;
  float4 end = 0.36 * morphValues(hashIndices(index + 1.0), phase) + 0.64 * (1.0 - isOdd);
  return Profiles(mix(start, end, x - index), end - start);
}

// Value noise in about [-1, 1] in x, and its gradient in yz. Alternate columns are biased to opposite signs, so that
// the zero set forms long lines.
float3 sampleNoiseWithGradient(float2 point, float phase) {
  float2 cell = floor(point);
  float2 fraction = point - cell;
  float4 random = hashCells(cell.x + float4(0.0, 1.0, 0.0, 1.0), cell.y + float4(0.0, 0.0, 1.0, 1.0));
  float bias = 0.4 * mod(cell.x, 2.0) - 0.2;
  float4 corners = 1.7 * morphValues(random, float4(phase)) - 0.85 + bias * float4(1.0, -1.0, 1.0, -1.0);
  float2 weight = fraction * (0.6 + fraction * (1.2 - 0.8 * fraction));
  float2 weightSlope = 0.6 + 2.4 * fraction * (1.0 - fraction);
  float2 rows = mix(corners.xz, corners.yw, weight.x);
  float2 gradient = float2(mix(corners.y - corners.x, corners.w - corners.z, weight.y), rows.y - rows.x);
  return float3(mix(rows.x, rows.y, weight.y), gradient * weightSlope);
}

// Ridged fractal noise: height in x and gradient in yz; w is a rougher height for skylines.
// The zero set of each octave becomes a sharp crest. Crests are rounded over blur, and smaller octaves fade out.
float4 computeRelief(float2 point, float phase, float blur) {
  float4 relief = float4(0.0);
  float2x2 basis = float2x2(19.0, -7.0, 7.0, 13.0);
  float amplitude = 0.019;
  for (int octave = 0; octave < 5; octave++) {
    float2 warped = point + float2(0.7 * relief.x, 0.0);
    float3 noise = sampleNoiseWithGradient(basis * warped + 17.3 * float(octave), phase);
    float side = clamp(2.0 * noise.x * amplitude / blur, -1.0, 1.0);
    float height = 0.4 - abs(noise.x);
    float weight = amplitude * saturate(1.5 * amplitude / blur);
    relief += weight * float4(height, -side * (noise.yz * basis), height * (0.45 + 0.2 * float(octave)));
    basis = float2x2(1.9, 1.15, -1.15, 1.9) * basis;
    amplitude *= 0.44;
  }
  return relief;
}
`;
