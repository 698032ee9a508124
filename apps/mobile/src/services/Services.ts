import type { Clock, ShareSocketFactory } from '@downwind/core';

import type { AppendOnlyFile } from './AppendOnlyFile';
import type { Clipboard } from './Clipboard';
import type { Device } from './Device';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkHandler } from './LinkHandler';
import type { LocationProvider } from './LocationProvider';
import type { MapRenderer } from './MapRenderer';
import type { RegionStorage } from './RegionStorage';
import type { ShareSheet } from './ShareSheet';
import type { SpeechOutput } from './SpeechOutput';

/** Everything outside the app's own code. The entry point passes the implementations. */
export interface Services {
  /** Origin of the relay and of share links. */
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  fetch: typeof fetch;
  createShareSocket: ShareSocketFactory;
  locationProvider: LocationProvider;
  speechOutput: SpeechOutput;
  storage: KeyValueStorage;
  /** For write tokens. Reads can reject while the keychain is locked. */
  secureStorage: KeyValueStorage;
  flightPathFile: AppendOnlyFile;
  regionStorage: RegionStorage;
  linkHandler: LinkHandler;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  device: Device;
  mapRenderer: MapRenderer;
  /** Records a failure that the user cannot act on in the device's log. Nothing is uploaded. */
  logError: (error: unknown) => void;
}
