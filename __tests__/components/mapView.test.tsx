import Ionicons from '@expo/vector-icons/Ionicons';
import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createMapboxView } from '@/components/mapView/createMapboxView';
import { darkTheme, lightTheme, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/common/useTheme';
import type { CameraTarget, MapPin, MapViewHandle, MapViewProps } from '@/models/map';

import { findMap } from '../support/testMap';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const POINT_PLEASANT = { lat: 38.8445, lng: -82.1371 };
const ROSWELL = { lat: 33.3943, lng: -104.523 };
const PIN: MapPin = {
  id: 'case-1',
  title: 'Mothman Statue',
  category: 'cryptid',
  isFound: true,
  ...POINT_PLEASANT,
};

const { updateCameraStop } = NativeModules.RNMBXCameraModule;

function renderMap(props: Partial<MapViewProps> = {}, accessToken = 'pk.test') {
  const MapboxView = createMapboxView(accessToken);
  const ref = createRef<MapViewHandle>();
  const handlers = {
    onViewportChange: jest.fn(),
    onStatusChange: jest.fn(),
    onPinPress: jest.fn(),
    onClusterPress: jest.fn(),
    onBackgroundPress: jest.fn(),
  };
  const baseProps = {
    ref,
    accessibilityLabel: 'Map',
    initialCamera: { center: POINT_PLEASANT, zoom: 8 },
    ...handlers,
  };
  const createElement = (currentProps: Partial<MapViewProps>, theme = lightTheme) => (
    <ThemeContext value={theme}>
      <MapboxView {...baseProps} {...currentProps} />
    </ThemeContext>
  );
  render(createElement(props));
  return {
    ...handlers,
    moveCamera: (target: CameraTarget) => act(() => ref.current?.moveCamera(target)),
    setProps: (nextProps: Partial<MapViewProps>) => screen.rerender(createElement(nextProps)),
    setTheme: (theme: Theme) => screen.rerender(createElement(props, theme)),
  };
}

function matchViewportAt({ lat, lng }: typeof ROSWELL) {
  return expect.objectContaining({ center: { lat: expect.closeTo(lat, 6), lng } });
}

beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

describe('mounting', () => {
  it('turns telemetry off', () => {
    renderMap();

    expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('does not mount Mapbox while its height is zero', () => {
    renderMap();

    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 0 } },
    });

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('keeps the logo and attribution above the bottom inset, less the safe area on iOS', async () => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
    const expectedBottom = Platform.select({ ios: 174, android: 208 });
    renderMap({ insets: { top: 47, bottom: 200 } });

    await findMap();

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      logoPosition: { bottom: expectedBottom },
      attributionPosition: { bottom: expectedBottom },
    });
  });
});

describe('projection', () => {
  const LOADING_PROJECTION = Platform.select({ ios: undefined, android: 'mercator' });
  const getProjection = () => screen.UNSAFE_getByType(MapView).props.projection;

  it('is unset on iOS until the style has loaded', async () => {
    renderMap();

    await findMap({ isLoaded: false });

    expect(getProjection()).toBe(LOADING_PROJECTION);
  });

  it('is mercator once the style has loaded', async () => {
    renderMap();

    await findMap();

    expect(getProjection()).toBe('mercator');
  });

  it('is unset again on iOS while the dark style loads', async () => {
    const { setTheme } = renderMap();
    await findMap();

    setTheme(darkTheme);

    expect(getProjection()).toBe(LOADING_PROJECTION);
  });
});

describe('camera', () => {
  it('starts at initialCamera', async () => {
    renderMap();

    await findMap();

    expect(screen.getByTestId('Camera').props.defaultStop).toEqual({
      centerCoordinate: expect.stringContaining('[-82.1371,38.844'),
      zoom: 8,
    });
  });

  it('starts at a target that was commanded before layout', async () => {
    const { moveCamera } = renderMap();

    moveCamera({ center: ROSWELL, zoom: 11 });

    expect((await findMap()).getCamera()).toEqual({ ...ROSWELL, zoom: 11 });
  });

  it.each([
    { isMotionReduced: false, mode: 'Ease', duration: 500 },
    { isMotionReduced: true, mode: 'None', duration: 0 },
  ])(
    'moves in $duration ms when Reduce Motion is $isMotionReduced',
    async ({ isMotionReduced, ...expectedStop }) => {
      jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
      const { moveCamera } = renderMap();
      await findMap();

      moveCamera({ center: ROSWELL });

      expect(updateCameraStop).toHaveBeenCalledWith(
        expect.anything(),
        expect.objectContaining(expectedStop),
      );
    },
  );

  it('keeps the zoom of the last gesture when the target has none', async () => {
    const { moveCamera } = renderMap();
    const map = await findMap();
    map.panTo({ center: POINT_PLEASANT, zoom: 12 });

    moveCamera({ center: ROSWELL });

    expect(map.getCamera()).toEqual({ ...ROSWELL, zoom: 12 });
  });

  it('moves to the same target again after a pan', async () => {
    const { moveCamera } = renderMap();
    const map = await findMap();
    moveCamera({ center: ROSWELL });
    map.panTo({ center: POINT_PLEASANT });

    moveCamera({ center: ROSWELL });

    expect(updateCameraStop).toHaveBeenCalledTimes(2);
  });

  it('stays still when pins, insets or initialCamera change', async () => {
    const { setProps } = renderMap();
    await findMap();

    setProps({ pins: [PIN], insets: { top: 0, bottom: 300 }, initialCamera: { center: ROSWELL } });

    expect(updateCameraStop).not.toHaveBeenCalled();
  });

  it('reports the viewport after a pan', async () => {
    const { onViewportChange } = renderMap();

    (await findMap()).panTo({ center: ROSWELL });

    expect(onViewportChange).toHaveBeenLastCalledWith(matchViewportAt(ROSWELL));
  });
});

