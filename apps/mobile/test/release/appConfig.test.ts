import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { LANGUAGES } from '@downwind/core';

import { itOnAndroid, itOnIos } from '../platform/platformTests';

/** The configuration after every plugin has run, with no native SDK involved. */
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://downwind.example/',
      },
    },
  ),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

function listAndroidPermissions(toolsNode?: string) {
  return (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] === toolsNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('passes the normalized server address to the app', () => {
  expect(config.extra.apiUrl).toBe('https://downwind.example');
});

itOnIos('runs in the background for location and speech only', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
});

itOnIos(
  'describes location use only, beside the key that expo-dev-client strips from a release',
  () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  },
);

itOnIos('has its own permission text in each language', () => {
  const texts = LANGUAGES.map(
    (language) => config.locales[language].ios.NSLocationWhenInUseUsageDescription,
  );
  expect(new Set(texts).size).toBe(LANGUAGES.length);
});

itOnIos('declares the languages of the app', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

itOnIos('associates the link domain', () => {
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:downwind.example'],
  });
});

itOnIos('allows landscape', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

itOnAndroid('requests only the permissions that it uses', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ]);
});

itOnAndroid('removes the permissions that libraries and the template merge in', () => {
  expect(listAndroidPermissions('remove')).toEqual([
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

itOnAndroid('declares no media or recording service', () => {
  expect(application.service ?? []).toEqual([]);
});

itOnAndroid('keeps data out of backups and device transfers', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

itOnAndroid('verifies share links as App Links', () => {
  expect(application.activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ 'android:autoVerify': 'true' }),
      data: [
        {
          $: {
            'android:scheme': 'https',
            'android:host': 'downwind.example',
            'android:pathPrefix': '/s/',
          },
        },
      ],
    }),
  );
});
