import type { Scenario } from './scenario';

export const PALETTE_SCENARIOS: Record<string, Scenario> = {};
