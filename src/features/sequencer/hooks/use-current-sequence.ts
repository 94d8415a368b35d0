import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useMomentStore } from '@/features/moments/stores/moment-store';

import { useSequenceStore } from '../stores/sequence-store';
import { indexMoments, resolveSequence, type ResolvedSequence } from '../utils/resolve-sequence';
import { findCurrentSequence } from '../utils/sequence';

export function useCurrentSequence(): ResolvedSequence | undefined {
  const sequence = useStore(useSequenceStore().state, ({ records }) => findCurrentSequence(records));
  const moments = useStore(useMomentStore().state, ({ records }) => records);
  return useMemo(() => sequence && resolveSequence(sequence, indexMoments(moments)), [sequence, moments]);
}
