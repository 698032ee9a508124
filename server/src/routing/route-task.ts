/** The messages between the routing service and its worker threads. */

import type { RoutingErrorCode } from '@downwind/routing';

export interface RouteWorkerData {
  /** In the order in which they are tried. */
  packagePaths: string[];
}

export type RouteOutcome =
  /** Serialized and compressed in the worker, so that the relay's thread only sends it. */
  | { kind: 'route'; gzippedJson: Uint8Array }
  | { kind: 'error'; code: RoutingErrorCode | 'service_unavailable'; message: string };

export interface RouteTaskResult {
  outcome: RouteOutcome;
  /** One message for each package that could not be opened, or had a corrupt page. */
  packageErrors: string[];
}
