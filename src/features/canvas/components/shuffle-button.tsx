import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { showConfirmation } from '@/components/ui/toast';
import { createRandomSceneParams, sceneParamsSchema, type SceneParams } from '@/features/aurora/utils/scene-params';
import { useAsyncAction } from '@/hooks/use-async-action';

import { useCanvasSettings, useCanvasStore } from '../stores/canvas-store';
import { applySceneParams } from '../utils/composition';

export function ShuffleButton(): ReactElement {
  const canvasStore = useCanvasStore();
  const { params } = useCanvasSettings().composition;

  function saveSceneParams(sceneParams: SceneParams): Promise<void> {
    return canvasStore.updateComposition((composition) => applySceneParams(composition, sceneParams));
  }

  const undoAction = useAsyncAction(saveSceneParams, "Couldn't undo. Try again.");
  const shuffleAction = useAsyncAction(async () => {
    // Parsing drops `paletteId`, so Undo keeps a palette that the user chose after the shuffle.
    const previousParams = sceneParamsSchema.parse(params);
    await saveSceneParams(createRandomSceneParams());
    showConfirmation('New sky', { label: 'Undo', onPress: () => undoAction.run(previousParams) });
  }, "Couldn't save the new sky. Try again.");

  return <IconButton label="Shuffle" icon={Shuffle} size="large" onPress={shuffleAction.run} />;
}
