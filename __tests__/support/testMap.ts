import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { Feature, FeatureCollection, LineString, Point } from 'geojson';
import type { ReactTestInstance } from 'react-test-renderer';

import { MapboxCamera } from '@/components/mapView/MapboxCamera';
import { MapContainer } from '@/components/mapView/MapContainer';
import { type MarkerFeature, toCoordinates, toLngLat } from '@/components/mapView/mapFeatures';
import type { Coordinates } from '@/models/geo';
import type { CameraTarget, MapCamera } from '@/models/map';
import { getViewport, resolveCamera } from '@/utils/mapCamera';

const MAP_SIZE = { width: 390, height: 844 };

function callHandler(element: ReactTestInstance, propName: string, event?: unknown) {
  act(() => element.props[propName](event));
}

function emitLayout(element: ReactTestInstance) {
  const view = element.find(({ props }) => props.onLayout);
  callHandler(view, 'onLayout', { nativeEvent: { layout: { x: 0, y: 0, ...MAP_SIZE } } });
}

function flattenPoint<Properties>({ geometry, properties }: Feature<Point, Properties>) {
  return { ...toCoordinates(geometry.coordinates), ...properties };
}

/** Builds the one feature that Mapbox's clustering makes of `markers`. */
function mergeMarkers(markers: MarkerFeature[]) {
  const getValues = (name: 'west' | 'south' | 'east' | 'north') =>
    markers.map(({ properties }) => properties[name]);
  const properties = {
    west: Math.min(...getValues('west')),
    south: Math.min(...getValues('south')),
    east: Math.max(...getValues('east')),
    north: Math.max(...getValues('north')),
  };
  return { ...markers[0], properties };
}

/** Reads what the real Mapbox components were given, and sends the events that Mapbox would. */
class TestMap {
  constructor(private readonly container: ReactTestInstance) {}

  getPins() {
    return this.getMarkers()
      .map(flattenPoint)
      .filter(({ caseId }) => caseId);
  }

  /** In alphabetical order. */
  getPinTitles() {
    return this.getPins()
      .map(({ title }) => title)
      .sort();
  }

  /** The server's clusters. Mapbox's own merging is native, and does not run under Jest. */
  getClusters() {
    return this.getMarkers()
      .map(flattenPoint)
      .filter(({ caseId }) => !caseId);
  }

  getSelectedPin() {
    return this.getFeatures<MarkerFeature>('selection').map(flattenPoint)[0];
  }

  getWaypoints() {
    return this.getFeatures<Feature<Point>>('waypoints').map(flattenPoint);
  }

  getUserPosition() {
    return this.getFeatures<Feature<Point>>('user').map(flattenPoint)[0];
  }

  getRouteLegs() {
    return this.getFeatures<Feature<LineString>>('route').map(({ geometry, properties }) => ({
      coordinates: geometry.coordinates,
      ...properties,
    }));
  }

  getFeatures<Item extends Feature>(sourceId: string) {
    return (this.getSource(sourceId).props.shape as FeatureCollection).features as Item[];
  }

  /** The app's last camera command: the point between the insets, to 6 decimals, and the zoom. */
  getCamera() {
    const { center, zoom } = getViewport(this.getCommandedCamera(), this.getFrame());
    return { lat: Number(center.lat.toFixed(6)), lng: Number(center.lng.toFixed(6)), zoom };
  }

  /** Moves the map as a gesture does. */
  panTo(target: CameraTarget) {
    const { center, zoom } = resolveCamera(target, this.getFrame(), this.getCommandedCamera().zoom);
    this.emitMapEvent('onCameraChanged', { properties: { center: toLngLat(center), zoom } });
  }

  pressPin(title: string) {
    this.pressMarker(this.getPinMarker(title));
  }

  /** Presses the cluster that the pins with `titles` merge into or, by default, that all do. */
  pressCluster(titles?: string[]) {
    const markers = titles?.map((title) => this.getPinMarker(title)) ?? this.getMarkers();
    this.pressMarker(mergeMarkers(markers) as MarkerFeature);
  }

  pressBackground(coordinates: Coordinates = this.getCamera()) {
    this.emitMapEvent('onPress', { geometry: { coordinates: toLngLat(coordinates) } });
  }

  failTiles() {
    this.emitMapEvent('onMapLoadingError');
    this.emitMapEvent('onMapIdle');
  }

  finishLoading() {
    this.emitMapEvent('onDidFinishLoadingStyle');
    this.emitMapEvent('onMapIdle');
  }

  emitMapEvent(propName: string, event?: unknown) {
    callHandler(this.container.findByType(MapView), propName, event);
  }

  private getCommandedCamera(): MapCamera {
    return this.container.findByType(MapboxCamera).props.camera;
  }

  private getFrame() {
    return { ...MAP_SIZE, insets: this.container.props.insets ?? { top: 0, bottom: 0 } };
  }

  private getSource(id: string) {
    return this.container.find(({ type, props }) => type === ShapeSource && props.id === id);
  }

  private getMarkers() {
    return this.getFeatures<MarkerFeature>('markers');
  }

  private getPinMarker(title: string) {
    const marker = this.getMarkers().find(({ properties }) => properties.title === title);
    if (!marker)
      throw new Error(`No pin has title "${title}". Pins: ${this.getPinTitles().join(', ')}`);
    return marker;
  }

  private pressMarker(marker: MarkerFeature) {
    const [longitude, latitude] = marker.geometry.coordinates;
    callHandler(this.getSource('markers'), 'onPress', {
      features: [marker],
      coordinates: { latitude, longitude },
    });
  }
}

/**
 * Waits for the map of the current screen and lays it out. The test renderer has no layout, so a
 * map reports no viewport before this call.
 */
export async function findMap({ isLoaded = true } = {}) {
  const view = await waitFor(() => screen.getAllByTestId('map').at(-1));
  const container = screen.UNSAFE_root.find(
    (element) =>
      element.type === MapContainer && element.findAll((child) => child === view).length > 0,
  );
  const map = new TestMap(container);
  if (container.findAllByType(MapView).length > 0) return map;

  emitLayout(container);
  // There is no Mapbox view without a token.
  for (const mapboxView of container.findAllByType(MapView)) {
    emitLayout(mapboxView);
    if (isLoaded) map.finishLoading();
  }
  return map;
}
