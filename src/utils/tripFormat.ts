import type { Trip, TripLeg } from '@/models/trip';

import { formatCount, formatDistance, formatDuration, joinDetails } from './format';
import { getListedStops } from './trip';

type Drive = Pick<TripLeg, 'distanceM' | 'timeS' | 'isEstimate'>;

export function formatDrive({ distanceM, timeS, isEstimate }: Drive): string {
  const drive = joinDetails(formatDistance(distanceM), formatDuration(timeS));
  // "< 0.1 mi" is approximate already.
  return isEstimate && !drive.startsWith('<') ? `about ${drive}` : drive;
}

export function formatStopCount(trip: Trip): string {
  const stopCount = getListedStops(trip).length;
  return stopCount === 0 ? 'No stops yet' : formatCount(stopCount, 'stop');
}

export function formatTripTotals(trip: Trip): string {
  const { routeDistanceM: distanceM, routeTimeS: timeS, isEstimate } = trip;
  if (distanceM === null || timeS === null) return formatStopCount(trip);
  return joinDetails(formatStopCount(trip), formatDrive({ distanceM, timeS, isEstimate }));
}
