import { RelayError } from '@downwind/core';
import { RoutingError, type RouteRequest } from '@downwind/routing/route';
import type { i18n as I18n } from 'i18next';

import type { Services } from '../../services/Services';
import type { RoutingFeature } from '../routing';
import type { SettingsFeature } from '../settings';
import type { NavEffect, NavInput } from './session/navSession';
import { getSpeechText } from './speechText';

export interface EffectDependencies extends Pick<Services, 'speechOutput' | 'logError'> {
  i18n: I18n;
  routing: Pick<RoutingFeature, 'getRoute'>;
  settings: Pick<SettingsFeature, 'store'>;
}

export interface EffectRunner {
  /** `onInput` receives the response to a `requestRoute` effect. */
  runEffect(effect: NavEffect, onInput: (input: NavInput) => void): void;
  /** Resolves when every effect has finished, including those that responses have caused. */
  waitForEffects(): Promise<void>;
}

export function createEffectRunner({
  speechOutput,
  logError,
  i18n,
  routing,
  settings,
}: EffectDependencies): EffectRunner {
  const runningEffects = new Set<Promise<void>>();

  async function requestRoute(requestId: number, request: RouteRequest): Promise<NavInput> {
    try {
      return { type: 'routeReceived', requestId, ...(await routing.getRoute(request)) };
    } catch (error) {
      if (error instanceof RoutingError)
        return { type: 'routeFailed', requestId, cause: error.code };
      if (!(error instanceof RelayError)) logError(error);
      return { type: 'routeFailed', requestId, cause: 'server_unavailable' };
    }
  }

  async function performEffect(
    effect: NavEffect,
    onInput: (input: NavInput) => void,
  ): Promise<void> {
    switch (effect.type) {
      case 'requestRoute':
        return onInput(await requestRoute(effect.requestId, effect.request));
      case 'speak':
        if (!settings.store.getState().voice) return;
        return speechOutput.speak(getSpeechText(effect.announcements, i18n), i18n.language);
      case 'stopSpeech':
        return speechOutput.stop();
    }
  }

  settings.store.subscribe((state, previousState) => {
    if (previousState.voice && !state.voice) speechOutput.stop().catch(logError);
  });

  return {
    runEffect(effect, onInput) {
      const runningEffect = performEffect(effect, onInput)
        .catch(logError)
        .finally(() => runningEffects.delete(runningEffect));
      runningEffects.add(runningEffect);
    },

    async waitForEffects() {
      while (runningEffects.size > 0) await Promise.all(runningEffects);
    },
  };
}
