import type { SequenceStore } from '@/features/sequencer/stores/sequence-store';
import { logHandledError } from '@/utils/errors';

import type { MomentStore } from '../stores/moment-store';
import type { Moment } from '../utils/moment';

/**
 * Deleting the Moment's record is the commit point. `resolveSequence` skips keyframes without a Moment, so a failure
 * or a kill before the second write has the same visible result as success.
 */
export async function deleteMomentAndKeyframes(
  momentStore: MomentStore,
  sequenceStore: SequenceStore,
  moment: Moment,
): Promise<void> {
  await momentStore.deleteMoment(moment);
  await sequenceStore.removeMomentKeyframes(moment.id).catch(logHandledError);
}
