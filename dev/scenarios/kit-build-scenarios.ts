import type { Scenario } from './scenario';

export const KIT_BUILD_SCENARIOS: Record<string, Scenario> = {};
