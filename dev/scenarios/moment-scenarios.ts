import { createMomentStore } from '@/features/moments/stores/moment-store';
import { createSequenceStore } from '@/features/sequencer/stores/sequence-store';
import { MAX_KEYFRAME_COUNT } from '@/features/sequencer/utils/sequence';

import { createSampleMoments, createSampleSequence } from './sample-moments';
import type { Scenario } from './scenario';
import { createFailedReadScenario } from './storage-faults';

/** Fills only empty collections, so that edits survive a reload. */
function createSampleScenario(momentCount: number, keyframeCount: number): Scenario {
  return async (adapters) => {
    const sampleSequences = keyframeCount > 0 ? [createSampleSequence(keyframeCount)] : [];
    await createMomentStore(adapters).update((stored) =>
      stored.length > 0 ? stored : createSampleMoments(momentCount),
    );
    await createSequenceStore(adapters).update((stored) => (stored.length > 0 ? stored : sampleSequences));
    return adapters;
  };
}

export const MOMENT_SCENARIOS: Record<string, Scenario> = {
  'sample-moments': createSampleScenario(7, 0),
  'sample-sequence': createSampleScenario(7, 3),
  '50-moments': createSampleScenario(50, 10),
  '500-moments': createSampleScenario(500, 200),
  'keyframe-limit': createSampleScenario(MAX_KEYFRAME_COUNT, MAX_KEYFRAME_COUNT),
  'moments-read-failure': createFailedReadScenario('moments'),
};
