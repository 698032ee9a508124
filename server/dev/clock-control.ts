import { type Response, Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../src/common/api-error.js';
import type { ControllableClock } from './controllable-clock.js';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\..+)$/;
const MAX_ADVANCE_MS = 365 * 24 * 3_600_000;

const advanceRequestSchema = z.object({ advanceMs: z.number().min(0).max(MAX_ADVANCE_MS) });

/** `GET /clock` reads the clock and `POST /clock` advances it, for the simulator and e2e tests. */
export function createClockControl(clock: ControllableClock): Router {
  function sendState(response: Response): void {
    response.json({ now: clock.now().toISOString(), offsetMs: clock.offsetMs });
  }

  return Router()
    .use((request, _response, next) => {
      const isLoopback = LOOPBACK_ADDRESS.test(request.socket.remoteAddress ?? '');
      next(isLoopback ? undefined : new ApiError('not_found', 'Available on loopback only'));
    })
    .get('/clock', (_request, response) => sendState(response))
    .post('/clock', (request, response) => {
      const { data } = advanceRequestSchema.safeParse(request.body);
      if (!data)
        throw new ApiError('invalid_request', `advanceMs: expected 0 to ${MAX_ADVANCE_MS}`);
      clock.advanceBy(data.advanceMs);
      sendState(response);
    });
}
