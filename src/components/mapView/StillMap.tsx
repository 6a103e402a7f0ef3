import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import type { BoundingBox } from '@/models/geo';
import type { MapStatus, MapViewProps } from '@/models/map';

import { MapFailureBadge } from './MapFailureBadge';

interface StillMapProps extends Pick<MapViewProps, 'accessibilityLabel' | 'waypoints' | 'circle'> {
  bbox: BoundingBox;
  height: number;
}

/** A map of `bbox` that takes no gestures, for the top of a card. */
export function StillMap({ bbox, height, ...mapProps }: StillMapProps): ReactElement {
  const { MapView } = useRuntime();
  const [status, setStatus] = useState<MapStatus>('ready');

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        key={bbox.join()}
        isInteractive={false}
        initialCamera={{ bbox }}
        onStatusChange={setStatus}
        {...mapProps}
      />
      {status !== 'ready' && <MapFailureBadge top={spacing.md} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { margin: spacing.xs, borderRadius: radii.thumbnail, overflow: 'hidden' },
});
