import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/** While active on iOS, speech is audible when muted or locked, and other apps' audio is ducked. */
export interface AudioSession {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

async function activateSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

export function createAudioSession(): AudioSession {
  // Activation takes two native calls, which a later deactivation must not overtake.
  const mutex = new Mutex();
  return {
    activate: () => mutex.runExclusive(activateSession),
    deactivate: () => mutex.runExclusive(() => setIsAudioActiveAsync(false)),
  };
}
