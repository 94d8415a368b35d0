import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './use-is-foreground';

/** Visited screens stay mounted, so clocks and the microphone follow this value instead of mounting. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
