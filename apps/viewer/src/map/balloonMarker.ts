import type { DriftEstimate } from '@downwind/core';
import { BALLOON_PALETTES } from '@downwind/core/map';
import type { LatLon } from '@downwind/routing/route';
import { Flag } from 'lucide';
import { type MapLibreMap, Marker } from 'maplibre-gl';
import type { Localization } from '../localization';
import { createBalloonSvg } from '../page/balloonSvg';
import { createElement, createIcon } from '../page/dom';
import type { PositionView } from '../shareView';

export const GLIDE_DURATION_MS = 1_000;

export interface BalloonMarker {
  render(view: PositionView): void;
}

export function createBalloonMarker(
  map: MapLibreMap,
  start: LatLon,
  { t, formatter }: Localization,
): BalloonMarker {
  const artwork = createElement('span', {});
  const flag = createElement('span', { className: 'marker-flag' }, createIcon(Flag));
  const element = createElement('div', { className: 'marker' }, artwork, flag);
  element.setAttribute('role', 'img');
  const marker = new Marker({ element, anchor: 'bottom', subpixelPositioning: true })
    .setLngLat(start)
    .addTo(map);
  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
  let animationFrame = 0;

  /** Describes the drift line, which a screen reader cannot read from the canvas. */
  function getLabel(drift: DriftEstimate | null): string {
    if (!drift) return t('map.balloon');
    return t('map.driftingBalloon', {
      direction: formatter.formatDirection(drift.courseDeg),
      speed: formatter.formatSpeed(drift.speedMs).text,
    });
  }

  function animateTo(target: LatLon): void {
    const origin = marker.getLngLat();
    const startTimeMs = performance.now();

    function renderFrame(): void {
      const elapsedFraction = (performance.now() - startTimeMs) / GLIDE_DURATION_MS;
      const progress = reducedMotion.matches ? 1 : Math.min(1, elapsedFraction);
      marker.setLngLat({
        lat: origin.lat + (target.lat - origin.lat) * progress,
        lon: origin.lng + (target.lon - origin.lng) * progress,
      });
      if (progress < 1) animationFrame = requestAnimationFrame(renderFrame);
    }

    cancelAnimationFrame(animationFrame);
    renderFrame();
  }

  return {
    render({ fix, freshness, source, drift }) {
      element.setAttribute('aria-label', getLabel(drift));
      const palette = freshness === 'live' ? 'live' : 'stale';
      artwork.replaceChildren(createBalloonSvg(BALLOON_PALETTES[palette]));
      element.dataset.status = source === 'textMessage' ? 'fixed' : palette;
      flag.hidden = !fix.isLanded;
      animateTo(fix);
    },
  };
}
