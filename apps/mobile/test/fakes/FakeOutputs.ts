import type { Clipboard } from '../../src/services/Clipboard';
import type { SharedFile, ShareSheet } from '../../src/services/ShareSheet';
import type { SpeechOutput } from '../../src/services/SpeechOutput';

export class FakeSpeechOutput implements SpeechOutput {
  readonly spokenTexts: string[] = [];
  languageTag: string | null = null;
  stopCount = 0;

  async speak(text: string, languageTag: string) {
    this.spokenTexts.push(text);
    this.languageTag = languageTag;
  }

  async stop() {
    this.stopCount += 1;
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async getText() {
    return this.text;
  }

  async setText(text: string) {
    this.text = text;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly textMessages: string[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  async composeTextMessage(text: string) {
    this.textMessages.push(text);
  }
}
