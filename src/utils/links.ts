import type { PlatformOSType } from 'react-native';

import type { Coordinates } from '@/models/geo';

export const APP_LINK_PREFIX = 'lorepike://';
const CASE_LINK_PREFIX = `${APP_LINK_PREFIX}cases/`;

export function getCaseLink(caseId: string): string {
  return CASE_LINK_PREFIX + caseId;
}

/** Returns the case id, or undefined for any other URL. */
export function parseCaseLink(url: string): string | undefined {
  if (!url.startsWith(CASE_LINK_PREFIX)) return undefined;
  return url.slice(CASE_LINK_PREFIX.length).split(/[/?#]/)[0];
}

/** Also escapes parentheses, which delimit the label in a `geo:` URI. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** A `geo:` URI on Android, which opens the default maps app; otherwise an Apple Maps link. */
export function getDirectionsUrl(
  { lat, lng }: Coordinates,
  label: string,
  platform: PlatformOSType,
): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'android'
    ? `geo:0,0?q=${destination}(${encodeLabel(label)})`
    : `https://maps.apple.com/?daddr=${destination}&dirflg=d&q=${encodeLabel(label)}`;
}
