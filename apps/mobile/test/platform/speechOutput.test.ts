import { createExpoSpeechOutput } from '../../src/platform/speech/expoSpeechOutput';
import { flushPromises } from '../fakes/FakeClock';
import { nativeAudio, nativeSpeech } from './native/nativeAudio';

jest.mock(
  'expo-speech/build/ExponentSpeech',
  () => jest.requireActual('./native/nativeAudio').nativeSpeech,
);
jest.mock(
  'expo-audio/build/AudioModule',
  () => jest.requireActual('./native/nativeAudio').nativeAudio,
);

const logError = jest.fn();
const speechOutput = createExpoSpeechOutput(logError);

function getQueuedTexts() {
  return nativeSpeech.queue.map(({ text }) => text);
}

afterEach(async () => {
  await speechOutput.stop();
  logError.mockReset();
});

it('speaks in a session that ignores the silent switch, runs locked and ducks other audio', async () => {
  await speechOutput.speak('Turn left', 'en');
  expect(nativeAudio).toMatchObject({
    isActive: true,
    mode: { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' },
  });
});

it('replaces a stale prompt instead of queuing behind it', async () => {
  await speechOutput.speak('Turn left', 'en');
  await speechOutput.speak('Rerouting', 'en');
  expect(getQueuedTexts()).toEqual(['Rerouting']);
});

it('speaks only the later of two simultaneous prompts', async () => {
  await Promise.all([speechOutput.speak('Turn left', 'en'), speechOutput.speak('Arrived', 'en')]);
  expect(getQueuedTexts()).toEqual(['Arrived']);
});

it('restores other audio when the prompt ends', async () => {
  await speechOutput.speak('Turn left', 'en');
  nativeSpeech.endUtterances();
  await flushPromises();
  expect(nativeAudio.isActive).toBe(false);
});

it('keeps the session when the replaced prompt reports its end late', async () => {
  await speechOutput.speak('Turn left', 'en');
  const [{ id }] = nativeSpeech.queue.splice(0);
  await speechOutput.speak('Rerouting', 'en');
  nativeSpeech.emit('Exponent.speakingStopped', { id });
  await flushPromises();
  expect(nativeAudio.isActive).toBe(true);
});

it('stays silent and releases the session when stopped while a prompt is starting', async () => {
  await Promise.all([speechOutput.speak('Turn left', 'en'), speechOutput.stop()]);
  expect(getQueuedTexts()).toEqual([]);
  expect(nativeAudio.isActive).toBe(false);
});

it('speaks even if the session cannot be activated', async () => {
  jest.spyOn(nativeAudio, 'setIsAudioActiveAsync').mockRejectedValueOnce(new Error('In a call'));
  await speechOutput.speak('Turn left', 'en');
  expect(getQueuedTexts()).toEqual(['Turn left']);
});

it('passes the whole language tag', async () => {
  await speechOutput.speak('Links abbiegen', 'de-CH');
  expect(nativeSpeech.queue[0].language).toBe('de-CH');
});
