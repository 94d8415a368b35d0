import { useEffect } from 'react';

import { useAdapters } from '@/services/adapters';
import { logHandledError } from '@/utils/errors';

/** Keeps the screen on while `isActive`. Expo's own hook lasts until unmount, and a visited tab never unmounts. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useAdapters();

  useEffect(() => {
    if (!isActive) return;
    keepAwake.activate().catch(logHandledError);
    return () => void keepAwake.deactivate().catch(logHandledError);
  }, [isActive, keepAwake]);
}
