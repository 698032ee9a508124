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

/** The ExpoAudio module. On Android, only `play` requests audio focus. */
export const nativeAudio = {
  mode: {},
  isActive: false,
  hasAndroidFocus: false,
  setAudioModeAsync: async (mode: object) => void (nativeAudio.mode = mode),
  async setIsAudioActiveAsync(isActive: boolean) {
    nativeAudio.isActive = isActive;
    nativeAudio.hasAndroidFocus &&= isActive;
  },
  AudioRecorder: class {},
  AudioPlayer: class {
    async seekTo() {}
    play() {
      nativeAudio.hasAndroidFocus = nativeAudio.isActive;
    }
  },
};
