import type { PlatformOSType } from 'react-native';

import type { Coordinates } from '@/models/geo';

export const APP_LINK_PREFIX = 'lorepike://';

export function getCaseLink(caseId: string): string {
  return `${APP_LINK_PREFIX}cases/${caseId}`;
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
