import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useAccessOverlays } from '@/hooks/submissions/useAccessOverlays';
import type { Category } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import { getBoundingBox } from '@/utils/boundingBox';

/** The radius of the access circle, in degrees of latitude. */
const CAMERA_PADDING_DEG = 0.018;

interface PointsPreviewProps {
  category: Category;
  point: Coordinates;
  accessPoint: Coordinates | null;
}

export function PointsPreview({ category, point, accessPoint }: PointsPreviewProps): ReactElement {
  const { MapView } = useRuntime();
  const overlays = useAccessOverlays(category, point, accessPoint);
  const bbox = getBoundingBox([point], CAMERA_PADDING_DEG);

  return (
    <View style={styles.frame}>
      <MapView
        key={bbox.join()}
        accessibilityLabel="Map of the pin and the access point"
        isInteractive={false}
        initialCamera={{ bbox }}
        {...overlays}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, margin: spacing.xs, borderRadius: radii.thumbnail, overflow: 'hidden' },
});
