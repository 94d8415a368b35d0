import { useWindowLayout } from './use-window-layout';

/** Whether a live preview has its controls beside it. On an upright tablet a panel would leave only a narrow strip. */
export function useHasPreviewSidePanel(): boolean {
  const { isLandscape, isWide } = useWindowLayout();
  return isWide && isLandscape;
}
