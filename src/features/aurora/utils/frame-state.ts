import { wrapPhase } from './phase';
import type { Scene } from './scene';
import { createTouchState, type TouchState } from './touch-state';

/** A frame is a pure function of this value and a viewport. Plain and serializable. */
export interface FrameState {
  scene: Scene;
  /** Animation time in [0, PHASE_PERIOD): the integral of `scene.speed` over seconds. */
  phase: number;
  /** From 0 (silence) to 1. */
  soundLevel: number;
  touch: TouchState;
}

export function createFrameState(scene: Scene, phase = 0): FrameState {
  'worklet';
  return { scene, phase: wrapPhase(phase), soundLevel: 0, touch: createTouchState() };
}
