import { useEffect } from 'react';

import type { AuroraAnimation } from '@/features/aurora/hooks/use-aurora-animation';
import { logHandledError } from '@/utils/errors';

import { useCanvasStore } from '../stores/canvas-store';

/** Stores the phase whenever the clock stops, so that the Lab, Ambient and the next launch continue this picture. */
export function usePhasePersistence({ frame }: AuroraAnimation, isRunning: boolean): void {
  const canvasStore = useCanvasStore();

  useEffect(() => {
    if (!isRunning) return;
    return () => {
      const { phase } = frame.get();
      // The user did not ask for this write, so a failure needs no message.
      canvasStore.updateComposition((composition) => ({ ...composition, phase })).catch(logHandledError);
    };
  }, [canvasStore, frame, isRunning]);
}
