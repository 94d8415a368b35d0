import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { Size } from './geometry';

/** "Today", "Yesterday", "6 Jan" or "6 Jan 2026". */
export function formatDay(isoDate: string): string {
  if (isToday(isoDate)) return 'Today';
  if (isYesterday(isoDate)) return 'Yesterday';
  return format(isoDate, isThisYear(isoDate) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today, 21:14". */
export function formatDayAndTime(isoDate: string): string {
  return `${formatDay(isoDate)}, ${format(isoDate, 'HH:mm')}`;
}

export function formatDimensions({ width, height }: Size): string {
  return `${width} × ${height}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "1 kit", "2 kits". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
