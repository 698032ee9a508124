import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getFixAgeMs, getRelayTimeMs, RelayError, subscribeToShare, systemClock } from '../src';
import { MAX_TRAIL_LENGTH } from '../src/share/shareState';
import { createFix, formatTime, SHARE_ID, START_TIME_MS } from './fixtures';

const HOUR_MS = 3_600_000;
const OFFLINE = { error: new RelayError('unreachable', 'offline') };

function createSnapshot(fix, serverTime = new Date().toISOString()) {
  return { fix, serverTime, expiresAt: formatTime(HOUR_MS) };
}

/** Subscribes to a relay that answers from the mutable `relay`, and awaits the first poll. */
async function startSubscription(relay = {}, initialState = undefined) {
  const getShare = vi.fn(async () => {
    if (relay.error) throw relay.error;
    return createSnapshot(relay.fix ?? null, relay.serverTime);
  });
  const sockets = [];
  const onChange = vi.fn();
  const subscription = subscribeToShare({
    shareId: SHARE_ID,
    relayClient: { getShare },
    createSocket: (_shareId, listener) => {
      sockets.push({ ...listener, close: vi.fn() });
      return sockets.at(-1);
    },
    clock: systemClock,
    initialState,
    onChange,
  });
  await subscription.pollIfDue();
  return { ...subscription, relay, getShare, sockets, onChange };
}

beforeEach(() => vi.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => vi.useRealTimers());

describe('fixes', () => {
  it('is active without a fix before the first upload', async () => {
    const { getState } = await startSubscription();
    expect(getState()).toMatchObject({ status: 'active', connection: 'online', fix: null });
  });

  it('reports a fix from the socket', async () => {
    const { sockets, onChange } = await startSubscription();
    sockets[0].onFix(createFix());
    expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ fix: createFix() }));
  });

  it('never moves back to an older fix from a poll', async () => {
    const { sockets, poll, getState } = await startSubscription({ fix: createFix(0) });
    sockets[0].onFix(createFix(5_000));
    await poll();
    expect(getState().fix).toEqual(createFix(5_000));
  });

  it('holds its fix when the relay answers with none', async () => {
    const { getState } = await startSubscription({ fix: null }, { fix: createFix() });
    expect(getState().fix).toEqual(createFix());
  });

  it('accepts a landed flag that repeats the time of the held fix', async () => {
    const { sockets, getState } = await startSubscription({ fix: createFix() });
    sockets[0].onFix(createFix(0, { isLanded: true }));
    expect(getState().fix.isLanded).toBe(true);
  });

  it.each([-600_000, 600_000])(
    'gets the age right with a clock error of %i ms',
    async (errorMs) => {
      vi.setSystemTime(START_TIME_MS + errorMs);
      const { getState } = await startSubscription({
        fix: createFix(-12_000),
        serverTime: formatTime(0),
      });
      expect(getFixAgeMs(getState().fix, getRelayTimeMs(systemClock, getState()))).toBe(12_000);
    },
  );
});

describe('trail', () => {
  it('holds a fix once, though socket and poll both deliver it', async () => {
    const { sockets, getState } = await startSubscription({ fix: createFix() });
    sockets[0].onFix(createFix());
    expect(getState().trail).toEqual([createFix()]);
  });

  it('omits an inaccurate fix', async () => {
    const { getState } = await startSubscription({ fix: createFix(0, { accuracyM: 1_200 }) });
    expect(getState().trail).toEqual([]);
  });

  it('drops the oldest fix at its length limit', async () => {
    const { sockets, getState } = await startSubscription();
    const fixes = Array.from({ length: MAX_TRAIL_LENGTH + 1 }, (_, index) => createFix(index));
    fixes.forEach((fix) => sockets[0].onFix(fix));
    expect(getState().trail).toEqual(fixes.slice(1));
  });
});

