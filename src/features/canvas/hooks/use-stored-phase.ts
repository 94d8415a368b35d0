import { useEffect, useRef } from 'react';
import { runOnUIAsync } from 'react-native-worklets';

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
  const wasRunningRef = useRef(false);
  const ownPhaseRef = useRef<number | null>(null);

  useEffect(() => {
    // Jumping to its own write would clear the drags and pulses of a paused frame.
    if (storedPhase !== ownPhaseRef.current) setPhase(storedPhase);
    ownPhaseRef.current = null;
  }, [setPhase, storedPhase]);

  useEffect(() => {
    const hasStopped = wasRunningRef.current && !isRunning;
    wasRunningRef.current = isRunning;
    if (!hasStopped) return;

    async function storePhase(): Promise<void> {
      // The clock stops on the UI thread, and may draw one more frame first. This read is queued behind the stop.
      const phase = await runOnUIAsync(() => {
        'worklet';
        return frame.get().phase;
      });
      ownPhaseRef.current = phase;
      await canvasStore.updateComposition((composition) => ({ ...composition, phase }));
    }
    // The user did not ask for this write, so a failure needs no message.
    storePhase().catch(logHandledError);
  }, [canvasStore, frame, isRunning]);
}
