import { existsSync } from 'node:fs';
import path from 'node:path';

import { openRegionPackage } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';

import type { BuildSettings } from '../src/platform/buildSettings';
import type { BundledPackage } from '../src/services/RegionStorage';

const BUNDLED_REGION = 'hesse';
const DEFAULT_API_URL = 'http://localhost:3000';

/** Relative to apps/mobile. */
export const BUNDLED_PACKAGE_PATH = `regions/${BUNDLED_REGION}.db`;

function parseApiUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `Invalid EXPO_PUBLIC_API_URL: expected an origin such as https://downwind.example, received "${text}"`,
    );
  }
  return url.origin;
}

/** The message leaves the value out, since it may be a secret token. */
function parseMapboxAccessToken(text: string): string {
  if (!text.startsWith('pk.')) {
    throw new Error(
      'Invalid EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: expected a public token, starting with "pk."',
    );
  }
  return text;
}

function readBundledPackage(packagePath: string): BundledPackage {
  const source = openFileByteSource(packagePath);
  try {
    const { region, dataVersion } = openRegionPackage(source).info;
    if (region !== BUNDLED_REGION) {
      throw new Error(
        `Wrong region in ${packagePath}: expected ${BUNDLED_REGION}, received ${region}`,
      );
    }
    return { region, dataVersion, sizeBytes: source.byteLength };
  } finally {
    source.close();
  }
}

/** Throws for an invalid value. A missing one is allowed here: only a release build needs all. */
export function readBuildSettings(
  projectRoot: string,
  environment: Partial<NodeJS.ProcessEnv>,
): BuildSettings {
  const token = environment.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN?.trim();
  const packagePath = path.join(projectRoot, BUNDLED_PACKAGE_PATH);
  return {
    apiUrl: parseApiUrl(environment.EXPO_PUBLIC_API_URL?.trim() || DEFAULT_API_URL),
    mapboxAccessToken: token ? parseMapboxAccessToken(token) : undefined,
    bundledPackage: existsSync(packagePath) ? readBundledPackage(packagePath) : undefined,
  };
}
