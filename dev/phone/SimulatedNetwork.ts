import type { ShareSocketFactory } from '@downwind/core';
import { createShareSocketFactory } from '@downwind/core/socket';

import type { PhoneStore, ServiceCondition } from './phoneStore';

/** Passes requests and sockets to the real relay unless the phone's settings prevent it. */
export class SimulatedNetwork {
  private readonly pendingResponses = new Set<Promise<Response>>();

  constructor(private readonly store: PhoneStore) {}

  fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const condition = this.getCondition(new URL(request.url).pathname);
    if (condition === 'down') throw new TypeError('Network request failed');
    if (condition === 'stalled') return rejectOnAbort(request.signal);
    const response = fetchWholeResponse(request);
    this.pendingResponses.add(response);
    return response.finally(() => this.pendingResponses.delete(response));
  };

  createShareSocket: ShareSocketFactory = (shareId, listener) => {
    if (this.getCondition() !== 'up') {
      const timer = setTimeout(() => listener.onClose());
      return { close: () => clearTimeout(timer) };
    }
    const { relayUrl } = this.store.getState().world;
    const socket = createShareSocketFactory(relayUrl)(shareId, {
      ...listener,
      onClose: dropConnection,
    });
    const unsubscribe = this.store.subscribe(() => {
      if (this.getCondition() !== 'up') dropConnection();
    });
    function close(): void {
      unsubscribe();
      socket.close();
    }
    function dropConnection(): void {
      close();
      listener.onClose();
    }
    return { close };
  };

  /** Time must not jump over a request in flight: the app would see a timeout. */
  async waitForIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingResponses);
      await new Promise((resolve) => setTimeout(resolve));
    } while (this.pendingResponses.size > 0);
  }

  private getCondition(path?: string): ServiceCondition {
    const { isAirplaneMode, relay, routeServer } = this.store.getState().settings;
    if (isAirplaneMode) return 'down';
    return relay === 'up' && path === '/route' ? routeServer : relay;
  }
}

async function fetchWholeResponse(request: Request): Promise<Response> {
  const response = await fetch(request);
  await response.clone().arrayBuffer();
  return response;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}
