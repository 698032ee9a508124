import { ROUTING_ERROR_CODES, RoutingError, type RoutingErrorCode } from '@downwind/routing/route';

import type { components } from '../api.generated';

type ResponseErrorCode = Exclude<components['schemas']['ApiError']['code'], RoutingErrorCode>;

/** A record, so that the type checker reports a code that the API adds or removes. */
const RESPONSE_ERROR_CODES: Record<ResponseErrorCode, true> = {
  invalid_request: true,
  invalid_token: true,
  share_not_found: true,
  not_found: true,
  share_id_in_use: true,
  payload_too_large: true,
  rate_limited: true,
  service_unavailable: true,
  internal_error: true,
};

/** `unreachable` covers network failures, timeouts, and responses that are not the relay's. */
export type RelayErrorCode = ResponseErrorCode | 'unreachable';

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

function isResponseErrorCode(code: unknown): code is ResponseErrorCode {
  return typeof code === 'string' && Object.hasOwn(RESPONSE_ERROR_CODES, code);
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
    if (isResponseErrorCode(body.code)) return new RelayError(body.code, message);
  }
  return new RelayError('unreachable', `Response with status ${status} is not from the relay`);
}
