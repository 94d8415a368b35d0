export interface AdapterCall {
  /** For example `files.write` or `storage.get`. */
  operation: string;
  /** The path or key. */
  target: string;
}

type CallMatcher = (call: AdapterCall, callIndex: number) => boolean;

/** Sees every `Files` and `Storage` call of the fakes before it takes effect. */
export function createFaultInjector() {
  const calls: AdapterCall[] = [];
  let failures: { matches: CallMatcher; remainingCount: number }[] = [];

  return {
    calls,
    /** Rejects the next `count` matching calls. `callIndex` is the call's index in `calls`. */
    failCalls(matches: CallMatcher, count = Infinity) {
      failures.push({ matches, remainingCount: count });
    },
    clearFailures() {
      failures = [];
    },
    async interceptCall(operation: string, target: string) {
      const call = { operation, target };
      const callIndex = calls.push(call) - 1;
      const failure = failures.find(({ matches, remainingCount }) => remainingCount > 0 && matches(call, callIndex));
      if (!failure) return;
      failure.remainingCount -= 1;
      throw new Error(`Injected failure of ${operation} on ${target}.`);
    },
  };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
