import type { FileStatus } from '@/services/file-status';
import { formatDay } from '@/utils/format';

import type { Kit } from './kit';
import { FORMAT_LABELS } from './kit-formats';

export type FormatStatus = 'waiting' | 'rendering' | 'checking' | 'verified' | 'changed' | 'unreadable';

/** "Today · Phone, Square, Desktop". */
export function formatKitDetails({ createdAt, outputs }: Kit): string {
  const formats = outputs.map((output) => FORMAT_LABELS[output.format]).join(', ');
  return formats ? `${formatDay(createdAt)} · ${formats}` : formatDay(createdAt);
}

export function getDisplayedStatus(status: FileStatus | undefined): FormatStatus {
  return status === 'intact' ? 'verified' : (status ?? 'checking');
}
