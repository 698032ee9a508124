import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { createElement } from 'react';

import { App } from './src/App';
import { createFeatures } from './src/features/createFeatures';
import { createServices } from './src/platform/createServices';
import { LOCATION_TASK_NAME } from './src/platform/location/expoLocationProvider';

// After process death the system runs this module for the location task and mounts no component,
// so the features and the task are set up at module scope.
const services = createServices();
const features = createFeatures(services);
defineTask(LOCATION_TASK_NAME, services.locationProvider.executeTask);

SplashScreen.preventAutoHideAsync().catch(services.logError);
registerRootComponent(() => createElement(App, { services, features }));
