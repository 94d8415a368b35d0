import { useCallback, useEffect, useRef } from 'react';

import { useSetControlsVisible } from '@/components/ui/controls-visibility';

export const IDLE_TIMEOUT_MS = 6000;

/** While `canFade`, fades the controls after `IDLE_TIMEOUT_MS`. The returned function shows them and restarts it. */
export function useIdleControls(canFade: boolean): () => void {
  const setControlsVisible = useSetControlsVisible();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const showControls = useCallback(() => {
    clearTimeout(timerRef.current);
    setControlsVisible(true);
    if (canFade) timerRef.current = setTimeout(() => setControlsVisible(false), IDLE_TIMEOUT_MS);
  }, [canFade, setControlsVisible]);

  useEffect(() => {
    showControls();
    return () => clearTimeout(timerRef.current);
  }, [showControls]);

  return showControls;
}
