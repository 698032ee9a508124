import type { AppendOnlyFile } from '@downwind/mobile/src/services/AppendOnlyFile';
import type { Clipboard } from '@downwind/mobile/src/services/Clipboard';
import type { Device } from '@downwind/mobile/src/services/Device';
import type { KeyValueStorage } from '@downwind/mobile/src/services/KeyValueStorage';
import type { ShareSheet } from '@downwind/mobile/src/services/ShareSheet';
import type { SpeechOutput } from '@downwind/mobile/src/services/SpeechOutput';
import { FakeDevice } from '@downwind/mobile/test/fakes/FakeDevice';
import { FakeLinkHandler } from '@downwind/mobile/test/fakes/FakeLinkHandler';

import { recordEvent, type PhoneStore } from './phoneStore';

/** Session storage makes each browser tab a phone of its own. */
export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => sessionStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(keyPrefix + key),
  };
}

export function createBrowserFile(key: string): AppendOnlyFile {
  const getText = (): string => sessionStorage.getItem(key) ?? '';
  return {
    readText: async () => getText(),
    appendText: async (text) => sessionStorage.setItem(key, getText() + text),
    deleteFile: async () => sessionStorage.removeItem(key),
  };
}

export const browserClipboard: Clipboard = {
  // The interface reports a denied paste as empty text.
  getText: () => navigator.clipboard.readText().catch(() => ''),
  setText: (text) => navigator.clipboard.writeText(text),
};

export function createBrowserSpeech(store: PhoneStore): SpeechOutput {
  return {
    async speak(text, languageTag) {
      recordEvent(store, 'speech', text);
      if (store.getState().settings.isMuted) return;
      speechSynthesis.cancel();
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = languageTag;
      speechSynthesis.speak(utterance);
    },
    stop: async () => speechSynthesis.cancel(),
  };
}

export function createRecordingShareSheet(store: PhoneStore): ShareSheet {
  return {
    shareText: async (text) => recordEvent(store, 'sharedText', text),
    composeTextMessage: async (text) => recordEvent(store, 'textMessage', text),
    shareFile: async ({ fileName, mimeType, text }) => {
      const fileUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href: fileUrl, download: fileName }).click();
      recordEvent(store, 'sharedFile', fileName);
    },
  };
}

export class RecordingLinkHandler extends FakeLinkHandler {
  constructor(private readonly store: PhoneStore) {
    super();
  }

  override async openUrl(url: string): Promise<void> {
    recordEvent(this.store, 'openedUrl', url);
  }

  override openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}

export function createSimulatedDevice(store: PhoneStore, onAppReady: () => void): Device {
  const device = new FakeDevice();
  device.getLanguageTags = () => {
    const { language } = store.getState().settings;
    return language ? [language] : [...navigator.languages];
  };
  device.getBatteryPercent = async () => store.getState().settings.batteryPercent;
  device.hideSplashScreen = onAppReady;
  // A change of settings stands for a visit to the system settings and a return to the app.
  store.subscribe((state, previousState) => {
    if (state.settings !== previousState.settings) device.setInForeground(true);
  });
  return device;
}
