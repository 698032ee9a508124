import { ROUTING_ERROR_CODES, RoutingError } from '@downwind/routing/route';

const RELAY_ERROR_CODES = [
  'invalid_request',
  'invalid_token',
  'share_not_found',
  'not_found',
  'share_id_in_use',
  'payload_too_large',
  'rate_limited',
  'service_unavailable',
  'internal_error',
] as const;

/** `unreachable` covers network failures, timeouts, and responses that are not the relay's. */
export type RelayErrorCode = (typeof RELAY_ERROR_CODES)[number] | 'unreachable';

export class RelayError extends Error {
  override readonly name = 'RelayError';

  constructor(
    readonly code: RelayErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isRelayError(error: unknown, ...codes: RelayErrorCode[]): error is RelayError {
  return error instanceof RelayError && codes.includes(error.code);
}

export function hasField<Name extends string>(
  body: unknown,
  name: Name,
): body is Record<Name, unknown> {
  return typeof body === 'object' && body !== null && name in body;
}

/**
 * Only the `code` in `body` identifies an error as the relay's. Proxies and captive portals
 * answer with any `status`, 401 and 404 included.
 */
export function createResponseError(status: number, body: unknown): RelayError | RoutingError {
  if (hasField(body, 'code') && hasField(body, 'message')) {
    const message = String(body.message);
    const routingCode = ROUTING_ERROR_CODES.find((code) => code === body.code);
    if (routingCode) return new RoutingError(routingCode, message);
    const relayCode = RELAY_ERROR_CODES.find((code) => code === body.code);
    if (relayCode) return new RelayError(relayCode, message);
  }
  return new RelayError('unreachable', `Response with status ${status} is not from the relay`);
}
