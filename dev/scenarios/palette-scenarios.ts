import { createPaletteStore } from '@/features/palettes/stores/palette-store';
import type { Adapters } from '@/services/adapters';

import type { Scenario } from './scenario';
import { createFailedReadScenario } from './storage-faults';

async function storeSamplePalettes(adapters: Adapters): Promise<Adapters> {
  const store = createPaletteStore(adapters);
  await store.load();
  if (store.state.getState().records.length > 0) return adapters;

  const spectrumColors = ['#fff0a8', '#ffb03d', '#ff6238', '#e04fb8', '#7a4dff', '#2f95ff', '#14c8c8', '#7cf56a'];
  await store.addPalette({ name: 'The long winter we spent north of Tromsø', colors: spectrumColors }, 'user');
  await store.addPalette({ name: 'Harbour', colors: ['#f2d9a6', '#e0905c', '#3f91a6', '#8c5a7a', '#1f4f73'] }, 'photo');
  return adapters;
}

export const PALETTE_SCENARIOS: Record<string, Scenario> = {
  'sample-palettes': storeSamplePalettes,
  'palette-read-failure': createFailedReadScenario('palettes'),
  'microphone-denied': async (adapters) => ({
    ...adapters,
    microphone: { ...adapters.microphone, requestPermission: async () => ({ granted: false, canAskAgain: false }) },
  }),
  // A beat every half second, for a machine without a microphone.
  'simulated-sound': async (adapters) => ({
    ...adapters,
    microphone: {
      ...adapters.microphone,
      requestPermission: async () => ({ granted: true, canAskAgain: true }),
      start: async () => undefined,
      readDecibels: () => -20 - (Date.now() % 500) / 20,
    },
  }),
};
