import { COMMON_SKSL } from './common';
import { REFLECTION_SKSL } from './reflection';
import { TERRAIN_NOISE_SKSL } from './terrain-noise';

/** No terrain is higher than `rangeHeight` plus this margin. */
export const TERRAIN_MARGIN = 0.01;

/** The terrain of the detail layer and its reflection, premultiplied: a far range, the main range and headlands. */
export const TERRAIN_SKSL = `
${COMMON_SKSL}
${REFLECTION_SKSL}
${TERRAIN_NOISE_SKSL}

uniform float4 terrainPhase;
uniform float rangeHeight;
uniform float rangeFrequency;
uniform float summitX; // Position of the main summit.
uniform float summitProminence;
uniform float snowCover;
uniform float headlandHeight;
uniform float2 bayEdges;
uniform float treeHeight;
uniform float lightDirection; // From -1 (left) to 1 (right).
uniform float3 groundLight;
uniform float3 horizonColor;

const float3 STARLIGHT = float3(0.005, 0.011, 0.03);
const float3 HEADLAND_COLOR = float3(0.0002, 0.0004, 0.001);
const float4 TREES_PER_UNIT = float4(97.0, 131.0, 173.0, 229.0);

// Maps a point on the lake to the point that it mirrors. Points above the shoreline are unchanged.
float2 mirrorPoint(float2 point, float depth) {
  float2 ripples = sampleNoise((float2(131.0, 53.0) / (depth + 0.15) + point.x * float2(19.0, -27.0)).xyxy).xy;
  return float2(
    point.x + 0.02 * depth * (ripples.x + ripples.y),
    max(point.y, 0.0) + depth * (MIRROR_SCALE + 0.06 * ripples.x));
}

// x: the summits of the main range, y: their shoulders, z: the far range, w: the headlands.
// The relief shifts the first two sideways, so that the ridge below each summit zigzags.
Profiles sampleSkylines(float x, float reliefHeight) {
  float4 frequency = float4(rangeFrequency, 2.7 * rangeFrequency, 13.0, 7.0);
  float4 offset = float4(1.0, float3(40.0, 80.0, 120.0) + 2.0 * terrainPhase.wxy);
  float4 shiftedX = x - summitX + reliefHeight * float4(1.2, 1.6, 0.0, 0.0);
  return sampleProfiles(shiftedX * frequency + offset, terrainPhase.xyzx);
}

float getCoverage(float y, float summit, float blur) {
  return smoothstep(-blur, blur, summit - y);
}

float4 drawOver(float4 background, float3 color, float coverage) {
  return mix(background, float4(encodeColor(color), 1.0), coverage);
}

// Snow lies on gentle slopes, in gullies and at altitude. gradient is the slope of the mountain's face.
float3 shadeMountain(float y, float2 gradient, float reliefHeight) {
  float3 normal = normalize(float3(-gradient.x, 0.75 - gradient.y, 1.0));
  float diffuse = saturate(dot(normal, normalize(float3(lightDirection, 0.6, 0.05))));
  float altitude = saturate(y / rangeHeight);
  float snow = smoothstep(-0.12, 0.12, normal.y - 0.88 + 0.45 * snowCover + 0.5 * altitude - 5.0 * reliefHeight);
  float3 surface = mix(0.14, 1.0, snow) * (groundLight * (0.04 + diffuse * diffuse) + STARLIGHT);
  return surface * (0.16 + 1.6 * altitude) + horizonColor * (0.06 + 0.34 * exp(-35.0 * y));
}

float4 drawMainRange(float4 background, float2 point, Profiles profiles, float4 relief, float blur) {
  float height = rangeHeight * (1.0 - summitProminence * (0.5 - 0.5 * cos(9.0 * (point.x - summitX))));
  float peak = profiles.height.x;
  float summit = height * (0.08 + peak * (0.3 + 0.44 * peak) + 0.18 * profiles.height.y) + relief.w;
  // The slope of the skyline continues down the face, which gives each peak a lit side and a shaded side.
  float skylineSlope = height * rangeFrequency * ((0.3 + 0.88 * peak) * profiles.slope.x + 0.35 * profiles.slope.y);
  float2 gradient = 1.15 * relief.yz + float2(skylineSlope * smoothstep(0.0, 0.8 * max(summit, 0.01), point.y), 0.0);
  return drawOver(background, shadeMountain(point.y, gradient, relief.x), getCoverage(point.y, summit, blur));
}

float4 drawFarRange(float y, float profile, float4 relief, float blur) {
  float3 color = horizonColor * 0.36 + groundLight * 0.5 * y * saturate(0.3 - relief.y * lightDirection);
  return drawOver(float4(0.0), color, getCoverage(y, 0.022 + 0.036 * profile + 1.2 * relief.w, blur));
}

// Four interleaved rows of conifers: triangles with serrated sides.
float getTreeCoverage(float2 point, float groundY, float height, float blur) {
  float4 grid = point.x * TREES_PER_UNIT + float4(0.0, 50.3, 100.6, 150.9);
  float4 random = hashIndices(floor(grid));
  float4 belowTip = groundY + height * (0.25 + random * random) - point.y;
  float4 halfWidth = belowTip * (0.1 + 0.11 * fract(620.0 * belowTip + 9.0 * random));
  float4 fromTrunk = abs(fract(grid) - 0.5) / TREES_PER_UNIT;
  float4 coverage = saturate((halfWidth - fromTrunk) / blur + 0.5) * saturate(0.3 * belowTip / blur);
  return max(max(coverage.x, coverage.y), max(coverage.z, coverage.w));
}

float4 drawHeadlands(float4 background, float2 point, float profile, float reliefHeight, float blur) {
  float inland = smoothstep(0.0, 0.3, max(bayEdges.x - point.x, point.x - bayEdges.y));
  float groundY = headlandHeight * sqrt(inland) * (0.35 + 0.65 * profile) + 0.2 * reliefHeight * inland - 0.002;
  float trees = getTreeCoverage(point, groundY, treeHeight * saturate(14.0 * inland), blur);
  return drawOver(background, HEADLAND_COLOR + 0.025 * horizonColor, max(getCoverage(point.y, groundY, blur), trees));
}

half4 main(float2 position) {
  float2 scenePoint = convertToScenePoint(position);
  float depth = max(-scenePoint.y, 0.0);
  float2 point = mirrorPoint(scenePoint, depth);
  float blur = pixelSize + 0.05 * depth;

  float4 relief = computeRelief(point, terrainPhase.w, blur);
  Profiles profiles = sampleSkylines(point.x, relief.x);

  float4 color = drawFarRange(point.y, profiles.height.z, relief, blur);
  color = drawMainRange(color, point, profiles, relief, blur);
  // Mist on the shore is translucent, so the light layer's glow shows through it.
  color *= 1.0 - 0.45 * exp(-110.0 * point.y);
  color = drawHeadlands(color, point, profiles.height.w, relief.x, blur);

  float3 reflectance = encodeColor(float3(computeReflectance(depth)));
  return half4(color.rgb * reflectance + getDither(position) * color.a, color.a);
}
`;
