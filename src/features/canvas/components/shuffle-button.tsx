import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { createRandomSceneParams } from '@/features/aurora/utils/scene-params';
import { useAsyncAction } from '@/hooks/use-async-action';

import { useUndoableChange } from '../hooks/use-undoable-change';
import { applySceneParams } from '../utils/composition';

export function ShuffleButton(): ReactElement {
  const changeCanvas = useUndoableChange();
  const shuffleAction = useAsyncAction(
    () => changeCanvas((composition) => applySceneParams(composition, createRandomSceneParams()), 'New sky'),
    "Couldn't save the new sky. Try again.",
  );

  return <IconButton label="Shuffle" icon={Shuffle} size="large" onPress={shuffleAction.run} />;
}