describe('status', () => {
  it('reports missing_token and mounts no Mapbox view without a token', async () => {
    const { onStatusChange } = renderMap({}, '');

    await findMap();

    expect(onStatusChange.mock.calls).toEqual([['missing_token']]);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('reports the viewport of a camera target without a token', async () => {
    const { moveCamera, onViewportChange } = renderMap({}, '');
    await findMap();

    moveCamera({ center: ROSWELL });

    expect(onViewportChange).toHaveBeenLastCalledWith(matchViewportAt(ROSWELL));
  });

  it('reports tiles_failed when the style fails to load', async () => {
    const { onStatusChange } = renderMap();

    (await findMap({ isLoaded: false })).failTiles();

    expect(onStatusChange.mock.calls).toEqual([['tiles_failed']]);
  });

  it('ignores camera events until the style has loaded', async () => {
    const { onViewportChange } = renderMap();

    (await findMap({ isLoaded: false })).panTo({ center: { lat: 0, lng: 0 } });

    expect(onViewportChange).toHaveBeenLastCalledWith(matchViewportAt(POINT_PLEASANT));
  });

  it('reports ready again once another view loads with no failure', async () => {
    const { onStatusChange } = renderMap();
    const map = await findMap();
    map.failTiles();

    map.panTo({ center: ROSWELL });
    map.emitMapEvent('onMapIdle');

    expect(onStatusChange.mock.calls).toEqual([['ready'], ['tiles_failed'], ['ready']]);
  });
});

describe('features', () => {
  it('draws a pin with its title, category and Found tick', async () => {
    renderMap({ pins: [PIN] });

    expect((await findMap()).getPins()).toMatchObject([
      { title: 'Mothman Statue', category: 'cryptid', isFound: true, ...POINT_PLEASANT },
    ]);
  });

  it('omits a route leg that has fewer than two positions', async () => {
    const leg = {
      coordinates: [
        [-82, 38],
        [-81, 39],
      ],
      isEstimate: true,
    };
    renderMap({ routeLegs: [{ coordinates: [[-82, 38]], isEstimate: false }, leg] });

    expect((await findMap()).getRouteLegs()).toEqual([leg]);
  });
});

describe('presses', () => {
  it('sets the hitbox in points on iOS and in pixels on Android', async () => {
    const expectedSize = Platform.select({ ios: 14, android: 28 });
    renderMap();

    await findMap();

    const source = screen
      .UNSAFE_getAllByType(ShapeSource)
      .find(({ props }) => props.id === 'markers');
    expect(source?.props.hitbox).toEqual({ width: expectedSize, height: expectedSize });
  });

  it('reports the case id of a pin', async () => {
    const { onPinPress } = renderMap({ pins: [PIN] });

    (await findMap()).pressPin('Mothman Statue');

    expect(onPinPress).toHaveBeenCalledWith('case-1');
  });

  it('reports the bounds of a cluster', async () => {
    const { onClusterPress } = renderMap({
      clusters: [{ ...ROSWELL, caseCount: 12, category: 'uap', bbox: [-105, 33, -104, 34] }],
    });

    (await findMap()).pressCluster();

    expect(onClusterPress).toHaveBeenCalledWith([-105, 33, -104, 34]);
  });

  it('wraps the longitude of a background press past the antimeridian', async () => {
    const { onBackgroundPress } = renderMap();

    (await findMap()).pressBackground({ lat: 52, lng: -187 });

    expect(onBackgroundPress).toHaveBeenCalledWith({ lat: 52, lng: 173 });
  });
});
