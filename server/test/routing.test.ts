import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_BLOCKED_POINTS, MAX_EXCLUDED_ACCESS_POINTS } from '@downwind/routing';
import { describe, expect } from 'vitest';
import { routeSchema } from '../src/routing/routing.dto.js';
import { createTemporaryDirectory, it as baseIt } from './support/fixtures.js';
import {
  buildPackage,
  corruptPages,
  createRouteRequest,
  getLayout,
  HESSE,
  KALININGRAD,
  LIMOUSIN,
} from './support/region-packages.js';

const TORONTO = { lat: 43.7, lon: -79.4 };

const it = baseIt
  .extend('directory', createTemporaryDirectoryWithLimousin)
  .extend('startRouter', ({ startRelay, directory }) => {
    return () => startRelay({ REGION_DIRECTORY: directory });
  });

async function createTemporaryDirectoryWithLimousin() {
  const directory = await createTemporaryDirectory();
  await buildPackage(directory, 'limousin', LIMOUSIN);
  return directory;
}

describe('POST /route', () => {
  it('answers with exactly the fields of the Route schema', async ({ startRouter }) => {
    const { body } = await (
      await startRouter()
    )
      .postRoute(createRouteRequest(LIMOUSIN))
      .expect(200);
    expect(routeSchema.parse(body)).toEqual(body);
  });

  it.for([
    ['gzip, br', 'gzip'],
    ['identity', undefined],
  ] as const)(
    'answers Accept-Encoding %s with Content-Encoding %s',
    async ([accepted, expected], { startRouter }) => {
      const relay = await startRouter();
      const { headers, body } = await relay
        .postRoute(createRouteRequest(LIMOUSIN))
        .set('Accept-Encoding', accepted);
      expect(headers['content-encoding']).toBe(expected);
      expect(body.distanceM).toBeGreaterThan(0);
    },
  );

  it('forbids caching the route', async ({ startRouter }) => {
    await (
      await startRouter()
    )
      .postRoute(createRouteRequest(LIMOUSIN))
      .expect('Cache-Control', 'no-store');
  });

  it.for([
    ['the track on All', { profile: 'all' }, 1_800],
    ['the paved detour on Off', { profile: 'off' }, 4_000],
    [
      'the detour around a blocked point',
      { blockedPoints: [getLayout(LIMOUSIN).trackMiddle] },
      4_000,
    ],
  ] as const)('takes %s', async ([, overrides, expectedDistanceM], { startRouter }) => {
    const relay = await startRouter();
    const { body } = await relay.postRoute(createRouteRequest(LIMOUSIN, overrides)).expect(200);
    expect(Math.abs(body.distanceM - expectedDistanceM)).toBeLessThan(200);
  });

  it('ends away from an excluded access point', async ({ startRouter }) => {
    // 445 m north of the track, and 667 m south of the detour.
    const { trackMiddle } = getLayout(LIMOUSIN);
    const to = { lat: trackMiddle.lat + 0.004, lon: trackMiddle.lon };
    const relay = await startRouter();
    const { body } = await relay
      .postRoute(createRouteRequest(LIMOUSIN, { to, excludedAccessPoints: [trackMiddle] }))
      .expect(200);
    expect(body.offNetworkDistanceM).toBeGreaterThan(600);
  });

  it('accepts the largest valid request', async ({ startRouter }) => {
    const point = { lat: -12.345678901234567, lon: -123.45678901234567 };
    const request = createRouteRequest(LIMOUSIN, {
      blockedPoints: Array(MAX_BLOCKED_POINTS).fill(point),
      excludedAccessPoints: Array(MAX_EXCLUDED_ACCESS_POINTS).fill(point),
    });
    await (await startRouter()).postRoute(request).expect(200);
  });

  it.for([
    ['profile', { profile: 'gravel' }],
    ['to', { to: undefined }],
    ['to.lat', { to: { lat: 91, lon: 0 } }],
    ['blockedPoints.0.lat', { blockedPoints: [{ lat: 90, lon: 0 }] }],
    ['from.headingDeg', { from: { ...LIMOUSIN, headingDeg: -1 } }],
    ['blockedPoints', { blockedPoints: Array(MAX_BLOCKED_POINTS + 1).fill(LIMOUSIN) }],
  ] as const)('answers 400 naming %s', async ([field, overrides], { relay }) => {
    const { body } = await relay.postRoute(createRouteRequest(LIMOUSIN, overrides)).expect(400);
    expect(body.message).toMatch(new RegExp(`^${field}: `));
  });

  it.for([
    ['outside_coverage', 'in Canada', { to: TORONTO }],
    ['no_road_data', 'outside every package', { to: HESSE }],
    ['no_road_data', 'far from any road', { to: { ...LIMOUSIN, lat: LIMOUSIN.lat - 0.15 } }],
    [
      'no_route',
      'behind a blocked road',
      { profile: 'off', blockedPoints: [{ lat: LIMOUSIN.lat, lon: LIMOUSIN.lon - 0.0005 }] },
    ],
  ] as const)('answers 422 %s for a balloon %s', async ([code, , overrides], { startRouter }) => {
    const relay = await startRouter();
    const { body } = await relay.postRoute(createRouteRequest(LIMOUSIN, overrides)).expect(422);
    expect(body.code).toBe(code);
  });

  it('does not route to Russia, even with road data', async ({ startRouter, directory }) => {
    await buildPackage(directory, 'kaliningrad', KALININGRAD);
    const { body } = await (await startRouter()).postRoute(createRouteRequest(KALININGRAD));
    expect(body.code).toBe('outside_coverage');
  });
});

