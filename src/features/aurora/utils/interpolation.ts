import { clampNumber } from '@/utils/clamp-number';
/** Linear interpolation that returns exactly `from` at progress 0 and exactly `to` at progress 1. */
export function mixNumbers(from: number, to: number, progress: number): number {
  'worklet';
  return progress === 1 ? to : from + (to - from) * progress;
}

/** Interpolates two arrays of equal length element by element. */
export function mixArrays(from: readonly number[], to: readonly number[], progress: number): number[] {
  'worklet';
  return from.map((value, index) => mixNumbers(value, to[index] ?? value, progress));
}

/** The Hermite step of shading languages: 0 at `start`, 1 at `end`, with zero slope at both. */
export function computeSmoothStep(start: number, end: number, value: number): number {
  'worklet';
  const progress = clampNumber((value - start) / (end - start), 0, 1);
  return progress * progress * (3 - 2 * progress);
}
