import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { PRESS_BOX_SIZE } from './mapPress';
import type { MapLayer, MapRendererProps, MapSource } from './types';

/** `hitbox` is in pixels on Android and in points on iOS. */
const HITBOX_SIZE =
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(PRESS_BOX_SIZE) : PRESS_BOX_SIZE;

interface MapboxSourceProps {
  source: MapSource;
  onPress: MapRendererProps['onPress'];
}

// Not a component: ShapeSource passes its id only to layers that are its direct children.
function renderLayer({ type, style, ...props }: MapLayer): ReactElement {
  switch (type) {
    case 'circle':
      return <CircleLayer key={props.id} {...props} style={style} />;
    case 'fill':
      return <FillLayer key={props.id} {...props} style={style} />;
    case 'line':
      return <LineLayer key={props.id} {...props} style={style} />;
    case 'symbol':
      return <SymbolLayer key={props.id} {...props} style={style} />;
  }
}

export function MapboxSource({ source, onPress }: MapboxSourceProps): ReactElement {
  const { id, features, layers, clustering, isPressable } = source;
  return (
    <ShapeSource
      id={id}
      shape={features}
      {...(clustering && {
        cluster: true,
        clusterRadius: clustering.radius,
        clusterProperties: clustering.properties,
        clusterMaxZoomLevel: clustering.maxZoom,
        maxZoomLevel: clustering.maxZoom + 1,
      })}
      {...(isPressable && {
        hitbox: { width: HITBOX_SIZE, height: HITBOX_SIZE },
        onPress: ({ coordinates, features: pressedFeatures }) =>
          onPress({ lat: coordinates.latitude, lng: coordinates.longitude }, pressedFeatures),
      })}
    >
      {layers.map(renderLayer)}
    </ShapeSource>
  );
}
