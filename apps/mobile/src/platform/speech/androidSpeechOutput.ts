import { requireNativeModule } from 'expo';

import type { SpeechOutput } from '../../services/SpeechOutput';

/** modules/navigation-speech, which keeps speaking after the user swipes the app away. */
export function createAndroidSpeechOutput(): SpeechOutput {
  return requireNativeModule<SpeechOutput>('NavigationSpeech');
}
