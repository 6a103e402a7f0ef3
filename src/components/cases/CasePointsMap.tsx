import { useMemo, type ReactElement } from 'react';

import type { CaseSummary } from '@/models/case';
import type { MapWaypoint } from '@/models/map';
import { getBoundingBox } from '@/utils/boundingBox';
import { getAccessPoint, getDistanceM } from '@/utils/geo';

import { StillMap } from '../mapView/StillMap';

/** About 150 m, so that two equal points still show their street. */
const CAMERA_PADDING_DEG = 0.0015;

/** A still map of the case point and, where it differs, the access point. */
export function CasePointsMap({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const waypoints = useMemo(() => getWaypoints(caseSummary), [caseSummary]);
  const bbox = getBoundingBox(waypoints, CAMERA_PADDING_DEG);
  return (
    <StillMap
      accessibilityLabel="Map of the case and its access point"
      bbox={bbox}
      height={170}
      waypoints={waypoints}
    />
  );
}

function getWaypoints(caseSummary: CaseSummary): MapWaypoint[] {
  const { lat, lng, category } = caseSummary;
  const casePoint: MapWaypoint = { kind: 'case', category, lat, lng };
  const accessPoint: MapWaypoint = { kind: 'access', ...getAccessPoint(caseSummary) };
  return getDistanceM(casePoint, accessPoint) === 0 ? [casePoint] : [accessPoint, casePoint];
}