describe('polling', () => {
  it('polls every 10 s', async () => {
    const { getShare } = await startSubscription();
    await vi.advanceTimersByTimeAsync(30_000);
    expect(getShare).toHaveBeenCalledTimes(4);
  });

  it.each([
    [9_999, 1],
    [10_000, 2],
  ])('with timers stopped, pollIfDue after %i ms makes %i polls', async (elapsedMs, pollCount) => {
    const { getShare, pollIfDue } = await startSubscription();
    vi.setSystemTime(START_TIME_MS + elapsedMs);
    await pollIfDue();
    expect(getShare).toHaveBeenCalledTimes(pollCount);
  });

  it.each(['unreachable', 'rate_limited', 'service_unavailable', 'not_found'])(
    'keeps the fix and goes offline on %s',
    async (code) => {
      const { relay, poll, getState } = await startSubscription({ fix: createFix() });
      relay.error = new RelayError(code, 'cause');
      await poll();
      expect(getState()).toMatchObject({
        status: 'active',
        connection: 'offline',
        fix: createFix(),
      });
    },
  );

  it('stays online after a failed poll while the socket delivers', async () => {
    const { sockets, poll, getState } = await startSubscription(OFFLINE);
    sockets[0].onFix(createFix());
    await poll();
    expect(getState().connection).toBe('online');
  });

  it('keeps loading when opened with no signal', async () => {
    const { getState } = await startSubscription(OFFLINE);
    expect(getState()).toMatchObject({ status: 'loading', connection: 'offline' });
  });
});

describe('socket', () => {
  it('polls at once when the socket drops', async () => {
    const { sockets, getShare } = await startSubscription();
    sockets[0].onJoin(createSnapshot(null));
    sockets[0].onClose();
    expect(getShare).toHaveBeenCalledTimes(2);
  });

  it('receives the missed fix when it rejoins', async () => {
    const { sockets, getState } = await startSubscription();
    sockets[0].onClose();
    await vi.advanceTimersByTimeAsync(1_000);
    sockets[1].onJoin(createSnapshot(createFix()));
    expect(getState().fix).toEqual(createFix());
  });

  /** Fails `failureCount` attempts, each followed by enough time for the next one. */
  async function failAttempts(sockets, failureCount) {
    for (let index = 0; index < failureCount; index++) {
      sockets.at(-1).onClose();
      await vi.advanceTimersByTimeAsync(30_000);
    }
  }

  it('waits longer after repeated failures', async () => {
    const { sockets } = await startSubscription();
    await failAttempts(sockets, 4);
    sockets[4].onClose();
    await vi.advanceTimersByTimeAsync(7_999);
    expect(sockets).toHaveLength(5);
  });

  it('waits at most 30 s between attempts', async () => {
    const { sockets } = await startSubscription();
    await failAttempts(sockets, 10);
    expect(sockets).toHaveLength(11);
  });

  it('resets the backoff after a join', async () => {
    const { sockets } = await startSubscription();
    await failAttempts(sockets, 4);
    sockets[4].onJoin(createSnapshot(null));
    sockets[4].onClose();
    await vi.advanceTimersByTimeAsync(1_000);
    expect(sockets).toHaveLength(6);
  });
});

describe('end', () => {
  const ENDED = { status: 'ended', fix: null, trail: [] };
  const STORED = { fix: createFix(), expiresAtMs: START_TIME_MS + HOUR_MS, clockOffsetMs: 0 };

  it('erases fix and trail on the ended event', async () => {
    const { sockets, getState } = await startSubscription({ fix: createFix() });
    sockets[0].onEnded();
    expect(getState()).toMatchObject(ENDED);
  });

  it("ends on the relay's share_not_found", async () => {
    const { getState } = await startSubscription({
      error: new RelayError('share_not_found', 'cause'),
    });
    expect(getState()).toMatchObject(ENDED);
  });

  it('ignores a poll response that arrives after the end', async () => {
    const { sockets, poll, getState } = await startSubscription({ fix: createFix() });
    const completion = poll();
    sockets[0].onEnded();
    await completion;
    expect(getState()).toMatchObject(ENDED);
  });

  it("ends offline when the relay's clock reaches expiresAt", async () => {
    const { getState } = await startSubscription(OFFLINE, {
      ...STORED,
      clockOffsetMs: HOUR_MS - 500,
    });
    await vi.advanceTimersByTimeAsync(500);
    expect(getState()).toMatchObject(ENDED);
  });

  it('ends in pollIfDue while timers are stopped', async () => {
    const { pollIfDue, getState } = await startSubscription(OFFLINE, STORED);
    vi.setSystemTime(STORED.expiresAtMs);
    await pollIfDue();
    expect(getState()).toMatchObject(ENDED);
  });

  it('starts ended, with no request, from an expired stored state', async () => {
    vi.setSystemTime(STORED.expiresAtMs);
    const { getState, getShare } = await startSubscription({}, STORED);
    expect(getState()).toMatchObject(ENDED);
    expect(getShare).not.toHaveBeenCalled();
  });

  it('releases the socket and all timers on stop', async () => {
    const { sockets, stop } = await startSubscription();
    sockets[0].onClose();
    stop();
    expect(sockets[0].close).toHaveBeenCalled();
    expect(vi.getTimerCount()).toBe(0);
  });
});
