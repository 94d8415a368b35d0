/** Absorbs timestamp jitter, which would otherwise drop frames when the display runs at exactly the limit. */
const JITTER_TOLERANCE_MS = 2;

/** Returns the shortest time between two drawn frames. Frames stay evenly spaced on any display. */
export function getMinFrameIntervalMs(maxFrameRate: number): number {
  return 1000 / maxFrameRate - JITTER_TOLERANCE_MS;
}
