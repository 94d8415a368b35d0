import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export function useSoundLevel(_isAuroraVisible: boolean): SharedValue<number> {
  return useSharedValue(0);
}
