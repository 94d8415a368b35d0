import { useStore } from 'zustand';

import { getItemStatus, type FileStatus, type FileStatuses } from '@/services/file-status';

import { useKitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';

interface KitStatus {
  /** Undefined while a kit that was intact in an earlier launch awaits its first check in this one. */
  status: FileStatus | undefined;
  /** Empty before the first check. */
  fileStatuses: FileStatuses;
}

function getRecordedDamage(kit: Kit): FileStatus | undefined {
  if (!kit.readable) return 'unreadable';
  return kit.status === 'failed' ? 'changed' : undefined;
}

export function useKitStatus(kit: Kit): KitStatus {
  const fileStatuses = useStore(useKitStore().checkResults, (results) => results[kit.id]);
  if (!fileStatuses) return { status: getRecordedDamage(kit), fileStatuses: {} };
  return { status: getItemStatus(fileStatuses), fileStatuses };
}
