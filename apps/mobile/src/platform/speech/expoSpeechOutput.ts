import * as Speech from 'expo-speech';

import type { SpeechOutput } from '../../services/SpeechOutput';
import { createAudioSession } from './audioSession';

/** For iOS. Android uses `createAndroidSpeechOutput`. */
export function createExpoSpeechOutput(logError: (error: unknown) => void): SpeechOutput {
  const audioSession = createAudioSession();
  /** Incremented by each `speak` and `stop`, so that an earlier call can tell it was superseded. */
  let latestCallId = 0;

  async function releaseAudioSession(callId: number): Promise<void> {
    if (callId === latestCallId) await audioSession.deactivate().catch(logError);
  }

  return {
    async speak(text, languageTag) {
      const callId = ++latestCallId;
      // expo-speech would queue this utterance behind a stale one.
      await Speech.stop();
      // Activation fails during a phone call; the system then decides whether speech is audible.
      await audioSession.activate().catch(logError);
      if (callId !== latestCallId) return;
      Speech.speak(text, {
        language: languageTag,
        onDone: () => void releaseAudioSession(callId),
        onStopped: () => void releaseAudioSession(callId),
      });
    },

    async stop() {
      const callId = ++latestCallId;
      await Speech.stop();
      await releaseAudioSession(callId);
    },
  };
}
