import type { Coordinates } from '@/models/geo';
import { formatDistance } from '@/utils/format';
import { getDistanceM } from '@/utils/geo';

import { usePosition } from './usePosition';

/** The distance from the user to `destination`, or undefined without a position. */
export function useDistanceLabel(destination: Coordinates): string | undefined {
  const position = usePosition().data;
  return position && formatDistance(getDistanceM(position, destination));
}
