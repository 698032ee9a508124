import '@rnmapbox/maps/setup-jest';

import { createPathData, EMPTY_COLLECTION, MAP_SOURCE_IDS } from '@downwind/core/map';
import { act, fireEvent, renderAsync, renderHook, screen } from '@testing-library/react-native';
import { NativeModules, View } from 'react-native';

import { getCameraMove } from '../../src/components/map/camera';
import { createMarkers } from '../../src/components/map/markers';
import { createMapboxRenderer } from '../../src/platform/mapbox/createMapboxRenderer';
import { useGlidingPose } from '../../src/platform/mapbox/useGlidingPose';
import type { MapViewProps } from '../../src/services/MapRenderer';
import { createPath, ORIGIN } from './mapFixtures';

// These tests run the library's own JavaScript and assert on what reaches its native views.

const PADDING = { top: 100, right: 0, bottom: 240, left: 0 };
const CAMERA = getCameraMove(
  { mode: 'follow', point: ORIGIN, headingDeg: 80, speedMs: 0 },
  PADDING,
  { width: 390, height: 844 },
);
const EMPTY_SOURCES = Object.fromEntries(MAP_SOURCE_IDS.map((id) => [id, EMPTY_COLLECTION]));
const { setAccessToken, setTelemetryEnabled, EventTypes } = NativeModules.RNMBXModule;
// Both native modules export this constant; the library's mock omits it.
EventTypes.CameraChanged = 'camerachanged';

function getNativeViews(name: string) {
  return screen.UNSAFE_root.findAll((node) => node.type === name);
}

function getNativeProps(name: string, id?: string) {
  return getNativeViews(name).find((node) => !id || node.props.id === id)?.props;
}

/** The library creates its native map after the first layout. */
function completeLayout() {
  for (const view of screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout,
  )) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  }
}

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const { MapView } = createMapboxRenderer('pk.test');
  const props = {
    theme: 'day',
    sources: EMPTY_SOURCES,
    markers: [],
    camera: CAMERA,
    padding: PADDING,
    onUserPan: jest.fn(),
    onViewportChange: jest.fn(),
    ...overrides,
  };
  await renderAsync(
    <View>
      <MapView {...props} />
    </View>,
  );
  completeLayout();
  async function updateProps(changes: Partial<MapViewProps>) {
    await screen.rerenderAsync(
      <View>
        <MapView {...props} {...changes} />
      </View>,
    );
    completeLayout();
  }
  return { props, updateProps };
}

function emitCameraChange(isGestureActive: boolean) {
  const payload = JSON.stringify({
    properties: { center: [9, 50], zoom: 14, heading: 0, pitch: 0 },
    gestures: { isGestureActive },
  });
  act(() => getNativeProps('RNMBXMapView').onCameraChanged({ nativeEvent: { payload } }));
}

beforeEach(() => jest.clearAllMocks());

describe('start-up', () => {
  it('does not start the SDK before a map is shown', () => {
    createMapboxRenderer('pk.test');

    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('creates no map while the token is not set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => undefined));

    await renderMap();

    expect(getNativeViews('RNMBXMapView')).toEqual([]);
  });

  it('switches telemetry off', async () => {
    await renderMap();

    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });
});

describe('style', () => {
  it('needs no download to load', async () => {
    await renderMap();

    const style = JSON.parse(getNativeProps('RNMBXMapView').styleURL);
    expect([style.sprite, style.sources.base.url]).toEqual([undefined, undefined]);
  });

  it('changes with the theme', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ theme: 'night' });

    const [background] = JSON.parse(getNativeProps('RNMBXMapView').styleURL).layers;
    expect(background.paint['background-color']).toBe('#14171C');
  });

  it('puts the offline roads under the first layer of the tiles', async () => {
    await renderMap();

    const [, firstTileLayer] = JSON.parse(getNativeProps('RNMBXMapView').styleURL).layers;
    expect(getNativeProps('RNMBXLineLayer', 'regionLines-street').belowLayerID).toBe(
      firstTileLayer.id,
    );
  });

  it('puts the route on top', async () => {
    await renderMap();

    expect(getNativeProps('RNMBXLineLayer', 'routeNear-line')).toMatchObject({
      sourceID: 'routeNear',
      belowLayerID: undefined,
      reactStyle: { lineColor: { styletype: 'color' } },
    });
  });

  it('shows the logo and the attribution above the sheet', async () => {
    await renderMap();

    expect(getNativeProps('RNMBXMapView')).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true,
      logoPosition: { bottom: 248 },
      attributionPosition: { bottom: 248 },
    });
  });
});

