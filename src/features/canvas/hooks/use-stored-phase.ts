import { useEffect, useRef } from 'react';

import type { AuroraAnimation } from '@/features/aurora/hooks/use-aurora-animation';
import { logHandledError } from '@/utils/errors';

import { useCanvasSettings, useCanvasStore } from '../stores/canvas-store';

/**
 * Stores the phase whenever the clock stops, so that the Lab, Ambient and the next launch continue this picture, and
 * jumps to any phase that something else stores, such as a restored Moment's.
 */
export function useStoredPhase({ frame, setPhase }: AuroraAnimation, isRunning: boolean): void {
  const canvasStore = useCanvasStore();
  const storedPhase = useCanvasSettings().composition.phase;
  const ownPhaseRef = useRef<number | null>(null);

  useEffect(() => {
    // Jumping to its own write would clear the drags and pulses of a paused frame.
    if (storedPhase !== ownPhaseRef.current) setPhase(storedPhase);
    ownPhaseRef.current = null;
  }, [setPhase, storedPhase]);

  useEffect(() => {
    if (!isRunning) return;
    return () => {
      const { phase } = frame.get();
      ownPhaseRef.current = phase;
      // The user did not ask for this write, so a failure needs no message.
      canvasStore.updateComposition((composition) => ({ ...composition, phase })).catch(logHandledError);
    };
  }, [canvasStore, frame, isRunning]);
}
