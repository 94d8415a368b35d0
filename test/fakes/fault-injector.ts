export interface AdapterCall {
  /** For example `files.write` or `storage.get`. */
  operation: string;
  /** The path or key. */
  target: string;
}

/** A `failure` rejects one call. After a `kill` no later call takes effect, as if the process had ended. */
export type InterruptionType = 'failure' | 'kill';

type CallMatcher = (call: AdapterCall, callIndex: number) => boolean;

/** Sees every `Files` and `Storage` call of the fakes before it takes effect. */
export function createFaultInjector() {
  const calls: AdapterCall[] = [];
  let failures: { matches: CallMatcher; remainingCount: number }[] = [];
  let interruption: { callIndex: number; type: InterruptionType } | null = null;

  return {
    calls,
    /** Rejects the next `count` matching calls. `callIndex` is the call's index in `calls`. */
    failCalls(matches: CallMatcher, count = Infinity) {
      failures.push({ matches, remainingCount: count });
    },
    /** Interrupts the call at `callIndex` halfway: a write is torn, and a directory is partly deleted. */
    interruptCall(callIndex: number, type: InterruptionType) {
      interruption = { callIndex, type };
    },
    clearFailures() {
      failures = [];
      interruption = null;
    },
    async interceptCall(operation: string, target: string, applyPartially?: () => void) {
      const call = { operation, target };
      const callIndex = calls.push(call) - 1;
      if (interruption?.callIndex === callIndex) {
        applyPartially?.();
        throw new Error(`Injected ${interruption.type} during ${operation} on ${target}.`);
      }
      if (interruption?.type === 'kill' && callIndex > interruption.callIndex) {
        throw new Error(`The process ended before ${operation} on ${target}.`);
      }
      const failure = failures.find(({ matches, remainingCount }) => remainingCount > 0 && matches(call, callIndex));
      if (!failure) return;
      failure.remainingCount -= 1;
      throw new Error(`Injected failure of ${operation} on ${target}.`);
    },
  };
}
