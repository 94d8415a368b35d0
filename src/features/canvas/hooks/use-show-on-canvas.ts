import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '@/hooks/use-async-action';

import { useUndoableChange } from './use-undoable-change';
import type { Composition } from '../utils/composition';

/** Returns a function that replaces the canvas composition, opens the canvas and confirms with Undo. */
export function useShowOnCanvas(): (composition: Composition, confirmationMessage: string) => void {
  const navigation = useNavigation();
  const changeCanvas = useUndoableChange();

  return useAsyncAction(async ({ params, colors, phase }: Composition, confirmationMessage: string) => {
    await changeCanvas(() => ({ params, colors, phase }), confirmationMessage);
    navigation.navigate('Canvas');
  }, "Couldn't change the canvas. Try again.").run;
}
