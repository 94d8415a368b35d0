import { useRef, useState } from 'react';

import { showFailure } from '@/components/ui/toast';

interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while an earlier call is pending, so that a double tap runs the action once. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
}

/** Wraps a user's action. A rejection shows its `UserFacingError` message, or else `failureMessage`. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showFailure(error, failureMessage);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...actionArguments) => void runAction(...actionArguments), isPending };
}
