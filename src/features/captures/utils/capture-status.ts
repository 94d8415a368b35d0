import { getItemStatus, type FileStatus, type FileStatuses } from '@/services/file-status';

import type { Capture } from './capture';

/** Returns undefined while a capture that was readable in an earlier launch awaits its first check in this one. */
export function getCaptureStatus(capture: Capture, checkResults: Record<string, FileStatuses>): FileStatus | undefined {
  const fileStatuses = checkResults[capture.id];
  if (fileStatuses) return getItemStatus(fileStatuses);
  return capture.readable ? undefined : 'unreadable';
}
