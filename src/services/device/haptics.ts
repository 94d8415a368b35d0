import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logHandledError } from '@/utils/errors';

import type { Haptics } from '../adapters';

export const deviceHaptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logHandledError);
  },
};
