import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sortNewestFirst } from '@/utils/sort-newest-first';

import { useKitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';

/** Returns the kits whose build has finished, newest first. */
export function useStoredKits(): Kit[] {
  const records = useStore(useKitStore().state, (state) => state.records);
  return useMemo(() => sortNewestFirst(records.filter((kit) => kit.status !== 'building')), [records]);
}
