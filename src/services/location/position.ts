import type { LocationProvider } from '@/models/dependencies';
import type { Position } from '@/models/geo';
import { applyTimeout } from '@/utils/timeout';

const LOCATION_TIMEOUT_MS = 15_000;
const FOUND_MAX_POSITION_AGE_MS = 60_000;
const FOUND_MAX_ACCURACY_M = 500;

export class LocationError extends Error {
  override name = 'LocationError';
}

/** Rejects with `LocationError` on failure and after `LOCATION_TIMEOUT_MS`. */
export async function getCurrentPosition(location: LocationProvider): Promise<Position> {
  try {
    return await applyTimeout(location.getCurrentPosition(), LOCATION_TIMEOUT_MS);
  } catch (cause) {
    throw new LocationError('getCurrentPosition returned no position', { cause });
  }
}

function isPrecisePosition({ accuracyM, timestampMs }: Position): boolean {
  return accuracyM <= FOUND_MAX_ACCURACY_M && Date.now() - timestampMs <= FOUND_MAX_POSITION_AGE_MS;
}

/** A position that is recent and accurate enough for Mark Found. */
export async function getPrecisePosition(location: LocationProvider): Promise<Position> {
  const position = await getCurrentPosition(location);
  if (!isPrecisePosition(position)) {
    throw new LocationError(
      `Position is too old or inaccurate: accuracyM ${position.accuracyM}, timestampMs ${position.timestampMs}`,
    );
  }
  return position;
}
