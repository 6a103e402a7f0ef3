import type { ReactElement } from 'react';

import { useAccessOverlays } from '@/hooks/submissions/useAccessOverlays';
import type { Category } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import { getBoundingBox } from '@/utils/boundingBox';

import { StillMap } from '../mapView/StillMap';

/** The radius of the access circle, in degrees of latitude. */
const CAMERA_PADDING_DEG = 0.018;

interface PointsPreviewProps {
  category: Category;
  point: Coordinates;
  accessPoint: Coordinates | null;
}

export function PointsPreview({ category, point, accessPoint }: PointsPreviewProps): ReactElement {
  const overlays = useAccessOverlays(category, point, accessPoint);
  const bbox = getBoundingBox([point], CAMERA_PADDING_DEG);

  return (
    <StillMap
      accessibilityLabel="Map of the pin and the access point"
      bbox={bbox}
      height={220}
      {...overlays}
    />
  );
}
