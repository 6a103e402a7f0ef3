import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { categoryFills } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';
import type { Trip } from '@/models/trip';
import { createSketchProjection, sampleEvenly } from '@/utils/routeSketch';
import { getRouteLegs, getTripBoundingBox, getTripWaypoints } from '@/utils/trip';

import { toCoordinates } from '../mapView/mapFeatures';

const FRAME = { width: 220, height: 124, margin: 16 };
const MAX_POINTS_PER_LEG = 30;
/** With more stops than this, full-size dots would hide the route. */
const MAX_LARGE_DOT_COUNT = 8;

/** The shape of a trip's route. It fills its parent, and needs no map tiles. */
export const RouteSketch = memo(function RouteSketch({
  trip,
}: {
  trip: Trip;
}): ReactElement | null {
  const { colors } = useTheme();
  const bbox = getTripBoundingBox(trip);
  if (!bbox) return null;

  const projectPoint = createSketchProjection(bbox, FRAME);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
      {getRouteLegs(trip).map(({ coordinates, isEstimate }, index) => {
        const points = sampleEvenly(coordinates, MAX_POINTS_PER_LEG)
          .map(toCoordinates)
          .map(projectPoint)
          .join(' ');
        return (
          <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Polyline points={points} stroke={colors.routeCasing} strokeWidth={6} />
            <Polyline
              points={points}
              stroke={colors.routeLine}
              strokeWidth={3}
              strokeDasharray={isEstimate ? '3 6' : undefined}
            />
          </G>
        );
      })}
      {getTripWaypoints(trip).map((waypoint, index) => {
        const [x, y] = projectPoint(waypoint);
        const isStop = waypoint.kind === 'stop';
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isStop && trip.stops.length <= MAX_LARGE_DOT_COUNT ? 6.5 : 4}
            fill={isStop ? categoryFills[waypoint.category] : colors.primary}
            stroke={colors.onFill}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
});
