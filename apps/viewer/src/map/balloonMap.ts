import 'maplibre-gl/dist/maplibre-gl.css';
import '../styles/map.css';
import {
  createDriftData,
  createPathData,
  type DriftMark,
  EMPTY_COLLECTION,
} from '@downwind/core/map';
import {
  type GeoJSONSource,
  GPUInitializationError,
  LngLatBounds,
  MapLibreMap,
  setWorkerUrl,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { Localization } from '../localization';
import type { PositionView } from '../shareView';
import { createBalloonMarker, GLIDE_DURATION_MS } from './balloonMarker';
import { getCameraPadding } from './cameraPadding';
import { addControls, createRecenterButton } from './controls';
import { followColorScheme } from './styleLoader';

const MAX_FOLLOW_ZOOM = 13.5;

setWorkerUrl(workerUrl);

export interface BalloonMap {
  /** Does nothing if only the age has changed. */
  render(view: PositionView): void;
  remove(): void;
}

/** Returns null if the browser has no WebGL. */
export function createBalloonMap(
  container: HTMLElement,
  initialView: PositionView,
  localization: Localization,
): BalloonMap | null {
  const map = createMap(container, localization);
  return map && showBalloon(map, initialView, localization);
}

function createMap(container: HTMLElement, { t }: Localization): MapLibreMap | null {
  try {
    const map = new MapLibreMap({
      container,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      locale: {
        'Map.Title': t('map.label'),
        'NavigationControl.ZoomIn': t('map.zoomIn'),
        'NavigationControl.ZoomOut': t('map.zoomOut'),
      },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch (error) {
    if (error instanceof GPUInitializationError) return null;
    throw error;
  }
}

function showBalloon(
  map: MapLibreMap,
  initialView: PositionView,
  localization: Localization,
): BalloonMap {
  const { t } = localization;
  const container = map.getContainer();
  const lifetime = new AbortController();
  const marker = createBalloonMarker(map, initialView.fix, localization);
  const recenterButton = createRecenterButton(t('map.recenter'));
  let view = initialView;
  let isFollowing = true;

  function getDriftMarks(): DriftMark[] {
    if (!view.drift) return [];
    return [
      { ...view.drift.in5Minutes, label: t('core:drift.minutes', { minutes: 5 }) },
      { ...view.drift.in10Minutes, label: t('core:drift.minutes', { minutes: 10 }) },
    ];
  }

  /** The sources are absent until the style has loaded, which calls this again. */
  function renderOverlays(): void {
    const driftData = view.drift ? createDriftData(view.fix, getDriftMarks()) : EMPTY_COLLECTION;
    const overlays = {
      trail: createPathData(view.share.trail),
      drift: driftData,
      driftLabels: driftData,
    };
    for (const [sourceId, data] of Object.entries(overlays)) {
      void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
    }
    container.dataset.mapState = 'busy';
  }

  function frameBalloon(durationMs: number): void {
    if (!isFollowing) return;
    const bounds = new LngLatBounds();
    for (const { lon, lat } of [view.fix, ...getDriftMarks()]) bounds.extend([lon, lat]);
    map.fitBounds(bounds, {
      padding: getCameraPadding(container),
      maxZoom: MAX_FOLLOW_ZOOM,
      duration: durationMs,
      linear: true,
    });
  }

  function setFollowing(shouldFollow: boolean): void {
    isFollowing = shouldFollow;
    recenterButton.hidden = shouldFollow;
    frameBalloon(GLIDE_DURATION_MS);
  }

  addControls(map, recenterButton);
  recenterButton.addEventListener('click', () => setFollowing(true));
  map.on('movestart', (event) => {
    if (event.originalEvent) setFollowing(false);
  });
  // A single wheel step starts its movement without an `originalEvent`.
  map.on('wheel', () => setFollowing(false));
  map.on('resize', () => frameBalloon(0));
  map.on('style.load', renderOverlays);
  map.on('idle', () => (container.dataset.mapState = 'idle'));

  followColorScheme(map, lifetime.signal);
  marker.render(view);
  renderOverlays();
  frameBalloon(0);

  return {
    render(nextView) {
      const hasChanged = nextView.fix !== view.fix || nextView.freshness !== view.freshness;
      view = nextView;
      if (!hasChanged) return;
      marker.render(view);
      renderOverlays();
      frameBalloon(GLIDE_DURATION_MS);
    },
    remove() {
      lifetime.abort();
      map.remove();
      delete container.dataset.mapState;
    },
  };
}
