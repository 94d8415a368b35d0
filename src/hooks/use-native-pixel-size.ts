import { useWindowDimensions } from 'react-native';

import type { Size } from '@/utils/geometry';

/** The window's size in device pixels, which is the size of a capture. */
export function useNativePixelSize(): Size {
  const { width, height, scale } = useWindowDimensions();
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
