import { RegionPackageError, toPosition } from '@downwind/routing';
import { act, render, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { FlightMap, type FlightMapProps } from '../../src/components/map/FlightMap';
import { useCameraFollow } from '../../src/components/map/useCameraFollow';
import { CHUNK_SIZE } from '../../src/components/map/useOverlaySources';
import { REGION_READ_DELAY_MS } from '../../src/components/map/useRegionSources';
import { createFeatures } from '../../src/features/createFeatures';
import { AppContext } from '../../src/hooks/AppContext';
import { createFakeServices } from '../fakes/createFakeServices';
import { createPath, createRoute, ORIGIN } from './mapFixtures';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const BALLOON = { lat: 50.002, lon: 9.003, status: 'live' } as const;
const onUserPan = jest.fn();

async function renderMap(props: Partial<FlightMapProps> = {}) {
  const services = createFakeServices();
  const features = createFeatures(services);
  await features.restoration;
  const context = { services, features };
  const createElement = (overrides: Partial<FlightMapProps>) => (
    <AppContext value={context}>
      <I18nextProvider i18n={features.i18n}>
        <FlightMap
          accessibilityLabel="Map"
          camera={null}
          onUserPan={onUserPan}
          {...props}
          {...overrides}
        />
      </I18nextProvider>
    </AppContext>
  );
  const { rerender } = render(createElement({}));
  const updateProps = (overrides: Partial<FlightMapProps>) => rerender(createElement(overrides));
  return { ...context, map: services.mapRenderer, updateProps };
}

describe('rendering', () => {
  it('does not render again for props of equal value', async () => {
    const { map, updateProps } = await renderMap({ balloon: BALLOON, padding: { bottom: 200 } });
    const { renderCount } = map;

    updateProps({ balloon: { ...BALLOON }, padding: { bottom: 200 } });

    expect(map.renderCount).toBe(renderCount);
  });

  it('does not render in the background', async () => {
    const { map, services, updateProps } = await renderMap();
    const { renderCount } = map;

    act(() => services.device.setInForeground(false));
    updateProps({ balloon: BALLOON });

    expect(map.renderCount).toBe(renderCount);
  });

  it('shows the latest props on returning to the foreground', async () => {
    const { map, services, updateProps } = await renderMap();
    act(() => services.device.setInForeground(false));
    updateProps({ balloon: BALLOON });

    act(() => services.device.setInForeground(true));

    expect(map.getMarker('balloon')).toBeDefined();
  });

  it('does not move the camera again when only a marker changes', async () => {
    const { map, updateProps } = await renderMap({ camera: { mode: 'center', point: ORIGIN } });
    const { camera } = map.props;

    updateProps({ balloon: BALLOON });

    expect(map.props.camera).toBe(camera);
  });

  it('frames the route together with the points', async () => {
    const camera = { mode: 'fit', points: [ORIGIN] } as const;
    const { map } = await renderMap({ camera, route: createRoute(1001) });

    expect(map.props.camera?.center.lon).toBeCloseTo(9.05);
  });

  it('leaves the driven part of the route out of the frame', async () => {
    const point = { lat: ORIGIN.lat, lon: 9.05 };
    const { map } = await renderMap({
      camera: { mode: 'fit', points: [point] },
      route: createRoute(1001),
      routeProgress: { segmentIndex: 500, point },
    });

    expect(map.props.camera?.center.lon).toBeCloseTo(9.075, 3);
  });

  it('neither glides nor pulses with reduced motion', async () => {
    const { map } = await renderMap({ balloon: BALLOON });

    expect(map.getMarker('balloon')).toMatchObject({ glideMs: 0, pulseColor: undefined });
  });

  it('labels the drift marks as estimates', async () => {
    const drift = { in5Minutes: { lat: 50.01, lon: 9 }, in10Minutes: { lat: 50.02, lon: 9 } };
    const { map } = await renderMap({ balloon: BALLOON, drift });

    const labels = map.props.sources.driftLabels.features.map(
      ({ properties }) => properties?.label,
    );
    expect(labels.filter(Boolean)).toEqual(['est. 5\u00A0min', 'est. 10\u00A0min']);
  });

  it.each(['live', 'stale', 'landed'] as const)('draws a %s balloon', async (status) => {
    const { map } = await renderMap({ balloon: { ...BALLOON, status } });

    expect(map.getMarker('balloon')?.imageId).toBe(`balloon-${status}`);
  });
});

describe('flight path', () => {
  it.each([2, CHUNK_SIZE + 1, CHUNK_SIZE + 2, 14_400])('draws all %i points', async (count) => {
    const flightPath = createPath(count);
    const { map } = await renderMap({ flightPath });

    expect(map.getFlightPathLine()).toEqual(flightPath.map(toPosition));
  });

  it('keeps the history source when a fix is appended', async () => {
    const flightPath = createPath(14_400);
    const { map, updateProps } = await renderMap({ flightPath: flightPath.slice(0, -1) });
    const { flightPathHistory } = map.props.sources;

    updateProps({ flightPath });

    expect(map.props.sources.flightPathHistory).toBe(flightPathHistory);
  });

  it('replaces the history when another path of the same length arrives', async () => {
    const { map, updateProps } = await renderMap({ flightPath: createPath(600) });
    const flightPath = createPath(600).reverse();

    updateProps({ flightPath });

    expect(map.getFlightPathLine()).toEqual(flightPath.map(toPosition));
  });
});

describe('route', () => {
  const route = createRoute(10_000);
  const getProgress = (segmentIndex: number) => ({
    segmentIndex,
    point: { lat: 50, lon: 9 + (segmentIndex + 0.5) * 1e-4 },
  });

  it.each([0, CHUNK_SIZE - 1, CHUNK_SIZE, 9_998])(
    'starts at the vehicle on segment %i',
    async (index) => {
      const routeProgress = getProgress(index);
      const { map } = await renderMap({ route, routeProgress });

      expect(map.getRouteLine()).toEqual([
        toPosition(routeProgress.point),
        ...route.geometry.slice(index + 1),
      ]);
    },
  );

  it('keeps the far source while the vehicle advances', async () => {
    const { map, updateProps } = await renderMap({ route, routeProgress: getProgress(3) });
    const { routeFar } = map.props.sources;

    updateProps({ routeProgress: getProgress(4) });

    expect(map.props.sources.routeFar).toBe(routeFar);
  });

  it('connects its end to the balloon', async () => {
    const { map } = await renderMap({ route, balloon: BALLOON });

    expect(map.getLine('offNetwork')).toEqual([toPosition(BALLOON), route.geometry.at(-1)]);
  });

  it('connects the own position to the balloon on foot', async () => {
    const { map } = await renderMap({
      route,
      balloon: BALLOON,
      ownPosition: ORIGIN,
      isOnFoot: true,
    });

    expect(map.getLine('offNetwork')).toEqual([toPosition(BALLOON), toPosition(ORIGIN)]);
  });
});

describe('offline map', () => {
  const track = {
    lineClass: 'firmTrack',
    geometry: [
      [9, 50],
      [9.01, 50],
    ],
  };

  async function renderWithPackage(findLines = jest.fn().mockReturnValue([track])) {
    const result = await renderMap();
    jest.useFakeTimers();
    const packages = [{ findLines, findPlaces: () => [] }];
    act(() => result.features.regions.store.setState({ packages }));
    function showViewport(zoom: number, center = ORIGIN) {
      act(() => result.map.props.onViewportChange({ center, zoom }));
      act(() => jest.advanceTimersByTime(REGION_READ_DELAY_MS));
    }
    return { ...result, findLines, showViewport };
  }

  afterEach(() => jest.useRealTimers());

  it('draws the lines of an installed package', async () => {
    const { map, showViewport } = await renderWithPackage();

    showViewport(15);

    expect(map.props.sources.regionLines.features).toMatchObject([
      { geometry: { coordinates: [track.geometry] } },
    ]);
  });

  it('reads the package once while the camera moves a few meters', async () => {
    const { findLines, showViewport } = await renderWithPackage();

    for (const center of createPath(5)) showViewport(15, center);

    expect(findLines).toHaveBeenCalledTimes(1);
  });

  it('reads the package again after the camera has moved some kilometers', async () => {
    const { findLines, showViewport } = await renderWithPackage();

    showViewport(15);
    showViewport(15, { lat: 50, lon: 9.05 });

    expect(findLines).toHaveBeenCalledTimes(2);
  });

  it('reads no tracks for a regional view', async () => {
    const { findLines, showViewport } = await renderWithPackage();

    showViewport(10.5);

    expect(findLines.mock.calls[0][1]).not.toContain('softTrack');
  });

  it('reads nothing for a view of the whole country', async () => {
    const { findLines, showViewport } = await renderWithPackage();

    showViewport(6);

    expect(findLines).not.toHaveBeenCalled();
  });

  it('logs a corrupt package instead of failing the screen', async () => {
    const error = new RegionPackageError('Corrupt page');
    const findLines = jest.fn(() => {
      throw error;
    });
    const { services, showViewport } = await renderWithPackage(findLines);

    showViewport(15);

    expect(services.loggedErrors).toEqual([error]);
  });
});

describe('useCameraFollow', () => {
  it('stops following after a pan', () => {
    const { result } = renderHook(useCameraFollow);

    act(() => result.current.suspendFollowing());

    expect(result.current.isFollowing).toBe(false);
  });

  it('follows again after recentering', () => {
    const { result } = renderHook(useCameraFollow);
    act(() => result.current.suspendFollowing());

    act(() => result.current.resumeFollowing());

    expect(result.current.isFollowing).toBe(true);
  });
});
