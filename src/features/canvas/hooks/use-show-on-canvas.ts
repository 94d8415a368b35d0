import { useNavigation } from '@react-navigation/native';

import { showConfirmation } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';

import { useCanvasStore } from '../stores/canvas-store';
import type { Composition } from '../utils/composition';

/** Returns a function that replaces the canvas composition, opens the canvas and confirms with Undo. */
export function useShowOnCanvas(): (composition: Composition, confirmationMessage: string) => void {
  const navigation = useNavigation();
  const canvasStore = useCanvasStore();

  const undoAction = useAsyncAction(
    (previousComposition: Composition) => canvasStore.updateComposition(() => previousComposition),
    "Couldn't undo. Try again.",
  );

  return useAsyncAction(async ({ params, colors, phase }: Composition, confirmationMessage: string) => {
    let previousComposition: Composition;
    await canvasStore.updateComposition((currentComposition) => {
      previousComposition = currentComposition;
      return { params, colors, phase };
    });
    navigation.navigate('Canvas');
    showConfirmation(confirmationMessage, { label: 'Undo', onPress: () => undoAction.run(previousComposition) });
  }, "Couldn't change the canvas. Try again.").run;
}
