export interface SpeechOutput {
  /** Interrupts the current utterance. Resolves once this one is queued, not when it ends. */
  speak(text: string, languageTag: string): Promise<void>;
  stop(): Promise<void>;
}
