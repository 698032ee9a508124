import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BUNDLED_PACKAGE_PATH, readBuildSettings } from '../../config/readBuildSettings';
import { createPrebuildSnapshot, listReleaseProblems } from '../../config/releaseProblems';
import { findForbiddenSources } from '../../scripts/bundleSources';
import { buildTestPackage } from '../fakes/buildTestPackage';

describe('build settings', () => {
  let projectRoot: string;

  function writePackage(bytes: Uint8Array) {
    mkdirSync(path.join(projectRoot, 'regions'));
    writeFileSync(path.join(projectRoot, BUNDLED_PACKAGE_PATH), bytes);
  }

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'downwind-'));
  });
  afterEach(() => rmSync(projectRoot, { recursive: true }));

  it('need no environment and no package', () => {
    expect(readBuildSettings(projectRoot, { EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: '' })).toEqual({
      apiUrl: 'http://localhost:3000',
    });
  });

  it.each(['downwind.example', 'localhost:3000', 'https://downwind.example/api'])(
    'refuse the address %s',
    (apiUrl) => {
      expect(() => readBuildSettings(projectRoot, { EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        `received "${apiUrl}"`,
      );
    },
  );

  it('refuse a secret Mapbox token without printing it', () => {
    expect(() =>
      readBuildSettings(projectRoot, { EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'sk.value' }),
    ).toThrow(
      new Error(
        'Invalid EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: expected a public token, starting with "pk."',
      ),
    );
  });

  it('describe the bundled package', () => {
    const bytes = buildTestPackage('hesse');
    writePackage(bytes);
    expect(readBuildSettings(projectRoot, {}).bundledPackage).toMatchObject({
      region: 'hesse',
      sizeBytes: bytes.length,
    });
  });

  it('refuse a truncated package by name', () => {
    writePackage(buildTestPackage('hesse').subarray(0, 100));
    expect(() => readBuildSettings(projectRoot, {})).toThrow('hesse.db');
  });

  it('refuse the package of another region', () => {
    writePackage(buildTestPackage('rutland'));
    expect(() => readBuildSettings(projectRoot, {})).toThrow('expected hesse, received rutland');
  });
});

describe('release check', () => {
  const SETTINGS = {
    apiUrl: 'https://downwind.example',
    mapboxAccessToken: 'pk.value',
    bundledPackage: { region: 'hesse', dataVersion: '2027-01-01', sizeBytes: 1 },
  };

  it('passes with complete settings', () => {
    expect(listReleaseProblems(SETTINGS, createPrebuildSnapshot(SETTINGS))).toEqual([]);
  });

  it.each([
    ['apps/mobile/regions/hesse.db is missing', { bundledPackage: undefined }],
    ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN is not set', { mapboxAccessToken: undefined }],
    ['EXPO_PUBLIC_API_URL must be an https origin', { apiUrl: 'http://localhost:3000' }],
  ])('reports that %s', (expectedText, fields) => {
    const settings = { ...SETTINGS, ...fields };
    expect(listReleaseProblems(settings, createPrebuildSnapshot(settings))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it('reports a package that was built after prebuild', () => {
    const snapshot = createPrebuildSnapshot({ ...SETTINGS, bundledPackage: undefined });
    expect(listReleaseProblems(SETTINGS, snapshot)).toEqual([
      expect.stringContaining('expo prebuild'),
    ]);
  });
});

describe('bundle check', () => {
  it.each(['/dev/phone/Simulator.ts', '/apps/mobile/test/fakes/FakeClock.ts'])(
    'finds %s',
    (source) => {
      expect(findForbiddenSources([source])).toEqual([source]);
    },
  );

  it.each(['/apps/mobile/src/platform/expoDevice.ts', '/node_modules/expo/dev/index.js'])(
    'allows %s',
    (source) => {
      expect(findForbiddenSources([source])).toEqual([]);
    },
  );
});