describe('sources', () => {
  it('sends a changed shape', async () => {
    const { updateProps } = await renderMap();
    const trail = createPathData(createPath(3));

    await updateProps({ sources: { ...EMPTY_SOURCES, trail } });

    expect(JSON.parse(getNativeProps('RNMBXShapeSource', 'trail').shape)).toEqual(trail);
  });

  it('does not serialize an unchanged shape again', async () => {
    const toJSON = jest.fn(() => EMPTY_COLLECTION);
    const sources = { ...EMPTY_SOURCES, routeFar: { ...EMPTY_COLLECTION, toJSON } };
    const { updateProps } = await renderMap({ sources });

    await updateProps({ sources: { ...sources, trail: createPathData(createPath(3)) } });

    expect(toJSON).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  it('moves linearly while following', async () => {
    await renderMap();

    expect(getNativeProps('RNMBXCamera').stop).toMatchObject({
      heading: 80,
      pitch: 45,
      mode: 'Linear',
      duration: 1000,
    });
  });

  it('sends no move while following is suspended', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ camera: null });

    expect(getNativeProps('RNMBXCamera').stop).toBeNull();
  });

  it('starts a new theme at the last position', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ camera: null, theme: 'night' });

    expect(getNativeProps('RNMBXCamera').defaultStop).toMatchObject({ heading: 80 });
  });

  it('reports a gesture as a pan', async () => {
    const { props } = await renderMap();

    emitCameraChange(true);

    expect(props.onUserPan).toHaveBeenCalled();
  });

  it('does not report its own animation as a pan', async () => {
    const { props } = await renderMap();

    emitCameraChange(false);

    expect(props.onUserPan).not.toHaveBeenCalled();
  });

  it('reports the viewport', async () => {
    const { props } = await renderMap();

    emitCameraChange(false);

    expect(props.onViewportChange).toHaveBeenCalledWith({ center: ORIGIN, zoom: 14 });
  });
});

describe('markers', () => {
  const createVehicle = (lat: number, headingDeg = 0) =>
    createMarkers({ ownPosition: { lat, lon: 9, headingDeg }, ownMarker: 'vehicle' }, false)[0];

  function animateHalfway(from, to) {
    jest.useFakeTimers();
    const { result, rerender } = renderHook(useGlidingPose, { initialProps: from });
    rerender(to);
    act(() => jest.advanceTimersByTime(to.glideMs / 2));
    return result.current;
  }

  afterEach(() => jest.useRealTimers());

  it('stay visible where they overlap', async () => {
    const content = { ownPosition: ORIGIN, balloon: { ...ORIGIN, status: 'live' as const } };

    await renderMap({ markers: createMarkers(content, true) });

    expect(getNativeViews('RNMBXMarkerView').map((view) => view.props)).toMatchObject([
      { coordinate: [9, 50], allowOverlap: true },
      { coordinate: [9, 50], allowOverlap: true },
    ]);
  });

  it('glide between fixes', () => {
    expect(animateHalfway(createVehicle(50), createVehicle(51)).lat).toBeCloseTo(50.5, 1);
  });

  it('turn the short way through north', () => {
    expect(animateHalfway(createVehicle(50, 350), createVehicle(50, 10)).headingDeg).toBeCloseTo(
      360,
      -1,
    );
  });
});
