/** The ExpoSpeech module: utterances queue until they finish or are stopped. */
class NativeSpeech extends globalThis.expo.NativeModule {
  queue: { id: string; text: string; language: string }[] = [];

  async speak(id: string, text: string, { language }: { language: string }) {
    this.queue.push({ id, text, language });
  }

  async stop() {
    this.endUtterances('Exponent.speakingStopped');
  }

  endUtterances(eventName = 'Exponent.speakingDone') {
    for (const { id } of this.queue.splice(0)) this.emit(eventName, { id });
  }
}

export const nativeSpeech = new NativeSpeech();

/** The ExpoAudio module. */
export const nativeAudio = {
  mode: {},
  isActive: false,
  setAudioModeAsync: async (mode: object) => void (nativeAudio.mode = mode),
  setIsAudioActiveAsync: async (isActive: boolean) => void (nativeAudio.isActive = isActive),
  AudioRecorder: class {},
  AudioPlayer: class {},
};
