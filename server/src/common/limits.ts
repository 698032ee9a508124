/** Fixed limits. Those that an operator can change are in config.ts. */

/** The largest valid body, a route request with all of its 48 avoided points, is about 3 KB. */
export const MAX_BODY_BYTES = 8_192;
export const MAX_SOCKET_MESSAGE_BYTES = 1_024;
export const MAX_ROOMS_PER_SOCKET = 32;
export const MAX_PENDING_JOINS_PER_SOCKET = 64;
