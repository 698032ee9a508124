import { getFixTimeMs, SHARE_LIFETIME_MS } from '@downwind/core';
import type { Profile } from '@downwind/routing/route';
import isEqual from 'react-fast-compare';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import type { LocationFeature } from '../location';
import { selectShare, type ReceivedShare, type ReceivedSharesFeature } from '../receivedShares';
import { createEffectRunner, type EffectDependencies } from './createEffectRunner';
import type { Balloon } from './session/balloon';
import {
  createNavSession,
  isActive,
  type NavInput,
  type NavSession,
  type NavSessionOptions,
} from './session/navSession';
import { reduceNavSession } from './session/reduceNavSession';
import { createStoredNavigation, toStoredNavigation } from './storedNavigation';

const TICK_INTERVAL_MS = 1_000;

export interface GuidanceState {
  /** An arrived or failed session stays until `endNavigation`, so that the user sees the outcome. */
  session: NavSession | null;
}

export interface GuidanceFeature {
  store: StoreApi<GuidanceState>;
  /** Resumes the navigation that process death interrupted, if its share still has a position. */
  restore(): Promise<void>;
  /** Does nothing if that navigation is running, or if the share has no position. */
  startNavigation(shareId: string, profile: Profile): void;
  endNavigation(): void;
  retryRoute(): void;
  reportRoadBlocked(): void;
  requestAnotherWayIn(): void;
}

interface Dependencies extends EffectDependencies, Pick<Services, 'clock' | 'storage'> {
  location: Pick<LocationFeature, 'store' | 'addListener'>;
  receivedShares: Pick<ReceivedSharesFeature, 'store' | 'watchShare' | 'pollIfDue'>;
}

export function selectIsNavigating({ session }: GuidanceState): boolean {
  return session !== null && isActive(session);
}

/** The session that is still to reach the balloon of `shareId`: running, or failed. */
export function selectSessionFor({ session }: GuidanceState, shareId: string): NavSession | null {
  return session?.shareId === shareId && session.status !== 'arrived' ? session : null;
}

function getBalloon(share: ReceivedShare | undefined): Balloon | null {
  if (!share?.lastFix) return null;
  const { lat, lon, altM, speedMs, accuracyM, isLanded = false } = share.lastFix;
  const recordedAtMs =
    share.fixSource === 'coordinates' ? null : getFixTimeMs(share.lastFix) - share.clockOffsetMs;
  return { lat, lon, altM, speedMs, accuracyM, isLanded, recordedAtMs };
}

/** Runs `reduceNavSession`: feeds it locations, balloon fixes and ticks, and performs its effects. */
export function createGuidanceFeature(dependencies: Dependencies): GuidanceFeature {
  const { clock, storage, logError, location, receivedShares } = dependencies;
  const store = createStore<GuidanceState>(() => ({ session: null }));
  const storedNavigation = createStoredNavigation(storage);
  const effectRunner = createEffectRunner(dependencies);
  /** Request IDs start anew in each session, so a late response is matched by this too. */
  let sessionCount = 0;
  let stopInputs: (() => void) | null = null;

  function setSession(session: NavSession | null): void {
    const stored = toStoredNavigation(session);
    if (!isEqual(stored, toStoredNavigation(store.getState().session))) {
      (stored ? storedNavigation.write(stored) : storedNavigation.remove()).catch(logError);
    }
    if (!selectIsNavigating({ session })) {
      stopInputs?.();
      stopInputs = null;
    }
    store.setState({ session });
  }

  function dispatch(input: NavInput): void {
    const previousSession = store.getState().session;
    if (!previousSession) return;
    const { session, effects } = reduceNavSession(previousSession, {
      ...input,
      timeMs: clock.getTimeMs(),
    });
    if (session !== previousSession) setSession(session.status === 'ended' ? null : session);
    const sessionNumber = sessionCount;
    for (const effect of effects) {
      effectRunner.runEffect(effect, (response) => {
        if (sessionNumber === sessionCount) dispatch(response);
      });
    }
  }

  function dispatchShare(share: ReceivedShare | undefined): void {
    // A position that came by text message outlives its share, and remains a valid destination.
    const balloon = getBalloon(share);
    dispatch(balloon ? { type: 'balloonUpdated', balloon } : { type: 'shareEnded' });
  }

  function startInputs(shareId: string): void {
    let cancelTick: () => void;
    function scheduleTick(): void {
      cancelTick = clock.startTimer(() => {
        scheduleTick();
        dispatch({ type: 'tick' });
      }, TICK_INTERVAL_MS);
    }
    scheduleTick();
    const releaseShare = receivedShares.watchShare(shareId);
    stopInputs = () => {
      cancelTick();
      releaseShare();
    };

    const { latestSample } = location.store.getState();
    dispatch({ type: 'locationsReceived', samples: latestSample ? [latestSample] : [] });
  }

  /** False if the share has no position. */
  function startSession(options: Omit<NavSessionOptions, 'balloon'>): boolean {
    const balloon = getBalloon(selectShare(receivedShares.store.getState(), options.shareId));
    if (!balloon) return false;
    stopInputs?.();
    sessionCount += 1;
    setSession(createNavSession({ ...options, balloon }));
    startInputs(options.shareId);
    return true;
  }

  receivedShares.store.subscribe((state, previousState) => {
    const shareId = store.getState().session?.shareId;
    if (shareId === undefined) return;
    const share = selectShare(state, shareId);
    if (share !== selectShare(previousState, shareId)) dispatchShare(share);
  });

  // With the screen locked, Android runs timers and requests only while this callback is awaited.
  location.addListener(async (samples) => {
    if (!selectIsNavigating(store.getState())) return;
    dispatch({ type: 'locationsReceived', samples });
    await receivedShares.pollIfDue();
    await effectRunner.waitForEffects();
  });

  return {
    store,

    async restore() {
      const stored = await storedNavigation.read();
      if (!stored) return;
      const { formatVersion, ...options } = stored;
      const isRecent = clock.getTimeMs() - options.startedAtMs < SHARE_LIFETIME_MS;
      if (!isRecent || !startSession(options)) await storedNavigation.remove();
    },

    startNavigation(shareId, profile) {
      const session = selectSessionFor(store.getState(), shareId);
      if (session && isActive(session) && session.profile === profile) return;
      const blockedPoints = session?.blockedPoints ?? [];
      startSession({ shareId, profile, startedAtMs: clock.getTimeMs(), blockedPoints });
    },

    endNavigation: () => dispatch({ type: 'endRequested' }),
    retryRoute() {
      const { session } = store.getState();
      if (session?.status !== 'failed') return;
      dispatch({ type: 'retryRequested' });
      startInputs(session.shareId);
    },

    reportRoadBlocked: () => dispatch({ type: 'detourRequested', reason: 'roadBlocked' }),
    requestAnotherWayIn: () => dispatch({ type: 'detourRequested', reason: 'anotherWayIn' }),
  };
}
