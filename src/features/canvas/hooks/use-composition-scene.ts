import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useSceneTransition } from '@/features/aurora/hooks/use-scene-transition';
import { createScene, type Scene } from '@/features/aurora/utils/scene';

import type { Composition } from '../utils/composition';

/** Returns the scene of a composition. New `params` and `colors` blend in. */
export function useCompositionScene({ params, colors }: Pick<Composition, 'params' | 'colors'>): SharedValue<Scene> {
  return useSceneTransition(useMemo(() => createScene(params, colors), [params, colors]));
}
