import { useEffect, useEffectEvent, useRef } from 'react';

import { logHandledError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { useIsScreenVisible } from './use-is-screen-visible';

/**
 * Checks the items `ids` one at a time, each once per visit to the screen. When `ids` changes, the items that left it
 * are skipped, so that fast scrolling builds no backlog.
 */
export function useFileChecks(ids: readonly string[], checkItem: (id: string) => Promise<unknown>): void {
  const isVisible = useIsScreenVisible();
  const checkedIds = useRef(new Set<string>());
  const runCheck = useEffectEvent(checkItem);

  useEffect(() => {
    if (!isVisible) {
      checkedIds.current.clear();
      return;
    }
    let isCancelled = false;
    async function checkItems(): Promise<void> {
      for (const id of ids.filter((candidateId) => !checkedIds.current.has(candidateId))) {
        await yieldToEventLoop();
        if (isCancelled) return;
        checkedIds.current.add(id);
        await runCheck(id).catch(logHandledError);
      }
    }
    void checkItems();
    return () => {
      isCancelled = true;
    };
  }, [ids, isVisible]);
}
