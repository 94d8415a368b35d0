import { clampChroma, converter, formatHex } from 'culori';

export interface OklabColor {
  l: number;
  a: number;
  b: number;
}

export const convertToOklab = converter('oklab');

export function computeChroma({ a, b }: OklabColor): number {
  return Math.hypot(a, b);
}

export function computeSquaredDistance(left: OklabColor, right: OklabColor): number {
  const deltaL = left.l - right.l;
  const deltaA = left.a - right.a;
  const deltaB = left.b - right.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}

/** Returns the squared distance from `color` to the nearest of `others`; Infinity if there is none. */
export function computeMinSquaredDistance(color: OklabColor, others: readonly OklabColor[]): number {
  let minDistance = Infinity;
  for (const other of others) minDistance = Math.min(minDistance, computeSquaredDistance(color, other));
  return minDistance;
}

/** Reduces the chroma of a color outside sRGB, which keeps its lightness and hue. */
export function clampToSrgb({ l, a, b }: OklabColor): OklabColor {
  return convertToOklab(clampChroma({ mode: 'oklab', l, a, b }, 'oklch'));
}

export function formatOklabHex({ l, a, b }: OklabColor): string {
  return formatHex({ mode: 'oklab', l, a, b });
}
