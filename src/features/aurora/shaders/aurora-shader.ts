export const AURORA_SHADER = `
uniform float3 viewport; // Pixel-to-viewport scale, then the viewport coordinates of the top-left corner.
uniform float4 settings; // Bands, turbulence, brightness, horizon.
uniform float4 composition;
uniform float angle;
uniform float3 lowColor;
uniform float3 highColor;

half4 main(float2 position) {
  float2 point = viewport.yz + position * float2(viewport.x, -viewport.x);
  float elevation = point.y - mix(0.05, 0.5, settings.w);
  float y = abs(elevation);
  float column = point.x / (1.0 - 0.4 * y);
  float3 color = highColor * 0.01;
  for (int index = 0; index < 8; index++) {
    float band = float(index);
    float base = 0.12 + 0.6 * fract(band * 0.38 + 0.1) + (composition.x - 0.5) * column * 0.6
      + (0.03 + 0.05 * settings.y) * sin(column * 7.0 + band * 2.0 + composition.y * 6.0 + angle);
    float rays = 0.6 + 0.2 * sin(column * 170.0 + band + 3.0 * sin(column * 43.0 + angle));
    float altitude = max(y - base, 0.0);
    color += mix(lowColor, highColor, min(altitude * 5.0, 1.0)) * rays * exp(-altitude * 10.0 / rays)
      * smoothstep(-0.015, 0.005, y - base) * saturate(settings.x - band) * (0.3 + 2.0 * settings.z);
  }
  float ridge = 0.045 + 0.02 * sin(point.x * 13.0 + composition.z * 6.0) + 0.008 * sin(point.x * 41.0);
  color *= (elevation < 0.0 ? 0.3 : 1.0) * mix(0.1, 1.0, smoothstep(0.0, viewport.x, y - ridge));
  return half4(sqrt(1.0 - exp(-color)), 1.0);
}
`;
