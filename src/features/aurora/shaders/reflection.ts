/** A point at `depth` below the shoreline mirrors the scene at `depth * MIRROR_SCALE` above it. */
export const MIRROR_SCALE = 1.35;

export const REFLECTION_SKSL = `
const float MIRROR_SCALE = ${MIRROR_SCALE};

// Fresnel reflectance of the lake: 1 at the shoreline, lowest in the foreground.
float computeReflectance(float depth) {
  return 0.08 + 0.52 * exp(-7.0 * depth) + 0.4 * exp(-150.0 * depth);
}
`;
