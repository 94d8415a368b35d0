import type { Scenario } from './scenario';

function replaceReads(collectionNames: string[], readValue: (key: string) => Promise<never>): Scenario {
  const isReplaced = (key: string): boolean => collectionNames.some((name) => key.startsWith(`polarglow.${name}.`));
  return async ({ storage, ...adapters }) => ({
    ...adapters,
    storage: { ...storage, get: (key) => (isReplaced(key) ? readValue(key) : storage.get(key)) },
  });
}

export function createFailedReadScenario(...collectionNames: string[]): Scenario {
  return replaceReads(collectionNames, (key) => Promise.reject(new Error(`Simulated failure to read ${key}.`)));
}

export function createPendingReadScenario(...collectionNames: string[]): Scenario {
  return replaceReads(collectionNames, () => new Promise(() => undefined));
}
