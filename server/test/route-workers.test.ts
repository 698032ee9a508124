import { BroadcastChannel } from 'node:worker_threads';
import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { createRouteRequest, LIMOUSIN } from './support/region-packages.js';
import { createFix, type RelayClient } from './support/relay-client.js';

const WORKER_URL = new URL('./support/stalling-route.worker.cjs', import.meta.url);
const STALLING_REQUEST = createRouteRequest(LIMOUSIN, { profile: 'all' });
const FAILING_REQUEST = createRouteRequest(LIMOUSIN, { profile: 'firm' });
const QUICK_REQUEST = createRouteRequest(LIMOUSIN, { profile: 'off' });

/** Sends a request that stays open until it is answered or aborted. */
function openRouteRequest(relay: RelayClient, request: object) {
  const controller = new AbortController();
  const options = { method: 'POST', body: JSON.stringify(request), signal: controller.signal };
  const status = fetch(`${relay.url}/route`, options).then(
    (response) => response.status,
    () => 'aborted',
  );
  return { status, abort: () => controller.abort() };
}

async function stallWorker(relay: RelayClient) {
  const channel = new BroadcastChannel('routeStalled');
  const stalled = new Promise((resolve) => (channel.onmessage = resolve));
  const request = openRouteRequest(relay, STALLING_REQUEST);
  await stalled;
  channel.close();
  return request;
}

describe('while a search blocks the only worker', () => {
  it('fixes reach viewers', async ({ startRelay }) => {
    const relay = await startRelay({}, WORKER_URL);
    const share = await relay.createShare();
    const viewer = await relay.watchShare(share);
    const stalledRequest = await stallWorker(relay);
    await relay.postFix(share).expect(204);
    await expect.poll(() => viewer.fixes).toEqual([createFix(share)]);
    stalledRequest.abort();
  });

  it('a request past the queue limit answers 429', async ({ startRelay }) => {
    const relay = await startRelay({ ROUTE_QUEUE_LIMIT: '2' }, WORKER_URL);
    const stalledRequest = await stallWorker(relay);
    const requests = [1, 2, 3].map(() => openRouteRequest(relay, QUICK_REQUEST));
    await Promise.race(requests.map((request) => request.status));
    for (const request of [stalledRequest, ...requests]) request.abort();
    const statuses = await Promise.all(requests.map((request) => request.status));
    expect(statuses.sort()).toEqual([429, 'aborted', 'aborted']);
  });
});

describe('a search that exceeds ROUTE_TIMEOUT_MS', () => {
  it('answers 503', async ({ startRelay }) => {
    const relay = await startRelay({ ROUTE_TIMEOUT_MS: '100' }, WORKER_URL);
    await relay
      .postRoute(STALLING_REQUEST)
      .expect(503, { code: 'service_unavailable', message: 'No route was found within 100 ms' });
  });

  it('has its worker replaced', async ({ startRelay }) => {
    const relay = await startRelay({ ROUTE_TIMEOUT_MS: '2000' }, WORKER_URL);
    const getQuickStatus = async () => (await relay.postRoute(QUICK_REQUEST)).status;
    await expect.poll(getQuickStatus).toBe(200);
    expect(await (await stallWorker(relay)).status).toBe(503);
    await expect.poll(getQuickStatus).toBe(200);
  });
});

describe('a request that has waited for half of ROUTE_TIMEOUT_MS', () => {
  it('answers 503 without starting its search', async ({ startRelay }) => {
    const relay = await startRelay({ ROUTE_TIMEOUT_MS: '6000' }, WORKER_URL);
    const responses = await Promise.all([1, 2].map(() => relay.postRoute(STALLING_REQUEST)));
    expect(responses.map(({ body }) => body)).toContainEqual({
      code: 'service_unavailable',
      message: 'No route worker was free within 3000 ms',
    });
  });
});

describe('a search that throws', () => {
  it("answers 500 without the error's message", async ({ startRelay }) => {
    const relay = await startRelay({}, WORKER_URL);
    await relay
      .postRoute(FAILING_REQUEST)
      .expect(500, { code: 'internal_error', message: 'The server failed to handle the request' });
  });
});
