import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

import type { Place } from '@/models/case';

import { METERS_PER_MILE } from './geo';

/** Below this distance, tenths of a mile are shown. */
const WHOLE_MILES_THRESHOLD_MI = 9.95;

/** Joins with no-break spaces, so that a line never breaks inside a value. */
function joinValue(...parts: (string | number)[]): string {
  return parts.join('\u00A0');
}

export function formatDistance(distanceM: number): string {
  const distanceMi = distanceM / METERS_PER_MILE;
  if (distanceMi < 0.1) return joinValue('<', 0.1, 'mi');
  if (distanceMi < WHOLE_MILES_THRESHOLD_MI) return joinValue(distanceMi.toFixed(1), 'mi');
  return joinValue(Math.round(distanceMi).toLocaleString('en-US'), 'mi');
}

export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return minutes === 0 ? joinValue('<', 1, 'min') : joinValue(minutes, 'min');
  return minutes === 0 ? joinValue(hours, 'h') : joinValue(hours, 'h', minutes, 'min');
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(isoTime: string): string {
  return format(isoTime, 'MMM d, yyyy');
}

export function formatTimeAgo(isoTime: string): string {
  // The difference is negative when the phone's clock is behind the server's.
  const elapsedMin = differenceInMinutes(Date.now(), isoTime);
  if (elapsedMin < 1) return 'just now';
  if (elapsedMin < 60) return `${elapsedMin} min ago`;
  return formatDistanceToNowStrict(isoTime, { addSuffix: true });
}

export function formatPlace({ kind, name, state }: Place): string {
  return kind === 'state' ? name : `${name}, ${state}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** In decimal units, as the storage settings of iOS and Android show sizes. */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return joinValue(kilobytes, 'KB');
  const megabytes = kilobytes / 1000;
  const maximumFractionDigits = megabytes < 10 ? 1 : 0;
  return joinValue(megabytes.toLocaleString('en-US', { maximumFractionDigits }), 'MB');
}

export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}
