/** Drags and pulses. Each occupies one component of the vectors, so the cost is constant and free of branches. */
export const TOUCH_SKSL = `
uniform float3 dragX;
uniform float3 dragY;
uniform float3 dragOffsetX;
uniform float3 dragOffsetY;
uniform float3 dragFalloff; // 1 / radius^2.
uniform float3 dragGlow;

uniform float4 pulseX;
uniform float4 pulseY;
uniform float4 pulseRadius;
uniform float4 pulseFalloff; // 1 / half the width of the ring.
uniform float4 pulseStrength;

// Both functions return the displacement of the curtains in xy and their additional excitation in z.
// Their kernel (1 - d^2)^3 resembles a Gaussian and is exactly 0 beyond d = 1.

float3 computeDragEffect(float2 point) {
  float3 deltaX = point.x - dragX;
  float3 deltaY = point.y - dragY;
  float3 pull = max(1.0 - (deltaX * deltaX + deltaY * deltaY) * dragFalloff, 0.0);
  pull *= pull * pull;
  return float3(dot(pull, dragOffsetX), dot(pull, dragOffsetY), dot(pull * pull * pull, dragGlow));
}

float3 computePulseEffect(float2 point) {
  float4 deltaX = point.x - pulseX;
  float4 deltaY = point.y - pulseY;
  float4 fromRing = (sqrt(deltaX * deltaX + deltaY * deltaY) - pulseRadius) * pulseFalloff;
  float4 ring = max(1.0 - fromRing * fromRing, 0.0);
  ring *= ring * ring * pulseStrength;
  return float3(0.0, 0.012 * dot(ring, fromRing), dot(ring, float4(1.0)));
}
`;
