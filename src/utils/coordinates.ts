import type { Coordinates } from '@/models/geo';

import { formatDistance } from './format';
import { getDistanceM } from './geo';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = String.raw`([-−+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})['′’]\s*(?:(${NUMBER})["″”])?)?)?`;
const COORDINATE_PAIR = new RegExp(
  String.raw`^\(?\s*${ANGLE}\s*([NS]?)[,;\s]+${ANGLE}\s*([EW]?)\s*\)?$`,
  'i',
);

function toDegrees([sign, degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-−SW]/i.test(`${sign}${hemisphere}`) ? -magnitude : magnitude;
}

/** Reads a latitude and then a longitude, in the forms that maps apps copy. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATE_PAIR.exec(text.trim().replace(/\s+/g, ' '));
  if (!match) return undefined;
  const lat = toDegrees(match.slice(1, 6));
  const lng = toDegrees(match.slice(6));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? roundCoordinates({ lat, lng }) : undefined;
}

/** Six decimals are about 10 cm. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatAccessDistance(point: Coordinates, accessPoint: Coordinates): string {
  const distanceM = getDistanceM(point, accessPoint);
  return distanceM < 1 ? 'Same spot as the pin' : `${formatDistance(distanceM)} from the pin`;
}
