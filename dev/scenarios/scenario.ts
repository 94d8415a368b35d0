import type { Adapters } from '@/services/adapters';

/** Stores sample data through `adapters`, or returns adapters with a fault. Runs at every page load. */
export type Scenario = (adapters: Adapters) => Promise<Adapters>;
