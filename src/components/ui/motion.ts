import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { durations } from '@/constants/design-tokens';

/** Decelerates without overshoot. Reanimated skips the animation under Reduce Motion. */
export const STANDARD_TIMING: WithTimingConfig = { duration: durations.slow, easing: Easing.out(Easing.cubic) };
