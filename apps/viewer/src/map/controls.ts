import { Locate } from 'lucide';
import mapboxLogoUrl from 'mapbox-gl-v1/src/css/svg/mapboxgl-ctrl-logo.svg';
import {
  AttributionControl,
  type IControl,
  type MapLibreMap,
  NavigationControl,
} from 'maplibre-gl';
import { createElement, createIcon } from '../page/dom';

export function createRecenterButton(label: string): HTMLButtonElement {
  const button = createElement(
    'button',
    { className: 'recenter-button', type: 'button', title: label, hidden: true },
    createIcon(Locate),
  );
  button.setAttribute('aria-label', label);
  return button;
}

/** The style sheet shows the logo only over Mapbox's tiles. */
export function addControls(map: MapLibreMap, recenterButton: HTMLElement): void {
  const mapboxLogo = createElement(
    'a',
    {
      className: 'mapbox-logo',
      href: 'https://www.mapbox.com/',
      target: '_blank',
      rel: 'noreferrer',
    },
    createElement('img', { src: mapboxLogoUrl, alt: 'Mapbox' }),
  );
  // Each control in a bottom corner is stacked above the previous one.
  map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
  map.addControl(createControl(mapboxLogo), 'bottom-left');
  map.addControl(new NavigationControl({ showCompass: false }), 'bottom-right');
  map.addControl(createControl(recenterButton), 'bottom-right');
}

function createControl(element: HTMLElement): IControl {
  element.classList.add('maplibregl-ctrl');
  return { onAdd: () => element, onRemove: () => element.remove() };
}
