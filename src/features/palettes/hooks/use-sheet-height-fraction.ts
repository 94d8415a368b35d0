import { useWindowLayout } from '@/hooks/use-window-layout';

/** Below this height in points, a sheet's title and actions leave too little room for its content. */
const MIN_SHEET_HEIGHT = 440;

/** Returns a `maxHeightFraction` that leaves the aurora visible above a sheet wherever the window allows it. */
export function useSheetHeightFraction(preferredFraction: number): number {
  return Math.max(preferredFraction, MIN_SHEET_HEIGHT / useWindowLayout().height);
}
