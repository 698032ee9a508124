// The entry point that the start-up benchmark bundles: the app with in-memory services.
// The first import runs before every other module.
import './markStart';

import { App } from '@downwind/mobile/src/App';
import { createFeatures } from '@downwind/mobile/src/features/createFeatures';
import { createFakeServices } from '@downwind/mobile/test/fakes/createFakeServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { StoredData } from './StoredData';

declare const storedData: StoredData;

const services = createFakeServices();
storedData.storageItems.forEach((item) => services.storage.items.set(...item));
storedData.secureStorageItems.forEach((item) => services.secureStorage.items.set(...item));
services.flightPathFile.text = storedData.flightPathText;
services.fakeRelay.setOnline(false);

const features = createFeatures(services);
void features.restoration.then(() => performance.mark('restored'));
registerRootComponent(() => createElement(App, { services, features }));
