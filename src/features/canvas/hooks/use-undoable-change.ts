import { showConfirmation } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';

import { useCanvasStore } from '../stores/canvas-store';
import type { Composition } from '../utils/composition';

type ChangeCanvas = (change: (composition: Composition) => Composition, confirmationMessage: string) => Promise<void>;

/** Returns a function that stores a change to the canvas composition and confirms it with Undo. */
export function useUndoableChange(): ChangeCanvas {
  const canvasStore = useCanvasStore();
  const undoAction = useAsyncAction(
    (previousComposition: Composition) => canvasStore.updateComposition(() => previousComposition),
    "Couldn't undo. Try again.",
  );

  return async (change, confirmationMessage) => {
    // Read inside the update: after a failed load, the canvas shows defaults instead of what is stored.
    let previousComposition: Composition;
    await canvasStore.updateComposition((composition) => {
      previousComposition = composition;
      return change(composition);
    });
    showConfirmation(confirmationMessage, { label: 'Undo', onPress: () => undoAction.run(previousComposition) });
  };
}
