import { Mutex } from 'async-mutex';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';

import silence from '../../../assets/silence.wav';

/** While active, speech is audible when muted or locked, and other apps' audio is ducked. */
export interface AudioSession {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export function createAudioSession(): AudioSession {
  // Activation takes several native calls, which a later deactivation must not overtake.
  const mutex = new Mutex();
  let silencePlayer: AudioPlayer | undefined;

  /**
   * Android ducks other apps for the holder of audio focus, which expo-audio requests for a
   * player and expo-speech never does. The focus is released at the latest when the clip ends.
   */
  async function requestAndroidAudioFocus(): Promise<void> {
    silencePlayer ??= createAudioPlayer(silence);
    await silencePlayer.seekTo(0);
    silencePlayer.play();
  }

  async function activateSession(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    if (Platform.OS === 'android') await requestAndroidAudioFocus();
  }

  return {
    activate: () => mutex.runExclusive(activateSession),
    deactivate: () => mutex.runExclusive(() => setIsAudioActiveAsync(false)),
  };
}
