import { createFaultInjector } from './fault-injector';

export function createFakeStorage({ interceptCall } = createFaultInjector()) {
  const values = new Map<string, string>();
  return {
    values,
    async get(key: string) {
      await interceptCall('storage.get', key);
      return values.get(key) ?? null;
    },
    async set(key: string, json: string) {
      await interceptCall('storage.set', key);
      values.set(key, json);
    },
    async remove(key: string) {
      await interceptCall('storage.remove', key);
      values.delete(key);
    },
  };
}
