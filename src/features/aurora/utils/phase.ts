/** The phase counts seconds at speed 1. Every motion repeats after this period, so the wrap is seamless. */
export const PHASE_PERIOD = 3600;

export function wrapPhase(phase: number): number {
  'worklet';
  return phase - PHASE_PERIOD * Math.floor(phase / PHASE_PERIOD);
}

/**
 * Returns the position in [0, 1) within a cycle of about `cycleSeconds`. The duration is rounded so that a whole
 * number of cycles fits in `PHASE_PERIOD`.
 */
export function getCyclePosition(phase: number, cycleSeconds: number): number {
  'worklet';
  const cycleCount = (phase / PHASE_PERIOD) * Math.round(PHASE_PERIOD / cycleSeconds);
  return cycleCount - Math.floor(cycleCount);
}
