/** Length of one integration step, in elevation. */
export const STEP_SIZE = 0.08;
const STEP_COUNT = 14;

/**
 * The light of the curtains. Requires `COMMON_SKSL` and `BAND_FIELD_SKSL`.
 *
 * A curtain is a band extruded towards the zenith. A pixel therefore receives light from every band that crosses
 * its column below it:
 *
 *   intensity = integral over altitude of kernel(F - n) * profile(altitude)
 *
 * F is linear within a step, so each step has a closed form and needs no jitter. Where a band folds, the column
 * stays inside it for longer, and the curtain brightens as a real one does when seen edge-on.
 */
export const CURTAINS_SKSL = `
uniform float4 waveRecurrence; // 2 * cos(waveFrequency * STEP_SIZE).
uniform float4 rayScroll;
uniform float rayContrast;
uniform float curtainHeight;
uniform float thickness;
uniform float crownStrength;
uniform float colorRate; // How fast the color ramp is traversed with altitude.

const float STEP_SIZE = ${STEP_SIZE};
const float MAX_ALTITUDE = ${STEP_COUNT - 1}.0 * STEP_SIZE;
const float GLOW_RAMP_POSITION = 0.2;
const float4 RAY_FREQUENCY = float4(15.0, 47.0, 127.0, 310.0);

struct Emission {
  float intensity;
  float2 colorMoments; // Sums of intensity * p and intensity * p^2, where p is the position on the color ramp.
  float scatteredLight;
};

void addLight(inout Emission emission, float intensity, float rampPosition) {
  emission.intensity += intensity;
  emission.colorMoments += intensity * rampPosition * float2(1.0, rampPosition);
}

// Converts four noise octaves to a ray. x: the reciprocal of its height, y: its brightness.
float2 createRay(float4 noise) {
  float stretch = max(1.0 + dot(noise, float4(0.42, 0.3, 0.17, 0.08)), 0.4);
  float brightness = max(1.0 + dot(noise, float4(0.5, 0.55, 0.52, 0.44)), 0.05);
  return float2(1.0 / (stretch * stretch * curtainHeight), brightness);
}

// Integrates the kernel 1 - (offset / width)^2 while the offset from a band runs from start to start + delta.
// x: the mean of the kernel divided by width, y: the fraction of the run at which it is centred.
float2 integrateKernel(float start, float delta, float width) {
  float safeDelta = abs(delta) < 1e-4 ? 1e-4 : delta;
  float2 bounds = clamp(float2(start, start + safeDelta) / width, -1.0, 1.0);
  float integral = (bounds.y - bounds.x) * (1.0 - (dot(bounds, bounds) + bounds.x * bounds.y) * (1.0 / 3.0));
  float inverseDelta = 1.0 / safeDelta;
  return float2(integral * inverseDelta, saturate((0.5 * (bounds.x + bounds.y) * width - start) * inverseDelta));
}

// A bright lower border, a body that decays with the ray's height, and a faint crown that lasts to the top.
float computeProfile(float altitude, float2 ray, float fade) {
  float height = altitude * ray.x;
  float border = saturate(1.0 - 6.0 * altitude);
  float body = 1.0 / (1.0 + height * (5.5 + 170.0 * height * height));
  float crown = crownStrength * fade;
  return (body + crown) * fade * ray.y + (0.45 + 0.55 * ray.y) * border * border * border;
}

// 1 on a band, falling to 0 halfway to the next one.
float computeProximity(float offset) {
  float window = 1.0 - 4.0 * offset * offset;
  return window * window;
}

// The bloom on both sides of the nearest lower border.
float computeHalo(float value, float width, float activityWave) {
  float band = floor(value + 0.5);
  float offset = (value - band) / width;
  float falloff = computeProximity(value - band) / (1.0 + 0.12 * offset * offset);
  return 0.12 * getBandActivity(band, activityWave) * falloff;
}

// Two ray patterns alternate along the bands, so that overlapping curtains do not share their rays.
Emission integrateColumn(ColumnField field, float elevation, float baseWidth, float2 firstRay, float2 secondRay) {
  float2 meanRay = 0.5 * (firstRay + secondRay);
  float2 raySpread = 0.5 * (firstRay - secondRay);

  // The first step starts at the pixel, which makes the lower border exact. The others end on a fixed grid, so all
  // pixels of a column integrate the same polyline.
  float4 pixelWaves = sampleWaves(field, elevation);
  float upperValue = evaluateField(field, elevation, pixelWaves);
  float knot = floor(elevation / STEP_SIZE) * STEP_SIZE;
  float4 upperWaves = sampleWaves(field, knot + STEP_SIZE);
  float4 lowerWaves = sampleWaves(field, knot);
  float stepLength = elevation - knot;

  Emission emission = Emission(0.0, float2(0.0), 0.0);
  addLight(emission, computeHalo(upperValue, baseWidth, pixelWaves.z), GLOW_RAMP_POSITION);

  for (int stepIndex = 0; stepIndex < ${STEP_COUNT}; stepIndex++) {
    float lowerValue = evaluateField(field, knot, lowerWaves);
    float middleValue = 0.5 * (upperValue + lowerValue);
    float band = floor(middleValue + 0.5);
    float knotAltitude = elevation - knot;
    float width = baseWidth * (1.0 + 1.5 * knotAltitude);
    float2 kernelIntegral = integrateKernel(upperValue - band, lowerValue - upperValue, width);

    float aboveKnot = (1.0 - kernelIntegral.y) * stepLength;
    float altitude = knotAltitude - aboveKnot;
    float2 modulation = mix(lowerWaves.zw, upperWaves.zw, aboveKnot * (1.0 / STEP_SIZE));
    float2 ray = meanRay + raySpread * clamp(1.6 * modulation.y, -1.0, 1.0);
    float weight = getBandActivity(band, modulation.x) * stepLength;
    float fade = saturate(1.6 * (MAX_ALTITUDE - altitude));
    float intensity = kernelIntegral.x * bandDensity * weight * computeProfile(altitude, ray, fade);
    addLight(emission, intensity, min(colorRate * altitude * (0.75 + 0.62 * ray.x), 1.0));
    emission.scatteredLight += computeProximity(middleValue - band) * weight * fade * fade * fade;

    // sin(a - d) = 2 cos(d) sin(a) - sin(a + d) advances the waves without evaluating a sine.
    float4 nextWaves = waveRecurrence * lowerWaves - upperWaves;
    upperWaves = lowerWaves;
    lowerWaves = nextWaves;
    upperValue = lowerValue;
    knot -= STEP_SIZE;
    stepLength = STEP_SIZE;
  }
  return emission;
}

// blur widens the bands, in elevation. excitation lights up rays even where there is no curtain.
Emission computeEmission(RayPoint point, float blur, float excitation) {
  float4 drift = sampleDrift(point.column);
  float4 contrast = getOctaveWeights(point.columnsPerPixel * RAY_FREQUENCY) * rayContrast;
  float4 rayPosition = point.column * RAY_FREQUENCY;
  float4 firstNoise = sampleNoise(rayScroll + rayPosition) * contrast * (1.05 + 0.35 * drift.z);
  float4 secondNoise = sampleNoise(rayScroll - 0.83 * rayPosition + 97.0) * contrast * (1.05 - 0.35 * drift.y);

  // Fine rays fringe the lower border. Bands are softer overhead and in the haze near the horizon.
  float elevation = point.elevation + thickness * dot(firstNoise + secondNoise, float4(0.0, 0.05, 0.11, 0.12));
  float softness = 1.0 + 0.7 * min(abs(point.elevation + 0.2), 1.0) + 0.25 * drift.y;
  float width = min((thickness * softness + blur) * bandDensity, 0.2);
  float2 firstRay = createRay(firstNoise);
  ColumnField field = createColumnField(point.column, drift);
  Emission emission = integrateColumn(field, elevation, width, firstRay, createRay(secondNoise));
  addLight(emission, 0.05 * excitation * excitation * firstRay.y * firstRay.y, GLOW_RAMP_POSITION);
  return emission;
}
`;
