import { BackgroundLayer, FillLayer, Images, LineLayer, MapView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_STYLE_URLS } from '@/constants/map';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

import { MapboxCamera } from './MapboxCamera';
import { MapboxSource } from './MapboxSource';
import { toCoordinates } from './mapFeatures';
import { MAP_IMAGES } from './mapImages';
import type { MapRendererProps } from './types';
import { useMapboxEvents } from './useMapboxEvents';
import { useMercatorProjection } from './useMercatorProjection';

const LOGO_WIDTH = 88;

/** Mapbox measures ornament margins from the safe area on iOS, and from the edge on Android. */
function useOrnamentBottom(bottomInset: number): number {
  const safeArea = useSafeAreaInsets();
  const nativeInset = Platform.OS === 'ios' ? safeArea.bottom : 0;
  return Math.max(bottomInset - nativeInset, 0) + spacing.sm;
}

export function MapboxRenderer(props: MapRendererProps): ReactElement {
  const { camera, sources, bottomInset, isInteractive, onPress } = props;
  const { colors, isDark } = useTheme();
  const styleUrl = isDark ? MAP_STYLE_URLS.dark : MAP_STYLE_URLS.light;
  const { projection, handleStyleLoad } = useMercatorProjection(styleUrl);
  const events = useMapboxEvents(props, handleStyleLoad);
  const ornamentBottom = useOrnamentBottom(bottomInset);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      // utils/mapCamera assumes these three.
      projection={projection}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.md }}
      attributionPosition={{ bottom: ornamentBottom, left: spacing.md + LOGO_WIDTH }}
      onPress={({ geometry }) => onPress(toCoordinates(geometry.coordinates), [])}
      {...events}
    >
      <MapboxCamera camera={camera} />
      <Images images={MAP_IMAGES} />
      <BackgroundLayer id="land" existing style={{ backgroundColor: colors.mapLand }} />
      <FillLayer id="water" existing style={{ fillColor: colors.mapWater }} />
      <LineLayer id="waterway" existing style={{ lineColor: colors.mapWater }} />
      <LineLayer id="admin-1-boundary" existing style={{ lineColor: colors.mapBorder }} />
      {sources.map((source) => (
        <MapboxSource key={source.id} source={source} onPress={onPress} />
      ))}
    </MapView>
  );
}
