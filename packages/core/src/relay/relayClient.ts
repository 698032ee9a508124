import type { Route, RouteRequest } from '@downwind/routing/route';
import createClient from 'openapi-fetch';
import type { components, paths } from '../api.generated';
import type { Clock } from '../clock';
import { createResponseError, hasField, RelayError } from './relayError';
import type { CreatedShare, DownloadableRegion, PositionFix, ShareSnapshot } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Requests reject with a `RelayError`; `getRoute` also rejects with a `RoutingError`. */
export interface RelayClient {
  createShare(id: string): Promise<CreatedShare>;
  postFix(fix: PositionFix, writeToken: string): Promise<void>;
  deleteShare(id: string, writeToken: string): Promise<void>;
  getShare(id: string): Promise<ShareSnapshot>;
  getRoute(request: RouteRequest): Promise<Route>;
  listRegions(): Promise<DownloadableRegion[]>;
  getRegionPackageUrl(region: string): string;
}

export interface RelayClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
}

type Schemas = components['schemas'];

interface FetchResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SendRequest = (signal: AbortSignal) => Promise<FetchResult>;

export function createRelayClient({ baseUrl, fetch, clock }: RelayClientOptions): RelayClient {
  const client = createClient<paths>({ baseUrl, fetch });

  function sendWithTimeout(sendRequest: SendRequest): Promise<FetchResult> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const cancelTimer = clock.startTimer(() => {
        reject(new RelayError('unreachable', `No response within ${REQUEST_TIMEOUT_MS} ms`));
        controller.abort();
      }, REQUEST_TIMEOUT_MS);
      void sendRequest(controller.signal)
        .then(resolve, (cause: unknown) => {
          reject(new RelayError('unreachable', 'Network failure or unparsable body', { cause }));
        })
        .finally(cancelTimer);
    });
  }

  /**
   * `requiredField` distinguishes the relay's body from a captive portal's JSON. `Body` is named
   * by the caller, because openapi-fetch's inferred type widens tuples to arrays.
   */
  async function requestJson<Body>(
    requiredField: keyof Body & string,
    sendRequest: SendRequest,
  ): Promise<Body> {
    const { data, error, response } = await sendWithTimeout(sendRequest);
    if (hasField(data, requiredField)) return data as Body;
    throw createResponseError(response.status, error);
  }

  async function requestNoContent(sendRequest: SendRequest): Promise<void> {
    const { error, response } = await sendWithTimeout(sendRequest);
    const isRelayResponse = response.status === 204 && !response.redirected;
    if (!isRelayResponse) throw createResponseError(response.status, error);
  }

  return {
    createShare: (id) =>
      requestJson<CreatedShare>('writeToken', (signal) =>
        client.POST('/shares', { body: { id }, signal }),
      ),

    postFix: (fix, writeToken) =>
      requestNoContent((signal) =>
        client.POST('/shares/{id}/fix', {
          params: { path: { id: fix.shareId } },
          headers: getAuthorizationHeader(writeToken),
          body: fix,
          signal,
        }),
      ),

    deleteShare: (id, writeToken) =>
      requestNoContent((signal) =>
        client.DELETE('/shares/{id}', {
          params: { path: { id } },
          headers: getAuthorizationHeader(writeToken),
          signal,
        }),
      ),

    getShare: (id) =>
      requestJson<ShareSnapshot>('serverTime', (signal) =>
        client.GET('/shares/{id}', { params: { path: { id } }, signal }),
      ),

    getRoute: (request) =>
      requestJson<Schemas['Route']>('maneuvers', (signal) =>
        client.POST('/route', { body: request, signal }),
      ),

    async listRegions() {
      const body = await requestJson<Schemas['RegionList']>('regions', (signal) =>
        client.GET('/regions', { signal }),
      );
      return body.regions;
    },

    getRegionPackageUrl: (region) =>
      new URL(`/regions/${encodeURIComponent(region)}/package`, baseUrl).href,
  };
}

function getAuthorizationHeader(writeToken: string): Record<string, string> {
  return { Authorization: `Bearer ${writeToken}` };
}
