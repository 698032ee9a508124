import { buildTextMessageLink, formatCoordinates } from '@downwind/core';
import { getDestination } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import { expect, type Page } from '@playwright/test';
import type { FixOverrides, TestShare } from '../support/startShare';
import { ViewerPage } from './ViewerPage';

const DEFAULT_POSITION = { lat: 49.856, lon: 8.8135 };
const TRAIL_FIX_COUNT = 24;
const TRAIL_INTERVAL_S = 25;
const SPEED_MS = 3.2;

interface Fixtures {
  page: Page;
  share: TestShare;
}

/** Opens one state of the viewer, with the balloon at `position`, and waits until it is drawn. */
type OpenState = (fixtures: Fixtures, position?: LatLon) => Promise<void>;

/** A curved flight that ends at `position`, oldest fix first. */
function createTrail(position: LatLon, lastAgeMs: number): FixOverrides[] {
  const fixes: FixOverrides[] = [];
  let point = position;
  for (let index = 0; index < TRAIL_FIX_COUNT; index++) {
    const courseDeg = 58 + 30 * Math.sin(index / 6);
    const ageMs = lastAgeMs + index * TRAIL_INTERVAL_S * 1000;
    fixes.unshift({ ...point, courseDeg, speedMs: SPEED_MS, batteryPercent: 74, ageMs });
    point = getDestination(point, courseDeg + 180, SPEED_MS * TRAIL_INTERVAL_S);
  }
  return fixes;
}

function defineFlightState(lastFix: FixOverrides): OpenState {
  return async ({ page, share }, position = DEFAULT_POSITION) => {
    const viewer = new ViewerPage(page);
    const trail = createTrail(position, lastFix.ageMs ?? 0);
    await viewer.openAndJoin(share.link);
    for (const fix of trail.slice(0, -1)) await share.postFix(fix);
    await share.postFix({ ...trail.at(-1), ...lastFix });
    await expect(viewer.coordinates).toHaveText(formatCoordinates(position));
    await viewer.waitForMap();
  };
}

async function openWithoutMap({ page, share }: Fixtures): Promise<void> {
  await share.postFix({ batteryPercent: 74 });
  await page.goto(share.link);
  await expect(page.locator('.map-error')).toBeVisible();
}

export const VIEWER_STATES: Record<string, OpenState> = {
  async loading({ page, share }) {
    // The request is never answered.
    await page.route('**/shares/*', () => {});
    await page.goto(share.link);
    await expect(new ViewerPage(page).age).toBeVisible();
  },

  async unreachable({ page, share }) {
    const viewer = new ViewerPage(page);
    await viewer.interceptSockets();
    await viewer.blockRelay();
    await page.goto(share.link);
    await viewer.waitForView('unreachable');
  },

  async waiting({ page, share }) {
    await page.goto(share.link);
    await new ViewerPage(page).waitForView('waiting');
  },

  live: defineFlightState({}),
  stale: defineFlightState({ ageMs: 3 * 60_000 }),
  noRecentUpdate: defineFlightState({ ageMs: 14 * 60_000, batteryPercent: 6 }),
  poorAccuracy: defineFlightState({ accuracyM: 350, altM: null }),
  landed: defineFlightState({ isLanded: true, speedMs: 0, altM: 168 }),

  async reconnecting({ page, share }, position = DEFAULT_POSITION) {
    const viewer = new ViewerPage(page);
    await share.postFix({ ...position, batteryPercent: 74 });
    await viewer.interceptSockets();
    await page.goto(share.link);
    await viewer.waitForMap();
    await viewer.blockRelay();
    await expect(viewer.reconnectingBanner).toBeVisible();
  },

  async textMessage({ page, share }, position = DEFAULT_POSITION) {
    const fix = share.createFix({ ...position, isLanded: true, ageMs: 6 * 60_000 });
    await page.goto(buildTextMessageLink(share.link, fix));
    await new ViewerPage(page).waitForMap();
  },

  async noWebGl(fixtures) {
    await fixtures.page.addInitScript(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await openWithoutMap(fixtures);
  },

  async mapDownloadFailed(fixtures) {
    await fixtures.page.route('**/assets/balloonMap-*', (route) => route.abort());
    await openWithoutMap(fixtures);
  },

  async ended({ page, share }) {
    await share.stop();
    await page.goto(share.link);
    await new ViewerPage(page).waitForView('ended');
  },
};
