import { type ComponentType, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';
import type { MapStatus, MapViewProps } from '@/models/map';

import { Icon } from '../common/Icon';
import { dispatchMapPress } from './mapPress';
import type { MapRendererProps } from './types';
import { useMapCamera } from './useMapCamera';
import { useMapSources } from './useMapSources';

interface MapContainerProps extends MapViewProps {
  Renderer: ComponentType<MapRendererProps>;
}

/** Implements `MapViewProps` on any map library, which `Renderer` wraps. */
export function MapContainer({ Renderer, ...props }: MapContainerProps): ReactElement {
  const { accessibilityLabel, insets, isInteractive = true, onStatusChange } = props;
  const styles = useStyles(createStyles);
  const sources = useMapSources(props);
  const { commandedCamera, handleLayout, handleCameraChange } = useMapCamera(props);
  const statusRef = useRef<MapStatus>(null);

  function handleStatusChange(status: MapStatus): void {
    if (status === statusRef.current) return;
    statusRef.current = status;
    onStatusChange?.(status);
  }

  return (
    <View
      role="region"
      accessibilityLabel={accessibilityLabel}
      style={styles.container}
      onLayout={handleLayout}
      testID="map"
    >
      {/* Visible for as long as the renderer draws nothing over it. */}
      <View style={[styles.placeholder, insets]}>
        <Icon name="map-outline" size={40} color="mapBorder" />
      </View>
      {commandedCamera && (
        <Renderer
          camera={commandedCamera}
          sources={sources}
          bottomInset={insets?.bottom ?? 0}
          isInteractive={isInteractive}
          onCameraChange={handleCameraChange}
          onPress={(coordinates, features) => dispatchMapPress(coordinates, features, props)}
          onStatusChange={handleStatusChange}
        />
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: { ...StyleSheet.absoluteFill, backgroundColor: theme.colors.mapLand },
    placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  });
