import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { MapViewProps } from '@/models/map';

import { MapboxRenderer } from './MapboxRenderer';
import { MapContainer } from './MapContainer';
import type { MapRendererProps } from './types';

/** Mapbox's Android view throws when it is created without a token, so none is mounted. */
function MissingTokenRenderer({ onStatusChange }: MapRendererProps): null {
  useEffect(() => onStatusChange('missing_token'), [onStatusChange]);
  return null;
}

export function createMapboxView(accessToken: string | undefined): ComponentType<MapViewProps> {
  if (accessToken) {
    void setAccessToken(accessToken);
    setTelemetryEnabled(false);
  }
  const Renderer = accessToken ? MapboxRenderer : MissingTokenRenderer;

  return function MapboxView(props: MapViewProps): ReactElement {
    return <MapContainer {...props} Renderer={Renderer} />;
  };
}
