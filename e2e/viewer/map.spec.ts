import type { BrowserContext, Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { VIEWER_STATES } from './states';

const STYLE_URL = 'https://style.test/style.json';
const mapboxTest = test.extend({
  relayEnvironment: [{ MAPBOX_ACCESS_TOKEN: 'pk.test' }, { scope: 'worker' }],
});
const customStyleTest = test.extend({
  relayEnvironment: [{ VIEWER_STYLE_URL: STYLE_URL }, { scope: 'worker' }],
});

/** Answers every request to Mapbox with an empty tile, and collects the requests. */
async function mockMapbox(context: BrowserContext) {
  const requests = [];
  await context.route(/mapbox\.com/, (route) => {
    requests.push(route.request());
    return route.fulfill({ body: '', headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  return requests;
}

test.describe('with neither token nor style', () => {
  test.beforeEach(async ({ page, share, viewer }) => {
    await share.postFix();
    await page.goto(share.link);
    await viewer.waitForMap();
  });

  test('shows no Mapbox logo', async ({ page }) => {
    await expect(page.getByRole('link', { name: 'Mapbox' })).toBeHidden();
  });

  test('describes the drift as an estimate', async ({ viewer }) => {
    await expect(viewer.marker).toHaveAccessibleName('Balloon, estimated drift east at 16 km/h');
  });

  test('drops the drift after landing', async ({ share, viewer }) => {
    await share.postFix({ isLanded: true });
    await expect(viewer.marker).toHaveAccessibleName('Balloon');
  });

  test('keeps a moving balloon in view', async ({ share, viewer }) => {
    await share.postFix({ lat: 50.5 });
    await expect(viewer.coordinates).toContainText('50.50000');
    await expect(viewer.marker).toBeInViewport();
  });

  test('stops following after a pan, until the recenter button is pressed', async ({
    page,
    share,
    viewer,
  }) => {
    await page.getByRole('region', { name: 'Map' }).press('ArrowDown');
    const recenterButton = page.getByRole('button', { name: 'Follow the balloon' });
    await expect(recenterButton).toBeVisible();
    await share.postFix({ lat: 50.5 });
    await expect(viewer.marker).not.toBeInViewport();
    await recenterButton.click();
    await expect(viewer.marker).toBeInViewport();
  });
});

test('follows the balloon in a very short window', async ({ page, share, viewer }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await share.postFix();
  await page.goto(share.link);
  await viewer.waitForMap();
  await expect(viewer.marker).toBeInViewport();
});

test.describe('on a desktop with animations', () => {
  test.use({ reducedMotion: 'no-preference', viewport: { width: 800, height: 600 } });

  const GESTURES = {
    'a wheel step': (page: Page) => page.mouse.wheel(0, 200),
    'a zoom button': (page: Page) => page.getByRole('button', { name: 'Zoom in' }).click(),
    'a drag': async (page: Page) => {
      await page.mouse.down();
      await page.mouse.move(500, 300, { steps: 5 });
      await page.mouse.up();
    },
  };

  for (const [name, performGesture] of Object.entries(GESTURES)) {
    test(`stops following after ${name}`, async ({ page, share, viewer }) => {
      await share.postFix();
      await page.goto(share.link);
      await viewer.waitForMap();
      await page.mouse.move(600, 200);
      await performGesture(page);
      await expect(page.getByRole('button', { name: 'Follow the balloon' })).toBeVisible();
    });
  }
});

test('keeps the position and Navigate without WebGL', async ({ page, share, viewer }) => {
  await VIEWER_STATES.noWebGl({ page, share });
  await expect(page.getByText('This browser can’t draw the map')).toBeVisible();
  await expect(viewer.navigateLink).toHaveAttribute('href', /49\.85600,8\.81350/);
});

mapboxTest.describe('with a Mapbox token', () => {
  let mapboxRequests;

  mapboxTest.beforeEach(async ({ context, page, share, viewer }) => {
    mapboxRequests = await mockMapbox(context);
    await share.postFix({ isLanded: true });
    await page.goto(share.link);
    await viewer.waitForMap();
  });

  mapboxTest("requests the balloon's tile with the token", () => {
    expect(mapboxRequests.map((request) => request.url())).toContain(
      'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8/13/4296/2783.vector.pbf?access_token=pk.test',
    );
  });

  mapboxTest('requests nothing but tiles from Mapbox', () => {
    expect(mapboxRequests.filter((request) => !request.url().includes('.vector.pbf'))).toEqual([]);
  });

  mapboxTest('does not send the share ID to Mapbox', async ({ share }) => {
    const headers = await Promise.all(mapboxRequests.map((request) => request.allHeaders()));
    expect(JSON.stringify(headers)).not.toContain(share.id);
  });

  mapboxTest('shows the logo and the attribution', async ({ page }) => {
    for (const name of ['Mapbox', '© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      await expect(page.getByRole('link', { name, exact: true })).toBeInViewport({ ratio: 1 });
    }
  });
});

customStyleTest.describe('with a style URL', () => {
  customStyleTest(
    'loads the night style when the system turns dark',
    async ({ page, share, viewer }) => {
      await page.route(`${STYLE_URL}*`, (route) =>
        route.fulfill({ json: { version: 8, sources: {}, layers: [] } }),
      );
      await share.postFix();
      await page.goto(share.link);
      await viewer.waitForMap();
      const request = page.waitForRequest(/style\.json/);
      await page.emulateMedia({ colorScheme: 'dark' });
      expect((await request).url()).toBe(`${STYLE_URL}?theme=night`);
    },
  );

  customStyleTest(
    'shows the marker if the style fails to load',
    async ({ page, share, viewer }) => {
      await page.route(STYLE_URL, (route) => route.fulfill({ status: 500 }));
      await share.postFix();
      await page.goto(share.link);
      await viewer.waitForMap();
      await expect(viewer.marker).toBeInViewport();
    },
  );
});
