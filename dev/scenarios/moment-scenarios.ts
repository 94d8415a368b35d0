import type { Scenario } from './scenario';

export const MOMENT_SCENARIOS: Record<string, Scenario> = {};
