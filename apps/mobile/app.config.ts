// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { PERMISSION_TEXTS } from './config/permissionTexts';
import { BUNDLED_PACKAGE_PATH, readBuildSettings } from './config/readBuildSettings';
import { version } from './package.json';
import { withBackgroundModes } from './plugins/withBackgroundModes';
import { withReleaseCheck } from './plugins/withReleaseCheck';
import type { BuildSettings } from './src/platform/buildSettings';

const APP_ID = 'app.downwind.mobile';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

/** Both systems verify link association over HTTPS only. */
function listLinkHosts({ apiUrl }: BuildSettings): string[] {
  const { protocol, hostname } = new URL(apiUrl);
  return protocol === 'https:' ? [hostname] : [];
}

function createIosConfig(settings: BuildSettings): ExpoConfig['ios'] {
  return {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    associatedDomains: listLinkHosts(settings).map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  };
}

function createAndroidConfig(settings: BuildSettings): ExpoConfig['android'] {
  return {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    permissions: [
      // The notification of the location service is hidden without it.
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, but does not declare this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      // From expo-audio, which the app uses on iOS only.
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: listLinkHosts(settings).map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
    })),
  };
}

function listPlugins({ bundledPackage }: BuildSettings): ExpoConfig['plugins'] {
  return [
    '@rnmapbox/maps',
    ['expo-asset', { assets: bundledPackage ? [BUNDLED_PACKAGE_PATH] : [] }],
    // Background playback would add an Android media service, which speech does not need.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          PERMISSION_TEXTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    // Its Android rules keep files, databases and tokens out of device-to-device transfers too,
    // which `allowBackup` does not cover.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash.png', backgroundColor: '#0A0A0A' },
      },
    ],
  ];
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(projectRoot, process.env);
  const config: ExpoConfig = {
    name: 'Downwind',
    slug: 'downwind',
    version,
    platforms: ['ios', 'android'],
    scheme: 'downwind',
    // Navigation and the pilot view work in landscape, for a dashboard mount.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [language, { ios: texts }]),
    ),
    ios: createIosConfig(settings),
    android: createAndroidConfig(settings),
    plugins: listPlugins(settings),
    extra: settings,
  };
  return withReleaseCheck(withBackgroundModes(config, ['location', 'audio']), settings);
}
