import { createRelayClient } from '@downwind/core';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import {
  createBackgroundLocationFeature,
  type BackgroundLocationFeature,
} from './backgroundLocation';
import { createGuidanceFeature, type GuidanceFeature } from './guidance';
import { createLocationFeature, type LocationFeature } from './location';
import { createPlacesFeature, type PlacesFeature } from './places';
import { createReceivedSharesFeature, type ReceivedSharesFeature } from './receivedShares';
import { createRegionsFeature, type RegionsFeature } from './regions';
import { createRoutingFeature, type RoutingFeature } from './routing';
import { createSettingsFeature, type SettingsFeature } from './settings';
import { createSharingFeature, type SharingFeature } from './sharing';

export interface Features {
  i18n: I18n;
  settings: SettingsFeature;
  location: LocationFeature;
  regions: RegionsFeature;
  places: PlacesFeature;
  routing: RoutingFeature;
  receivedShares: ReceivedSharesFeature;
  sharing: SharingFeature;
  guidance: GuidanceFeature;
  backgroundLocation: BackgroundLocationFeature;
  /** Resolves once the stored state is loaded. Never rejects. */
  restoration: Promise<void>;
}

/**
 * Builds the app's logic and restores its state. It needs no mounted component, because the
 * system can start the process for the background location task alone.
 */
export function createFeatures(services: Omit<Services, 'mapRenderer'>): Features {
  const { apiUrl, fetch, clock, device, locationProvider, logError } = services;
  const i18n = createI18n(device);
  const relay = createRelayClient({ baseUrl: apiUrl, fetch, clock });
  const base = { ...services, i18n, relay };

  const settings = createSettingsFeature(base);
  const location = createLocationFeature(base);
  const regions = createRegionsFeature(base);
  const places = createPlacesFeature({ ...base, regions });
  const routing = createRoutingFeature({ ...base, regions });
  const receivedShares = createReceivedSharesFeature(base);
  const sharing = createSharingFeature({ ...base, location });
  const guidance = createGuidanceFeature({ ...base, location, receivedShares, routing, settings });
  const backgroundLocation = createBackgroundLocationFeature({
    ...base,
    location,
    sharing,
    guidance,
  });

  async function restoreAll(features: { restore(): Promise<void> }[]): Promise<void> {
    await Promise.all(features.map((feature) => feature.restore().catch(logError)));
  }

  const restoration = restoreAll([settings, location, regions, receivedShares, backgroundLocation])
    .then(() => restoreAll([sharing, guidance]))
    .then(() => backgroundLocation.startSyncing());

  locationProvider.setListener(async (samples) => {
    await restoration;
    await location.handleSamples(samples);
  });

  return {
    i18n,
    settings,
    location,
    regions,
    places,
    routing,
    receivedShares,
    sharing,
    guidance,
    backgroundLocation,
    restoration,
  };
}
