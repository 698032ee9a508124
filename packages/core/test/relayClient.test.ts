import { RoutingError } from '@downwind/routing/route';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createRelayClient, systemClock } from '../src';
import { createFix, formatTime, SHARE_ID } from './fixtures';

const ROUTE_REQUEST = { from: { lat: 45, lon: 1 }, to: { lat: 45.1, lon: 1.1 }, profile: 'firm' };
const PORTAL_PAGE = '<html>Sign in to the Wi-Fi</html>';

function createClient(getResponse) {
  const requests = [];
  const fetch = async (request) => {
    requests.push(request);
    return getResponse();
  };
  const client = createRelayClient({ baseUrl: 'https://relay.test/', fetch, clock: systemClock });
  return { client, requests };
}

const createNoContent = () => new Response(null, { status: 204 });
const createStall = () => new Promise(() => {});

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('requests', () => {
  it('registers the ID that the caller generated', async () => {
    const { client, requests } = createClient(() => Response.json({ writeToken: 'token' }));
    await client.createShare(SHARE_ID);
    expect(await requests[0].json()).toEqual({ id: SHARE_ID });
  });

  it('posts a fix to its share with the write token', async () => {
    const { client, requests } = createClient(createNoContent);
    await client.postFix(createFix(), 'token');
    expect(requests[0].url).toBe(`https://relay.test/shares/${SHARE_ID}/fix`);
    expect(requests[0].headers.get('Authorization')).toBe('Bearer token');
  });

  it('deletes a share with the write token', async () => {
    const { client, requests } = createClient(createNoContent);
    await client.deleteShare(SHARE_ID, 'token');
    expect(requests[0].method).toBe('DELETE');
    expect(requests[0].headers.get('Authorization')).toBe('Bearer token');
  });

  it('returns the snapshot of a share', async () => {
    const snapshot = { fix: null, expiresAt: formatTime(1000), serverTime: formatTime(0) };
    const { client } = createClient(() => Response.json(snapshot));
    expect(await client.getShare(SHARE_ID)).toEqual(snapshot);
  });

  it('unwraps the region list', async () => {
    const { client } = createClient(() => Response.json({ regions: [{ region: 'hesse' }] }));
    expect(await client.listRegions()).toEqual([{ region: 'hesse' }]);
  });

  it('builds the URL of a region package', () => {
    const { client } = createClient(createNoContent);
    expect(client.getRegionPackageUrl('hesse')).toBe('https://relay.test/regions/hesse/package');
  });
});

describe('errors', () => {
  it.each([
    [400, 'invalid_request'],
    [401, 'invalid_token'],
    [404, 'share_not_found'],
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])("reports the relay's %i as %s", async (status, code) => {
    const { client } = createClient(() => Response.json({ code, message: 'cause' }, { status }));
    await expect(client.postFix(createFix(), 'token')).rejects.toMatchObject({ code });
  });

  it('reports a 422 as a RoutingError', async () => {
    const body = { code: 'no_route', message: 'cause' };
    const { client } = createClient(() => Response.json(body, { status: 422 }));
    await expect(client.getRoute(ROUTE_REQUEST)).rejects.toStrictEqual(
      new RoutingError('no_route', 'cause'),
    );
  });

  it.each([200, 401, 404, 422, 502])(
    'reports HTML with status %i as unreachable',
    async (status) => {
      const { client } = createClient(() => new Response(PORTAL_PAGE, { status }));
      await expect(client.postFix(createFix(), 'token')).rejects.toMatchObject({
        code: 'unreachable',
      });
    },
  );

  it.each([
    ['JSON of another service', () => Response.json({ captive: true })],
    ["a gateway's JSON error", () => Response.json({ code: 404, message: 'x' }, { status: 404 })],
    ['an empty 204', createNoContent],
    ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ])('reports %s as unreachable', async (_name, getResponse) => {
    const { client } = createClient(getResponse);
    await expect(client.getShare(SHARE_ID)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('does not accept an empty 200 as a deletion', async () => {
    const { client } = createClient(() => new Response(''));
    await expect(client.deleteShare(SHARE_ID, 'token')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('does not accept a redirected 204 as a deletion', async () => {
    const { client } = createClient(() =>
      Object.defineProperty(createNoContent(), 'redirected', { value: true }),
    );
    await expect(client.deleteShare(SHARE_ID, 'token')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('timeout', () => {
  it('rejects as unreachable when the body stalls', async () => {
    const { client } = createClient(() => new Response(new ReadableStream()));
    const error = client.getShare(SHARE_ID).catch((reason) => reason);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await error).toMatchObject({ code: 'unreachable' });
  });

  it.each([
    [9_999, false],
    [10_000, true],
  ])('after %i ms, the request is aborted: %s', async (elapsedMs, isAborted) => {
    const { client, requests } = createClient(createStall);
    void Promise.allSettled([client.getRoute(ROUTE_REQUEST)]);
    await vi.advanceTimersByTimeAsync(elapsedMs);
    expect(requests[0].signal.aborted).toBe(isAborted);
  });

  it('cancels the timer once the response has arrived', async () => {
    const { client } = createClient(createNoContent);
    await client.postFix(createFix(), 'token');
    await vi.advanceTimersByTimeAsync(0);
    expect(vi.getTimerCount()).toBe(0);
  });
});
