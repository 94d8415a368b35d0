import { SKY_LIGHT_SKSL } from './sky-light';

/** The light layer above the shoreline. */
export const SKY_SKSL = `
${SKY_LIGHT_SKSL}

half4 main(float2 position) {
  float3 radiance = computeSkyRadiance(convertToScenePoint(position), 0.0);
  return half4(encodeColor(mapTone(radiance)) + getDither(position), 1.0);
}
`;
