import { getOutputFileName } from '@/features/kits/utils/kit-paths';
import type { Adapters } from '@/services/adapters';

import type { Scenario } from './scenario';

/** Every build that includes the square format fails when it writes that PNG, as on a full disk. */
async function injectWriteFailure(adapters: Adapters): Promise<Adapters> {
  async function write(path: string, bytes: Uint8Array): Promise<void> {
    if (path.endsWith(getOutputFileName('square'))) throw new Error(`Simulated write failure on ${path}.`);
    await adapters.files.write(path, bytes);
  }
  return { ...adapters, files: { ...adapters.files, write } };
}

export const KIT_BUILD_SCENARIOS: Record<string, Scenario> = { 'write-failure': injectWriteFailure };
