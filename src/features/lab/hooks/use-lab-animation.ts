import { useEffect } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useAuroraAnimation, type AuroraAnimation } from '@/features/aurora/hooks/use-aurora-animation';
import type { Scene } from '@/features/aurora/utils/scene';
import { useCompositionScene } from '@/features/canvas/hooks/use-composition-scene';
import type { Composition } from '@/features/canvas/utils/composition';

import type { ParameterName } from './use-lab-draft';

/**
 * Changes blend in as on the canvas, except `activeParameter`, which bypasses the blend to stay under the finger.
 * The band count moves in whole steps, so it always blends.
 */
export function useLabAnimation(
  { params, colors, phase }: Composition,
  activeParameter: ParameterName | undefined,
  isRunning: boolean,
): AuroraAnimation {
  const blendedScene = useCompositionScene({ params, colors });
  const sceneOverride = useSharedValue<Partial<Scene>>({});
  const scene = useDerivedValue(() => ({ ...blendedScene.get(), ...sceneOverride.get() }));
  const animation = useAuroraAnimation({ scene, isRunning });

  useEffect(() => {
    const isDirect = activeParameter !== undefined && activeParameter !== 'bands';
    sceneOverride.set(isDirect ? { [activeParameter]: params[activeParameter] } : {});
  }, [activeParameter, params, sceneOverride]);

  useEffect(() => animation.setPhase(phase), [animation, phase]);

  return animation;
}
