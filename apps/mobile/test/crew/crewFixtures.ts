import { buildShareLink } from '@downwind/core';

import { API_URL, type FakeServices } from '../fakes/createFakeServices';
import { createTestServices, renderApp } from '../renderApp';

export const SHARE_ID = 'k7Qm2xHd81LpZs0VbN3eT';
export const SHARE_LINK = buildShareLink(API_URL, SHARE_ID);
export const FIELD_IN_HESSE = { lat: 49.856, lon: 8.8135 };
export const CREW_IN_HESSE = { lat: 49.869, lon: 8.793 };
export const FIELD_IN_CANADA = { lat: 45.3072, lon: -73.2625 };

type FixFields = Parameters<FakeServices['fakeRelay']['publishFix']>[1];

/** Services whose relay holds one share, with `fix` as its position unless that is null. */
export function createServicesWithShare(fix: FixFields | null = FIELD_IN_HESSE) {
  const services = createTestServices();
  services.fakeRelay.createShare(SHARE_ID);
  if (fix) services.fakeRelay.publishFix(SHARE_ID, fix);
  return services;
}

/** Launches the app by tapping `link`. */
export function launchWithLink(services = createServicesWithShare(), link = SHARE_LINK) {
  services.linkHandler.initialUrl = link;
  return renderApp(services);
}
