import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useSound } from '../components/sound-provider';

/**
 * Returns the sound level from 0 to 1. The microphone runs only while sound is on and at least one caller passes true,
 * so `isAuroraVisible` must be false in the background.
 */
export function useSoundLevel(isAuroraVisible: boolean): SharedValue<number> {
  const { level, registerVisibleAurora } = useSound();
  useEffect(() => (isAuroraVisible ? registerVisibleAurora() : undefined), [isAuroraVisible, registerVisibleAurora]);
  return level;
}
