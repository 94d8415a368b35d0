import type { Adapters } from '@/services/adapters';

import { APP_SCENARIOS } from './app-scenarios';
import { KIT_BUILD_SCENARIOS } from './kit-build-scenarios';
import { LIBRARY_SCENARIOS } from './library-scenarios';
import { MOMENT_SCENARIOS } from './moment-scenarios';
import { PALETTE_SCENARIOS } from './palette-scenarios';
import type { Scenario } from './scenario';

const SCENARIOS: Record<string, Scenario> = {
  ...APP_SCENARIOS,
  ...KIT_BUILD_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...MOMENT_SCENARIOS,
  ...PALETTE_SCENARIOS,
};

export async function applyScenarios(names: string[], initialAdapters: Adapters): Promise<Adapters> {
  let adapters = initialAdapters;
  for (const name of names) {
    const applyScenario = SCENARIOS[name];
    if (!applyScenario) throw new Error(`Unknown scenario "${name}". Use ${Object.keys(SCENARIOS).join(', ')}.`);
    adapters = await applyScenario(adapters);
  }
  return adapters;
}