describe('REGION_DIRECTORY', () => {
  it('may hold several packages', async ({ startRouter, directory }) => {
    await buildPackage(directory, 'hesse', HESSE);
    const relay = await startRouter();
    await relay.postRoute(createRouteRequest(HESSE)).expect(200);
    await relay.postRoute(createRouteRequest(LIMOUSIN)).expect(200);
  });

  it('has an unreadable package reported and skipped', async ({ startRouter, directory }) => {
    await writeFile(path.join(directory, 'broken.db'), 'This is not a region package.');
    const relay = await startRouter();
    expect(relay.logs).toContainEqual(expect.stringContaining('Skipped region package broken.db'));
    await relay.postRoute(createRouteRequest(LIMOUSIN)).expect(200);
  });

  it('has a corrupt page reported once, with 503 for its routes', async ({
    startRouter,
    directory,
  }) => {
    await corruptPages(path.join(directory, 'limousin.db'));
    const relay = await startRouter();
    await relay.postRoute(createRouteRequest(LIMOUSIN)).expect(503);
    await relay.postRoute(createRouteRequest(LIMOUSIN)).expect(503);
    expect(relay.logs.filter((line) => /corrupt.*limousin\.db/.test(line))).toHaveLength(1);
  });

  it('falls back to an overlapping package after a corrupt page', async ({
    startRouter,
    directory,
  }) => {
    await buildPackage(directory, 'backup', LIMOUSIN);
    await corruptPages(await buildPackage(directory, 'a_larger_package', LIMOUSIN));
    const relay = await startRouter();
    await relay.postRoute(createRouteRequest(LIMOUSIN)).expect(200);
    expect(relay.logs).toContainEqual(expect.stringMatching(/corrupt.*a_larger_package\.db/));
  });

  it('may be missing: the relay runs, and routes answer no_road_data', async ({
    startRelay,
    directory,
  }) => {
    const relay = await startRelay({ REGION_DIRECTORY: path.join(directory, 'missing') });
    await relay.postFix(await relay.createShare()).expect(204);
    expect((await relay.postRoute(createRouteRequest(LIMOUSIN))).body.code).toBe('no_road_data');
  });
});
