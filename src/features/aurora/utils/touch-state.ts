import type { Point } from './geometry';

export const MAX_DRAG_COUNT = 3;
export const MAX_PULSE_COUNT = 4;
export const PULSE_DURATION_SECONDS = 1.6;

/** Time constants of the exponential decay of a drag's offset. */
const HELD_DECAY_SECONDS = 1.6;
const RELEASED_DECAY_SECONDS = 0.33;
/** A released drag is removed below this offset, which is less than a pixel. */
const MIN_DRAG_OFFSET = 0.0002;

/** The curtains at (x, y) are displaced by (offsetX, offsetY). All values are in viewport coordinates. */
export interface Drag extends Point {
  offsetX: number;
  offsetY: number;
  isHeld: boolean;
}

export interface Pulse extends Point {
  ageSeconds: number;
}

/** Both lists are ordered from oldest to newest. */
export interface TouchState {
  drags: Drag[];
  pulses: Pulse[];
}

export function createTouchState(): TouchState {
  'worklet';
  return { drags: [], pulses: [] };
}

/** Moves the held drag to `point`, or starts one there. */
export function moveDrag(touch: TouchState, point: Point): TouchState {
  'worklet';
  const held = touch.drags.find((drag) => drag.isHeld) ?? { ...point, offsetX: 0, offsetY: 0 };
  const moved = {
    ...point,
    offsetX: held.offsetX + point.x - held.x,
    offsetY: held.offsetY + point.y - held.y,
    isHeld: true,
  };
  return { ...touch, drags: [...touch.drags.filter((drag) => !drag.isHeld), moved].slice(-MAX_DRAG_COUNT) };
}

export function releaseDrag(touch: TouchState): TouchState {
  'worklet';
  return { ...touch, drags: touch.drags.map((drag) => ({ ...drag, isHeld: false })) };
}

export function addPulse(touch: TouchState, point: Point): TouchState {
  'worklet';
  return { ...touch, pulses: [...touch.pulses, { ...point, ageSeconds: 0 }].slice(-MAX_PULSE_COUNT) };
}

export function advanceTouchState(touch: TouchState, deltaSec: number): TouchState {
  'worklet';
  return {
    drags: touch.drags
      .map((drag) => {
        const decay = Math.exp(-deltaSec / (drag.isHeld ? HELD_DECAY_SECONDS : RELEASED_DECAY_SECONDS));
        return { ...drag, offsetX: drag.offsetX * decay, offsetY: drag.offsetY * decay };
      })
      .filter((drag) => drag.isHeld || Math.hypot(drag.offsetX, drag.offsetY) > MIN_DRAG_OFFSET),
    pulses: touch.pulses
      .map((pulse) => ({ ...pulse, ageSeconds: pulse.ageSeconds + deltaSec }))
      .filter((pulse) => pulse.ageSeconds < PULSE_DURATION_SECONDS),
  };
}
